import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { buildSample } from './builders/sample';
import { createFakeServices } from './fakes/services';

// Skia reads files through fetch, which needs the real scheduling functions.
jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const listStringsOutsideText = node => {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : node.children.flatMap(listStringsOutsideText);
};

/** Lets the fakes' promises and the renders that they cause finish. */
export const flushUpdates = async () => {
  await advanceTime(0);
  // A phone rejects these, but the test renderer does not.
  expect(listStringsOutsideText(screen.root)).toEqual([]);
};

export const renderApp = async ({
  samples = [],
  services = createFakeServices(),
} = {}) => {
  await Promise.all(samples.map(services.sampleRepository.save));
  render(<App services={services} />);
  await flushUpdates();
  return services;
};

/** Starts again from what storage holds now, as after the process is killed. */
export const restartApp = async ({ keyValueStore, fileStore }) => {
  const entries = Object.fromEntries(keyValueStore.values);
  screen.unmount();
  return renderApp({ services: { ...createFakeServices(entries), fileStore } });
};

export const getButton = name => screen.getByRole('button', { name });

export const pressControl = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
};

export const pressButtons = async (...names) => {
  for (const name of names) {
    await pressControl('button', name);
  }
};

export const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
};

/** Matches a plate's cell. `exponent` is negative; `number` starts at 1. */
export const matchPlate = (exponent, number) =>
  new RegExp(`^10 to the power minus ${-exponent}, plate ${number}:`);

export const openSettings = () => pressButtons(/^Settings, tab/);

/** Renders the app on the detail screen of `sample`. */
export const renderSample = async (
  sample = buildSample(),
  services = createFakeServices(),
) => {
  await renderApp({ samples: [sample], services });
  await pressButtons(sample.name);
  return services;
};

export const requestRowDeletion = async name => {
  fireEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
};

/** The parsed records whose key contains `kind`: "sample", "draft" or "settings". */
export const readRecords = ({ keyValueStore }, kind) =>
  [...keyValueStore.values]
    .filter(([key]) => key.includes(kind))
    .map(([, json]) => JSON.parse(json));

export const readFirstPlate = services =>
  readRecords(services, 'sample')[0].dilutions[0].plates[0];

export const getSharedFiles = ({ shareSheet }) =>
  shareSheet.shareFiles.mock.lastCall[0];
