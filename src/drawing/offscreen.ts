import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/plate/geometry';

const JPEG_QUALITY = 88;

export type DrawCallback = (canvas: SkCanvas) => void;

export type EncodedImage = Size & { base64: string };

/** Draws on a CPU surface of `size` pixels and encodes the result. */
export const renderImage = (
  size: Size,
  format: 'jpeg' | 'png',
  draw: DrawCallback,
): EncodedImage => {
  const width = Math.ceil(size.width);
  const height = Math.ceil(size.height);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${width} × ${height} surface`);
  }
  try {
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const base64 =
      format === 'png'
        ? image.encodeToBase64(ImageFormat.PNG)
        : image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    image.dispose();
    if (!base64) {
      throw new Error(`Cannot encode a ${width} × ${height} ${format}`);
    }
    return { width, height, base64 };
  } finally {
    surface.dispose();
  }
};

/** The caller disposes the picture. */
export const recordPicture = (draw: DrawCallback): SkPicture => {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};

/** Draws all of `image` into `target`, without aliasing when it shrinks. */
export const drawScaledImage = (
  canvas: SkCanvas,
  image: SkImage,
  target: SkRect,
): void =>
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    target,
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
