/** Relative to the document directory. */
export const PHOTO_DIRECTORY = 'photos';

/**
 * The file name starts with `sampleId`, so a file's owner is known even when
 * the owner's record is unreadable.
 */
export const createPhotoPath = (sampleId: string, photoId: string): string =>
  `${PHOTO_DIRECTORY}/${sampleId}.${photoId}.jpg`;

export const getThumbnailPath = (photoPath: string): string =>
  `${photoPath}.thumbnail.jpg`;

/** Accepts the path of a photo or of its thumbnail. */
export const getOwnerSampleId = (path: string): string =>
  path.slice(PHOTO_DIRECTORY.length + 1, path.indexOf('.'));

/** The photo and its thumbnail. */
export const listPhotoFiles = (photoPath: string): string[] => [
  photoPath,
  getThumbnailPath(photoPath),
];
