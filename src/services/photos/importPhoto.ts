import type { SkImage } from '@shopify/react-native-skia';
import { v4 as createRandomId } from 'uuid';

import {
  type DishOutline,
  fitSize,
  getCenteredDish,
  type Size,
} from '@/domain/plate/geometry';
import { createPhotoPath, getThumbnailPath } from '@/domain/plate/photoPaths';
import { MAX_PHOTO_SIDE_PX } from '@/domain/plate/plate';
import type { PlatePhoto } from '@/domain/plate/readingEdits';
import {
  drawScaledImage,
  type EncodedImage,
  renderImage,
} from '@/drawing/offscreen';
import { detectDish } from '@/services/detection/detectDish';
import type { FileStore } from '@/services/types';

import { loadPhoto } from './loadPhoto';
import { removePhotoFiles } from './removePhotoFiles';

const MAX_SIZE_PX = { width: MAX_PHOTO_SIDE_PX, height: MAX_PHOTO_SIDE_PX };
const THUMBNAIL_SIDE_PX = 144;

export type ImportResult =
  | { status: 'imported'; photo: PlatePhoto }
  | { status: 'undecodable' | 'save-failed' };

/** A square that the dish fills. */
const renderThumbnail = (image: SkImage, dish: DishOutline): EncodedImage => {
  const width = THUMBNAIL_SIDE_PX / (2 * dish.radius);
  const height = (width * image.height()) / image.width();
  const x = THUMBNAIL_SIDE_PX / 2 - dish.x * width;
  const y = THUMBNAIL_SIDE_PX / 2 - dish.y * height;
  return renderImage(
    { width: THUMBNAIL_SIDE_PX, height: THUMBNAIL_SIDE_PX },
    'jpeg',
    canvas => drawScaledImage(canvas, image, { x, y, width, height }),
  );
};

/** The picker returns the original when its own resizing fails. */
const shrinkOversizedPhoto = async (
  fileStore: FileStore,
  photoPath: string,
  image: SkImage,
): Promise<Size> => {
  const size = { width: image.width(), height: image.height() };
  if (Math.max(size.width, size.height) <= MAX_PHOTO_SIDE_PX) {
    return size;
  }
  const target = { x: 0, y: 0, ...fitSize(size, MAX_SIZE_PX) };
  const { base64, ...reducedSize } = renderImage(target, 'jpeg', canvas =>
    drawScaledImage(canvas, image, target),
  );
  await fileStore.writeBase64(photoPath, base64);
  return reducedSize;
};

const storePhoto = async (
  fileStore: FileStore,
  sourceUri: string,
  photoPath: string,
): Promise<ImportResult> => {
  let image: SkImage | null = null;
  try {
    await fileStore.copyIn(sourceUri, photoPath);
    image = await loadPhoto(fileStore, photoPath);
    if (!image) {
      return { status: 'undecodable' };
    }
    const photoSize = await shrinkOversizedPhoto(fileStore, photoPath, image);
    const dish = detectDish(image) ?? getCenteredDish(photoSize);
    const thumbnail = renderThumbnail(image, dish);
    await fileStore.writeBase64(getThumbnailPath(photoPath), thumbnail.base64);
    return { status: 'imported', photo: { photoPath, photoSize, dish } };
  } catch {
    return { status: 'save-failed' };
  } finally {
    image?.dispose();
  }
};

/** Stores a picked photo and its thumbnail. A failure leaves no file. */
export const importPhoto = async (
  fileStore: FileStore,
  sampleId: string,
  sourceUri: string,
): Promise<ImportResult> => {
  const photoPath = createPhotoPath(sampleId, createRandomId());
  const result = await storePhoto(fileStore, sourceUri, photoPath);
  if (result.status !== 'imported') {
    await removePhotoFiles(fileStore, [photoPath]);
  }
  return result;
};
