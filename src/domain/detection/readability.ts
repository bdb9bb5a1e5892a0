import type { DishOutline, Size } from '@/domain/plate/geometry';

import { BYTES_PER_PIXEL, type RgbaImage } from './rgbaImage';

/** Below this, a colony of 1 mm is under three pixels wide. */
const MIN_DISH_DIAMETER_PX = 270;
const SAMPLE_SPACING_PX = 8;
/** Of the input's side: the sampled square lies on the agar, inside the wall. */
const SAMPLE_MARGIN_FRACTION = 0.2;
const MAX_BLACK_LEVEL = 20;
const MIN_WHITE_LEVEL = 250;

export type DeclineReason = 'dish-too-small' | 'too-dark' | 'overexposed';

export const isDishTooSmall = (photoSize: Size, dish: DishOutline): boolean =>
  2 * dish.radius * photoSize.width < MIN_DISH_DIAMETER_PX;

/**
 * Reports agar that is black or white throughout in the model's `input`. A
 * dark-field or backlit plate with visible colonies is neither.
 */
export const findExposureProblem = ({
  width,
  height,
  data,
}: RgbaImage): DeclineReason | null => {
  const marginPx = Math.round(width * SAMPLE_MARGIN_FRACTION);
  let minLevel = Infinity;
  let maxLevel = 0;
  for (let y = marginPx; y < height - marginPx; y += SAMPLE_SPACING_PX) {
    for (let x = marginPx; x < width - marginPx; x += SAMPLE_SPACING_PX) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      const red = data[offset] ?? 0;
      const green = data[offset + 1] ?? 0;
      const blue = data[offset + 2] ?? 0;
      minLevel = Math.min(minLevel, red, green, blue);
      maxLevel = Math.max(maxLevel, red, green, blue);
    }
  }
  if (maxLevel <= MAX_BLACK_LEVEL) {
    return 'too-dark';
  }
  return minLevel >= MIN_WHITE_LEVEL ? 'overexposed' : null;
};
