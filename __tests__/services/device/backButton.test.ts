import { BackHandler } from 'react-native';

import { deviceBackButton } from '@/services/device/backButton';

const subscription = { remove: jest.fn() };
const addListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue(subscription);

it('consumes the press that it passes to the handler', () => {
  const handler = jest.fn();
  deviceBackButton.interceptPresses(handler);

  const isConsumed = addListener.mock.lastCall[1]();

  expect([isConsumed, handler.mock.calls.length]).toEqual([true, 1]);
});

it('unsubscribes through the returned function', () => {
  deviceBackButton.interceptPresses(() => {})();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
