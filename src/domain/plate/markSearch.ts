import { getDistance, type Point, type Size } from './geometry';
import type { PlateReading } from './plate';
import { isInSector } from './sector';

/**
 * The index of the counted mark nearest to `point` within `radius`, or −1.
 * `radius` is in the unit of `size`, the size at which the photo is drawn.
 */
export const findMarkIndex = (
  reading: PlateReading,
  point: Point,
  size: Size,
  radius: number,
): number => {
  let nearestIndex = -1;
  let nearestDistance = radius;
  reading.marks.forEach((mark, index) => {
    const distance = getDistance(mark, point, size);
    if (distance <= nearestDistance && isInSector(mark, reading)) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
};
