import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createRepositories } from '@/services/storage/createRepositories';
import type { KeyValueStore } from '@/services/storage/types';
import type { BackButton, Services } from '@/services/types';

import { setFault, throwIfActive } from '../faults';
import { createBrowserFileStore } from './fileStore';
import { createBrowserInferenceEngine } from './inferenceEngine';
import { browserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';

/** In a browser, AsyncStorage uses IndexedDB. */
export const browserStorage = createAsyncStorage('tenfold-preview');

const keyValueStore: KeyValueStore = {
  getAllKeys: async () => {
    throwIfActive('readsFail');
    return browserStorage.getAllKeys();
  },
  getItem: key => browserStorage.getItem(key),
  getMany: keys => browserStorage.getMany(keys),
  setItem: async (key, value) => {
    throwIfActive('writesFail');
    return browserStorage.setItem(key, value);
  },
  removeMany: keys => browserStorage.removeMany(keys),
};

/** The Escape key stands for Android's back button. The last handler wins. */
const createBackButton = (): BackButton => {
  const handlers = new Set<() => void>();
  addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      [...handlers].at(-1)?.();
    }
  });
  return {
    interceptPresses: handler => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
};

export const createBrowserServices = async (): Promise<Services> => ({
  ...createRepositories(keyValueStore),
  fileStore: await createBrowserFileStore(),
  photoPicker: browserPhotoPicker,
  haptics: { playEffect: () => {} },
  // Acts as if the analyst had allowed the camera in the system settings.
  systemSettings: {
    openSettings: () => Promise.resolve(setFault('cameraDenied', false)),
  },
  backButton: createBackButton(),
  shareSheet: browserShareSheet,
  inferenceEngine: createBrowserInferenceEngine(),
});
