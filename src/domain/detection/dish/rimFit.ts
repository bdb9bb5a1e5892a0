import type { EdgeField } from './edgeField';

const SAMPLE_COUNT = 48;
/** A rim loses support once less than this fraction of it is on the photo. */
const MIN_VISIBLE_FRACTION = 0.8;
const STEP_SIZES_PX = [3, 1.5, 0.75];
/** Of the radius. Reached when the camera is tilted by about 35°. */
const MAX_STRETCH_FRACTION = 0.1;
const RIM_PARAMETERS = [
  'x',
  'y',
  'radius',
  'axialStretch',
  'diagonalStretch',
] as const;

/**
 * A nearly circular ellipse, in pixels. Its distance from the centre at angle
 * θ is radius + axialStretch × cos 2θ + diagonalStretch × sin 2θ.
 */
export type Rim = Record<(typeof RIM_PARAMETERS)[number], number>;

export type RimFit = { rim: Rim; support: number };

const SAMPLE_DIRECTIONS = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / SAMPLE_COUNT;
  return {
    x: Math.cos(angle),
    y: Math.sin(angle),
    doubleCosine: Math.cos(2 * angle),
    doubleSine: Math.sin(2 * angle),
  };
});

export const getStretch = (rim: Rim): number =>
  Math.hypot(rim.axialStretch, rim.diagonalStretch);

/** Near 1 when edges run along all of `rim`; near 0 on a plain or noisy area. */
export const measureSupport = (field: EdgeField, rim: Rim): number => {
  const { width, height, cosines, sines } = field;
  let alignmentSum = 0;
  let visibleCount = 0;
  for (const direction of SAMPLE_DIRECTIONS) {
    const { doubleCosine, doubleSine } = direction;
    const distance =
      rim.radius +
      rim.axialStretch * doubleCosine +
      rim.diagonalStretch * doubleSine;
    const x = Math.round(rim.x + distance * direction.x);
    const y = Math.round(rim.y + distance * direction.y);
    if (x > 0 && y > 0 && x < width && y < height) {
      const index = y * width + x;
      alignmentSum +=
        (cosines[index] ?? 0) * doubleCosine + (sines[index] ?? 0) * doubleSine;
      visibleCount++;
    }
  }
  // Keeps the fit round when a thick wall would also admit an ellipse.
  const roundness = 1 - getStretch(rim) / rim.radius;
  return (
    (roundness * alignmentSum) /
    Math.max(visibleCount, SAMPLE_COUNT * MIN_VISIBLE_FRACTION)
  );
};

/** Maximizes the support by coordinate descent from `initialFit`. */
export const refineFit = (field: EdgeField, initialFit: RimFit): RimFit => {
  let best = initialFit;
  for (const stepPx of STEP_SIZES_PX) {
    let previous: RimFit;
    do {
      previous = best;
      for (const parameter of RIM_PARAMETERS) {
        for (const change of [stepPx, -stepPx]) {
          const rim = { ...best.rim };
          rim[parameter] += change;
          const support = measureSupport(field, rim);
          if (
            support > best.support &&
            getStretch(rim) <= rim.radius * MAX_STRETCH_FRACTION
          ) {
            best = { rim, support };
          }
        }
      }
    } while (best !== previous);
  }
  return best;
};
