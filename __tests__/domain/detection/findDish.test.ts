import { findDish } from '@/domain/detection/dish/findDish';
import type { RgbaImage } from '@/domain/detection/rgbaImage';

import { buildGrayImage } from './builders';

const PHOTO_SIZE = { width: 132, height: 176 };
const TOLERANCE_PX = 3;

type Circle = { x: number; y: number; radius: number };

const DISH: Circle = { x: 56, y: 112, radius: 44 };

const isInside = (circle: Circle, x: number, y: number): boolean =>
  Math.hypot(x - circle.x, y - circle.y) < circle.radius;

/** The larger of the errors in the centre and in the radius. */
const measureErrorPx = (image: RgbaImage, expected: Circle): number => {
  const dish = findDish(image);
  if (!dish) {
    return Infinity;
  }
  return Math.max(
    Math.hypot(
      dish.x * image.width - expected.x,
      dish.y * image.height - expected.y,
    ),
    Math.abs(dish.radius * image.width - expected.radius),
  );
};

describe('findDish', () => {
  it.each<[string, (x: number, y: number) => number]>([
    [
      'an off-centre dish on a dark bench',
      (x, y) => (isInside(DISH, x, y) ? 190 : 30),
    ],
    ['a dark dish on white paper', (x, y) => (isInside(DISH, x, y) ? 70 : 240)],
    [
      'a backlit dish that shows only as a thin wall',
      (x, y) =>
        Math.abs(Math.hypot(x - DISH.x, y - DISH.y) - DISH.radius) < 0.7
          ? 200
          : 235,
    ],
    [
      'a dish on a ruled mat',
      (x, y) => (isInside(DISH, x, y) || x % 12 < 1 || y % 12 < 1 ? 90 : 200),
    ],
    [
      'a dish that is half in shadow',
      (x, y) => (isInside(DISH, x, y) ? 200 : 110) * (x + y > 165 ? 0.4 : 1),
    ],
    [
      'a tilted dish, by its longer axis',
      (x, y) => (isInside(DISH, x, DISH.y + (y - DISH.y) / 0.9) ? 190 : 30),
    ],
    [
      'the dish rather than a round patch of sample in it',
      (x, y) =>
        30 +
        (isInside(DISH, x, y) ? 100 : 0) +
        (isInside({ ...DISH, radius: 24 }, x, y) ? 100 : 0),
    ],
  ])('outlines %s', (_description, getLevel) => {
    const image = buildGrayImage(PHOTO_SIZE, getLevel);

    expect(measureErrorPx(image, DISH)).toBeLessThan(TOLERANCE_PX);
  });

  it.each([
    [
      'fills a cropped photo',
      { width: 176, height: 176 },
      { x: 88, y: 88, radius: 87 },
    ],
    ['extends beyond the photo', PHOTO_SIZE, { x: 44, y: 88, radius: 56 }],
  ])('outlines a dish that %s', (_description, size, dish) => {
    const image = buildGrayImage(size, (x, y) =>
      isInside(dish, x, y) ? 190 : 30,
    );

    expect(measureErrorPx(image, dish)).toBeLessThan(TOLERANCE_PX);
  });

  it.each([
    ['a plain photo', buildGrayImage(PHOTO_SIZE, () => 128)],
    ['stripes', buildGrayImage(PHOTO_SIZE, x => (x % 40 < 20 ? 40 : 200))],
    ['a single pixel', buildGrayImage({ width: 1, height: 1 }, () => 128)],
  ])('returns null for %s', (_description, image) => {
    expect(findDish(image)).toBeNull();
  });
});
