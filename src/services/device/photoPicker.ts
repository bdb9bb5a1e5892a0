import { Platform } from 'react-native';
import { readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import { MAX_PHOTO_SIDE_PX } from '@/domain/plate/plate';
import type { PhotoPicker, PickResult } from '@/services/types';

import { removeIfPresent } from './fileSystem';

/** These make the picker convert HEIC and drop GPS data as it re-encodes. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

/** The picker's files have a prefix on Android, and a UUID name on iOS. */
const TEMPORARY_NAME_PATTERN =
  /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

const convertResponse = (response: ImagePickerResponse): PickResult => {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = response.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'failed' };
};

/** The picker does not report a denied camera, so the permission comes first. */
const takePhoto = async (): Promise<PickResult> => {
  const permission = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (permission !== 'granted') {
    return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
  }
  return convertResponse(
    await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }),
  );
};

export const devicePhotoPicker: PhotoPicker = {
  pickPhoto: async source =>
    source === 'camera'
      ? takePhoto()
      : convertResponse(await launchImageLibrary(PICKER_OPTIONS)),

  removeTemporaryFiles: async () => {
    const entries = await readDir(TemporaryDirectoryPath);
    await Promise.all(
      entries
        .filter(({ name }) => TEMPORARY_NAME_PATTERN.test(name))
        .map(({ path }) => removeIfPresent(path)),
    );
  },
};
