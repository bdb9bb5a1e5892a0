import { trigger } from 'react-native-haptic-feedback';

import { deviceHaptics } from '@/services/device/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('triggers a different feedback type for each effect', () => {
  ['added', 'removed', 'refused'].forEach(deviceHaptics.playEffect);

  expect(new Set(trigger.mock.calls.flat()).size).toBe(3);
});
