import type { DishOutline, Point, Size } from '@/domain/plate/geometry';

import { BYTES_PER_PIXEL } from './rgbaImage';

/** The input is a square RGBA image with the dish at its centre. */
export const INPUT_SIDE_PX = 1024;
export const INPUT_BYTE_LENGTH = INPUT_SIDE_PX ** 2 * BYTES_PER_PIXEL;
export const INPUT_DISH_RADIUS_PX = 506;

/**
 * The output is a square grid with two values per cell: the logit of a colony
 * centre, and the natural logarithm of its diameter in input pixels.
 */
export const OUTPUT_SIDE_CELLS = 512;
export const VALUES_PER_CELL = 2;
export const OUTPUT_LENGTH = OUTPUT_SIDE_CELLS ** 2 * VALUES_PER_CELL;

/** The bounds of the whole photo, in input pixels. */
export type PhotoBounds = Point & Size;

/** Scales and moves the photo so that `dish` fills the input. */
export const getPhotoBounds = (
  photoSize: Size,
  dish: DishOutline,
): PhotoBounds => {
  const width = INPUT_DISH_RADIUS_PX / dish.radius;
  const height = (width * photoSize.height) / photoSize.width;
  return {
    x: INPUT_SIDE_PX / 2 - dish.x * width,
    y: INPUT_SIDE_PX / 2 - dish.y * height,
    width,
    height,
  };
};
