import { getDistance, type Point, type Size } from '@/domain/plate/geometry';

/** Of the photo's width. */
const MIN_MATCH_RADIUS = 0.006;

/** The output of `detect:colonies`, keyed by file name without extension. */
export type DetectionsByPhoto = Record<
  string,
  { elapsedMs: number; colonies: Point[] }
>;

/** `radius` is a fraction of the photo's width. */
export type Label = Point & { radius: number };

/**
 * Counts misses plus false marks. A detection matches one label within that
 * label's radius; the nearest pairs match first.
 */
export const countCorrections = (
  detections: Point[],
  labels: Label[],
  photoSize: Size,
): number => {
  const pairs = labels
    .flatMap(label => {
      const maxDistancePx =
        Math.max(label.radius, MIN_MATCH_RADIUS) * photoSize.width;
      return detections
        .map(detection => ({
          label,
          detection,
          distancePx: getDistance(label, detection, photoSize),
        }))
        .filter(({ distancePx }) => distancePx <= maxDistancePx);
    })
    .sort((first, second) => first.distancePx - second.distancePx);

  const misses = new Set(labels);
  const falseMarks = new Set(detections);
  for (const { label, detection } of pairs) {
    if (misses.has(label) && falseMarks.has(detection)) {
      misses.delete(label);
      falseMarks.delete(detection);
    }
  }
  return misses.size + falseMarks.size;
};
