import { createRepositories } from '@/services/storage/createRepositories';

import { generatePlate } from '../../dev/demo/generatePlate';
import { createFakeFileStore } from './fileStore';
import { createFakeKeyValueStore } from './keyValueStore';

const createFakeBackButton = () => {
  const handlers = new Set();
  return {
    pressButton: () => [...handlers].at(-1)(),
    interceptPresses: handler => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
};

/** A square photo of an empty, centred dish. */
export const createPhotoUri = () =>
  generatePlate({ colonyCount: 0, size: { width: 400, height: 400 } }).uri;

/** In-memory services. The repositories store JSON in `keyValueStore`. */
export const createFakeServices = (entries = {}) => {
  const keyValueStore = createFakeKeyValueStore(entries);
  return {
    keyValueStore,
    ...createRepositories(keyValueStore),
    fileStore: createFakeFileStore(),
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        uri: createPhotoUri(),
      })),
      removeTemporaryFiles: jest.fn(async () => {}),
    },
    haptics: { playEffect: jest.fn() },
    systemSettings: { openSettings: jest.fn(async () => {}) },
    backButton: createFakeBackButton(),
    shareSheet: {
      shareFiles: jest.fn(async () => {}),
      removeExports: jest.fn(async () => {}),
    },
    inferenceEngine: { runModel: jest.fn() },
  };
};
