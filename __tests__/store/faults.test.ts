import fc from 'fast-check';

import { calculateResult } from '@/domain/counting/calculateResult';
import { listPhotoFiles } from '@/domain/plate/photoPaths';
import { createRepositories } from '@/services/storage/createRepositories';
import { createAppStore } from '@/store/createAppStore';
import { selectHasFailedWrite } from '@/store/selectors';
import { startApp } from '@/store/thunks/startup';
import { retryFailedWrites } from '@/store/thunks/writes';

import { createFakeServices } from '../../test/fakes/services';
import {
  createCallScheduler,
  drainMicrotasks,
} from '../../test/faults/callScheduler';
import { COMMANDS } from '../../test/faults/commands';
import {
  createStorageModel,
  getDraftValues,
  getSampleValues,
} from '../../test/faults/storageModel';

// Photo pixels are irrelevant here, and decoding them would dominate the run.
jest.mock('@/services/photos/loadPhoto', () => ({
  loadPhoto: async () => ({
    width: () => 400,
    height: () => 400,
    dispose: () => {},
  }),
}));
jest.mock('@/services/detection/detectDish', () => ({
  detectDish: () => null,
}));
jest.mock('@/drawing/offscreen', () => ({
  renderImage: () => ({ base64: '' }),
}));

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + 100 * SEQUENCE_COUNT;

const STEP_WEIGHTS = {
  success: 40,
  failure: 3,
  'failure-after-effect': 2,
  kill: 2,
  createSample: 3,
  editSetup: 2,
  typeCount: 5,
  attachPhoto: 5,
  removePhoto: 1,
  savePlate: 6,
  discardDraft: 2,
  deleteSample: 1,
  retryFailures: 2,
};

const sequenceArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
        arbitrary: fc.constant(type),
        weight,
      })),
    ),
    choice: fc.noBias(fc.nat(9999)),
  }),
  { maxLength: 250, size: 'max' },
);

const listRecords = ({ keyValueStore }) =>
  [...keyValueStore.values.values()].map(json => JSON.parse(json));

const readStoredValues = device =>
  new Map(
    listRecords(device).flatMap(record =>
      Object.entries(
        record.reading ? getDraftValues(record) : getSampleValues(record),
      ),
    ),
  );

const listUsedFiles = device =>
  listRecords(device)
    .flatMap(
      record =>
        record.reading ?? record.dilutions.flatMap(({ plates }) => plates),
    )
    .flatMap(({ photoPath }) => (photoPath ? listPhotoFiles(photoPath) : []));

/** Starts a process whose storage and file calls wait for its scheduler. */
const launchApp = device => {
  const scheduler = createCallScheduler();
  const keyValueStore = scheduler.deferMethods(device.keyValueStore, [
    'getAllKeys',
    'getItem',
    'getMany',
    'setItem',
    'removeMany',
  ]);
  const fileStore = scheduler.deferMethods(device.fileStore, [
    'copyIn',
    'writeBase64',
    'remove',
    'list',
  ]);
  const store = createAppStore({
    ...device,
    ...createRepositories(keyValueStore),
    fileStore,
  });
  store.dispatch(startApp());
  return {
    scheduler,
    store,
    fileStore,
    model: createStorageModel(readStoredValues(device)),
  };
};

const finishCalls = async ({ scheduler }) => {
  await drainMicrotasks();
  while (scheduler.hasPendingCalls()) {
    await scheduler.settleCall(0, 'success');
  }
};

/** Covers both lost saves and revived samples: a deletion is the value undefined. */
const expectAcknowledgedWrites = (device, { model }) => {
  const storedValues = readStoredValues(device);
  for (const key of new Set([...model.listKeys(), ...storedValues.keys()])) {
    expect(model.listAllowedValues(key)).toContain(storedValues.get(key));
  }
};

const expectConsistentStorage = (device, app) => {
  expectAcknowledgedWrites(device, app);
  expect(
    listUsedFiles(device).filter(path => !device.fileStore.files.has(path)),
  ).toEqual([]);
  for (const sample of listRecords(device).filter(record => record.dilutions)) {
    expect(sample.result).toEqual(
      calculateResult(sample, sample.limitsSnapshot),
    );
  }
};

/** Checks storage at each kill. Returns the device and its last process. */
const runSequence = async steps => {
  const device = createFakeServices();
  const commandErrors = [];
  let app = launchApp(device);
  for (const { type, choice } of steps) {
    if (type === 'kill') {
      await app.scheduler.abandonCalls(choice);
      expectConsistentStorage(device, app);
      app = launchApp(device);
    } else if (type in COMMANDS) {
      COMMANDS[type](app, choice).catch(error => commandErrors.push(error));
      await drainMicrotasks();
    } else {
      await app.scheduler.settleCall(choice, type);
    }
  }
  expect(commandErrors).toEqual([]);
  return { device, app };
};

const checkSequences = assertion =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps =>
      assertion(await runSequence(steps)),
    ),
    { seed: 7218, numRuns: SEQUENCE_COUNT },
  );

jest.setTimeout(TIMEOUT_MS);

it('keeps storage consistent through failures, delays and kills', () =>
  checkSequences(({ device, app }) => expectConsistentStorage(device, app)));

it('stores every change once "Try again" succeeds', () =>
  checkSequences(async ({ device, app }) => {
    await finishCalls(app);
    app.store.dispatch(retryFailedWrites());
    await finishCalls(app);

    const keys = app.model.listKeys();
    const storedValues = readStoredValues(device);
    expect(selectHasFailedWrite(app.store.getState())).toBe(false);
    expect(keys.map(key => storedValues.get(key))).toEqual(
      keys.map(key => app.model.listAllowedValues(key).at(-1)),
    );
  }));

it('leaves exactly the files in use after the next launch', () =>
  checkSequences(async ({ device }) => {
    await finishCalls(launchApp(device));

    expect(new Set(device.fileStore.files.keys())).toEqual(
      new Set(listUsedFiles(device)),
    );
  }));
