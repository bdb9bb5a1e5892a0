import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of one second is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
