import {
  ClipOp,
  type SkCanvas,
  Skia,
  type SkPath,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/plate/geometry';
import type { CountedRegion } from '@/domain/plate/readingEdits';
import { overlayColors } from '@/theme/colors';

import { getPaint } from './paints';

/** Skia measures angles from 3 o'clock; a sector starts at 12 o'clock. */
const TWELVE_O_CLOCK_DEGREES = -90;

type Circle = { x: number; y: number; radius: number };

const createRegionPath = (
  { x, y, radius }: Circle,
  { sector, sectorRotationDegrees }: CountedRegion,
): SkPath => {
  const builder = Skia.PathBuilder.Make();
  if (sector === 1) {
    builder.addCircle(x, y, radius);
  } else {
    const oval = Skia.XYWHRect(x - radius, y - radius, 2 * radius, 2 * radius);
    const startDegrees = TWELVE_O_CLOCK_DEGREES + sectorRotationDegrees;
    builder.moveTo(x, y);
    builder.arcToOval(oval, startDegrees, 360 / sector, false);
    builder.close();
  }
  const path = builder.build();
  builder.dispose();
  return path;
};

/** Outlines the counted region and dims the rest of a photo drawn at `size`. */
export const drawSectorOverlay = (
  canvas: SkCanvas,
  region: CountedRegion,
  size: Size,
): void => {
  if (!region.dish) {
    return;
  }
  const x = region.dish.x * size.width;
  const y = region.dish.y * size.height;
  const radius = region.dish.radius * size.width;
  const path = createRegionPath({ x, y, radius }, region);

  canvas.save();
  canvas.clipPath(path, ClipOp.Difference, true);
  canvas.drawRect({ x: 0, y: 0, ...size }, getPaint(overlayColors.dimming));
  canvas.restore();
  canvas.drawCircle(x, y, radius, getPaint(overlayColors.uncountedMark, 1));
  canvas.drawPath(path, getPaint(overlayColors.mark, 2));
  path.dispose();
};
