import type { PhotoPicker, PickResult } from '@/services/types';

import { generatePlate } from '../demo/generatePlate';
import { isFaultActive } from '../faults';

const CAMERA_COLONY_COUNT = 168;

const takePhoto = (): PickResult =>
  isFaultActive('cameraDenied')
    ? { status: 'denied' }
    : {
        status: 'picked',
        uri: generatePlate({ colonyCount: CAMERA_COLONY_COUNT }).uri,
      };

const chooseFile = (): Promise<PickResult> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'picked', uri: URL.createObjectURL(file) }
          : { status: 'cancelled' },
      );
    };
    input.click();
  });

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async source => (source === 'camera' ? takePhoto() : chooseFile()),
  removeTemporaryFiles: () => Promise.resolve(),
};
