import type { RgbaImage } from '@/domain/detection/rgbaImage';
import type { DishOutline, Point, Size } from '@/domain/plate/geometry';

import { findCircleCenters, type RadiusRange } from './centerVoting';
import { computeEdgeField, type EdgeField } from './edgeField';
import {
  getStretch,
  measureSupport,
  refineFit,
  type Rim,
  type RimFit,
} from './rimFit';
import { suppressStraightEdges } from './straightEdges';

/** `findDish` expects a photo scaled to fit these bounds. */
export const DISH_SEARCH_BOUNDS_PX: Size = { width: 176, height: 176 };

/** Fractions of the photo's shorter side. */
const MIN_RADIUS_FRACTION = 0.15;
const MAX_RADIUS_FRACTION = 0.62;
const RADII_PER_CENTER = 3;
const MIN_SUPPORT = 0.3;
/** Prefers the dish to a round patch of sample or growth within it. */
const RADIUS_PREFERENCE_EXPONENT = 0.25;
/** The agar edge, the wall and the lid lie within this ratio of radii. */
const MAX_WALL_RATIO = 1.14;
const MIN_WALL_SUPPORT_FRACTION = 0.7;
const WALL_STEP_PX = 0.5;

/** The circles around `center` whose support is a local maximum, best first. */
const findCircles = (
  field: EdgeField,
  center: Point,
  radii: RadiusRange,
): RimFit[] => {
  const fits: RimFit[] = [];
  for (let radius = radii.minPx; radius <= radii.maxPx; radius++) {
    const rim = { ...center, radius, axialStretch: 0, diagonalStretch: 0 };
    fits.push({ rim, support: measureSupport(field, rim) });
  }
  return fits
    .filter(
      ({ support }, index) =>
        support > (fits[index - 1]?.support ?? 0) &&
        support >= (fits[index + 1]?.support ?? 0),
    )
    .sort((first, second) => second.support - first.support)
    .slice(0, RADII_PER_CENTER);
};

const scoreFit = ({ rim, support }: RimFit): number =>
  support * rim.radius ** RADIUS_PREFERENCE_EXPONENT;

/**
 * Returns the outer flank of the outermost edge, a few percent beyond the rim.
 * That margin keeps colonies at the wall inside an imperfectly centred outline.
 */
const expandToOuterWall = (field: EdgeField, { rim, support }: RimFit): Rim => {
  for (
    let radius = rim.radius * MAX_WALL_RATIO;
    radius > rim.radius;
    radius -= WALL_STEP_PX
  ) {
    const wall = { ...rim, radius };
    if (measureSupport(field, wall) >= support * MIN_WALL_SUPPORT_FRACTION) {
      return wall;
    }
  }
  return rim;
};

/**
 * Returns the circle that encloses the dish, or null when `image` shows none.
 * The centre must be on the photo; part of the rim may be outside it.
 */
export const findDish = (image: RgbaImage): DishOutline | null => {
  const field = suppressStraightEdges(computeEdgeField(image));
  const shorterSidePx = Math.min(image.width, image.height);
  const radii = {
    minPx: shorterSidePx * MIN_RADIUS_FRACTION,
    maxPx: shorterSidePx * MAX_RADIUS_FRACTION,
  };

  const [bestFit] = findCircleCenters(field, radii)
    .flatMap(center => findCircles(field, center, radii))
    .map(fit => refineFit(field, fit))
    .filter(({ support }) => support >= MIN_SUPPORT)
    .sort((first, second) => scoreFit(second) - scoreFit(first));
  if (!bestFit) {
    return null;
  }

  const wall = expandToOuterWall(field, bestFit);
  return {
    x: wall.x / image.width,
    y: wall.y / image.height,
    radius: (wall.radius + getStretch(wall)) / image.width,
  };
};
