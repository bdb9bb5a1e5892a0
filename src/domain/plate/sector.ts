import { getDistance, type Point } from './geometry';
import type { ColonyMark, PlateReading } from './plate';

const FULL_TURN_DEGREES = 360;

/**
 * A whole plate includes every point. A sector ends at the dish outline, and
 * includes its first edge but not its last.
 */
export const isInSector = (point: Point, reading: PlateReading): boolean => {
  const { sector, dish, photoSize, sectorRotationDegrees } = reading;
  if (sector === 1 || !dish || !photoSize) {
    return true;
  }
  if (getDistance(dish, point, photoSize) > dish.radius * photoSize.width) {
    return false;
  }
  const radians = Math.atan2(
    (point.x - dish.x) * photoSize.width,
    (dish.y - point.y) * photoSize.height,
  );
  const degrees = (radians * 180) / Math.PI - sectorRotationDegrees;
  const offset = (degrees + 2 * FULL_TURN_DEGREES) % FULL_TURN_DEGREES;
  return offset < FULL_TURN_DEGREES / sector;
};

export const listCountedMarks = (reading: PlateReading): ColonyMark[] =>
  reading.marks.filter(mark => isInSector(mark, reading));
