import { useEffect, useState } from 'react';
import type { SkFont, SkImage } from '@shopify/react-native-skia';

import { loadDrawingFonts } from '@/drawing/fonts';
import { useServices } from '@/hooks/useServices';
import { loadPhoto } from '@/services/photos/loadPhoto';
import type { FileStore } from '@/services/types';

import { scheduleDisposal } from './scheduleDisposal';

type PhotoImageState =
  | { status: 'loading' | 'missing' }
  | { status: 'ready'; image: SkImage; font: SkFont };

const loadState = async (
  fileStore: FileStore,
  photoPath: string,
): Promise<PhotoImageState> => {
  const { markNumberFont } = await loadDrawingFonts();
  const image = await loadPhoto(fileStore, photoPath);
  return image
    ? { status: 'ready', image, font: markNumberFont }
    : { status: 'missing' };
};

/** Holds one decoded photo. Key the calling component by `photoPath`. */
export const usePhotoImage = (photoPath: string): PhotoImageState => {
  const { fileStore } = useServices();
  const [state, setState] = useState<PhotoImageState>({ status: 'loading' });

  useEffect(() => {
    const loading = loadState(fileStore, photoPath).catch(
      (): PhotoImageState => ({ status: 'missing' }),
    );
    void loading.then(setState);
    return () =>
      void loading.then(loaded => {
        if (loaded.status === 'ready') {
          scheduleDisposal(loaded.image);
        }
      });
  }, [fileStore, photoPath]);

  return state;
};
