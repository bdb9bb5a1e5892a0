import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { renderSample } from '../test/app';
import { renderPhotoCounter } from '../test/counter';

// Jest and the browser run worklets on the JS thread, where a call to a plain
// function succeeds. On a phone it throws, so these tests inspect the closures.

jest.mock('react-native-gesture-handler', () =>
  jest
    .requireActual('../test/jest/spyOnHooks')
    .spyOnHooks('react-native-gesture-handler'),
);
jest.mock('react-native-reanimated', () =>
  jest
    .requireActual('../test/jest/spyOnHooks')
    .spyOnHooks('react-native-reanimated'),
);

const isFunction = value => typeof value === 'function';

const listArguments = (...hooks) =>
  hooks.flatMap(hook => hook.mock.calls.flat());

const listUiThreadCallbacks = () =>
  [
    ...listArguments(useAnimatedReaction, useAnimatedStyle, useDerivedValue),
    ...listArguments(
      useLongPressGesture,
      usePanGesture,
      usePinchGesture,
      useTapGesture,
    )
      .filter(config => !config.runOnJS)
      .flatMap(Object.values),
  ].filter(isFunction);

/** The names of the plain functions that `callback` can call, at any depth. */
const findPlainFunctions = (callback, name = callback.name) => {
  if (!callback.__workletHash) {
    return [name];
  }
  // The code starts by destructuring the closure: "let[a,b]=this.__closure".
  const { code } = callback.__initData;
  const names = code.match(/\[([^[]*)]=this\.__closure/)?.[1].split(',') ?? [];
  return names.flatMap((capturedName, index) => {
    const captured = callback.__closure[index];
    const isScheduled =
      capturedName === 'scheduleOnRN' ||
      code.includes(`scheduleOnRN(${capturedName}`);
    return isFunction(captured) && !isScheduled
      ? findPlainFunctions(captured, capturedName)
      : [];
  });
};

beforeEach(() => jest.clearAllMocks());

it.each([
  ['the sample detail', renderSample],
  ['the photo counter', renderPhotoCounter],
])(
  'calls only worklets on the UI thread in %s',
  async (_name, renderScreen) => {
    await renderScreen();

    const callbacks = listUiThreadCallbacks();

    expect(callbacks).not.toEqual([]);
    expect(callbacks.flatMap(callback => findPlainFunctions(callback))).toEqual(
      [],
    );
  },
);

it('detects a plain function behind another worklet', () => {
  const getPlainValue = () => 1;
  const getInnerValue = () => {
    'worklet';
    return getPlainValue();
  };
  const getOuterValue = () => {
    'worklet';
    return getInnerValue();
  };

  expect(findPlainFunctions(getOuterValue)).toEqual(['getPlainValue']);
});
