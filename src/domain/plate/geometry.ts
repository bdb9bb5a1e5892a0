import { clampValue } from '@/utils/math';

/** A position on a photo, as fractions (0 to 1) of its width and height. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** The dish on a photo. `radius` is a fraction of the photo's width. */
export type DishOutline = Point & { radius: number };

/** Moves `point` onto the photo and rounds it to the four stored decimals. */
export const normalizePoint = ({ x, y }: Point): Point => ({
  x: Number(clampValue(x, 0, 1).toFixed(4)),
  y: Number(clampValue(y, 0, 1).toFixed(4)),
});

export const isOnPhoto = ({ x, y }: Point): boolean =>
  x >= 0 && x <= 1 && y >= 0 && y <= 1;

/** In the unit of `size`, the size at which the photo is drawn. */
export const getDistance = (from: Point, to: Point, size: Size): number =>
  Math.hypot((to.x - from.x) * size.width, (to.y - from.y) * size.height);

/** Scales `size` to the largest size that fits within `bounds`. */
export const fitSize = (size: Size, bounds: Size): Size => {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
};

/** A dish that nearly fills the photo. */
export const getCenteredDish = ({ width, height }: Size): DishOutline => ({
  x: 0.5,
  y: 0.5,
  radius: (0.47 * Math.min(width, height)) / width,
});

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: width * factor,
  height: height * factor,
});
