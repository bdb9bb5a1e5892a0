import type { PlatePhoto } from '@/domain/plate/readingEdits';
import type { PhotoSource, PickResult, Services } from '@/services/types';

import { importPhoto } from './importPhoto';
import { removePhotoFiles } from './removePhotoFiles';

export type PhotoFailure =
  'denied' | 'unavailable' | 'failed' | 'undecodable' | 'save-failed';

type AcquireRequest = {
  sampleId: string;
  source: PhotoSource;
  signal: AbortSignal;
};

type AcquireResult =
  | { status: 'imported'; photo: PlatePhoto }
  | { status: 'cancelled' | PhotoFailure };

/**
 * Picks and stores a photo. Never rejects. Unless the status is `imported`, no
 * file remains; once `signal` aborts, the status is never `imported`.
 */
export const acquirePhoto = async (
  { photoPicker, fileStore }: Services,
  { sampleId, source, signal }: AcquireRequest,
): Promise<AcquireResult> => {
  const pick = await photoPicker
    .pickPhoto(source)
    .catch((): PickResult => ({ status: 'failed' }));
  const result =
    pick.status === 'picked'
      ? await importPhoto(fileStore, sampleId, pick.uri)
      : pick;
  // The next launch retries a failed removal.
  await Promise.allSettled([photoPicker.removeTemporaryFiles()]);
  if (signal.aborted && result.status === 'imported') {
    await removePhotoFiles(fileStore, [result.photo.photoPath]);
    return { status: 'cancelled' };
  }
  return result;
};
