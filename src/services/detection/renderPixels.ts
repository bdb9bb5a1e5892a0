import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';

import type { RgbaImage } from '@/domain/detection/rgbaImage';
import type { Size } from '@/domain/plate/geometry';

/**
 * Draws all of `image` into `target` on a black CPU surface of the given size,
 * and returns the pixels. `target` may extend beyond the surface.
 */
export const renderPixels = (
  image: SkImage,
  { width, height }: Size,
  target: SkRect,
): RgbaImage => {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${width} × ${height} surface`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('black'));
    // Blending two mipmap levels would blur the smallest colonies.
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: image.width(), height: image.height() },
      target,
      FilterMode.Linear,
      MipmapMode.Nearest,
    );
    const data = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!data) {
      throw new Error(
        `Cannot read the pixels of a ${width} × ${height} surface`,
      );
    }
    return {
      width,
      height,
      data: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
    };
  } finally {
    surface.dispose();
  }
};
