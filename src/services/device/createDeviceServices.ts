import { Linking } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createRepositories } from '@/services/storage/createRepositories';
import type { Services } from '@/services/types';

import { deviceBackButton } from './backButton';
import { deviceFileStore } from './fileStore';
import { deviceHaptics } from './haptics';
import { createDeviceInferenceEngine } from './inferenceEngine';
import { devicePhotoPicker } from './photoPicker';
import { deviceShareSheet } from './shareSheet';

/** Part of the stored format: another name opens another database. */
const DATABASE_NAME = 'tenfold';

export const createDeviceServices = (): Services => ({
  ...createRepositories(createAsyncStorage(DATABASE_NAME)),
  fileStore: deviceFileStore,
  photoPicker: devicePhotoPicker,
  haptics: deviceHaptics,
  systemSettings: { openSettings: () => Linking.openSettings() },
  backButton: deviceBackButton,
  shareSheet: deviceShareSheet,
  inferenceEngine: createDeviceInferenceEngine(),
});
