import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { FileStore } from '@/services/types';
import { rejectAfterTimeout } from '@/utils/async';

/** On Android, `Data.fromURI` never settles when it cannot open the file. */
const READ_TIMEOUT_MS = 10_000;

/**
 * Resolves to the upright photo, or to null when the file is missing or does
 * not decode. The caller disposes the image.
 */
export const loadPhoto = async (
  fileStore: FileStore,
  path: string,
): Promise<SkImage | null> => {
  try {
    if (!(await fileStore.exists(path))) {
      return null;
    }
    const data = await rejectAfterTimeout(
      Skia.Data.fromURI(fileStore.getUri(path)),
      READ_TIMEOUT_MS,
    );
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    return image;
  } catch {
    return null;
  }
};
