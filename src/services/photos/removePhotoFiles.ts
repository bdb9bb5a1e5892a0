import { listPhotoFiles } from '@/domain/plate/photoPaths';
import type { FileStore } from '@/services/types';

/** Never rejects: the next launch removes any file that is left. */
export const removePhotoFiles = async (
  fileStore: FileStore,
  photoPaths: string[],
): Promise<void> => {
  await Promise.allSettled(
    photoPaths.flatMap(listPhotoFiles).map(path => fileStore.remove(path)),
  );
};
