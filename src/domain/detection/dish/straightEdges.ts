import type { EdgeField } from './edgeField';

const ORIENTATION_BIN_COUNT = 24;
/** Of the median bin's total strength. */
const MAX_BIN_STRENGTH_RATIO = 2.5;

/**
 * Weakens the edges whose orientation is unusually common: a counting grid, a
 * ruled mat, the side of a bench. A rim has every orientation equally often.
 */
export const suppressStraightEdges = (field: EdgeField): EdgeField => {
  const bins = new Uint8Array(field.cosines.length);
  const binStrengths = new Float32Array(ORIENTATION_BIN_COUNT);
  field.cosines.forEach((cosine, index) => {
    const sine = field.sines[index] ?? 0;
    const turns = 1 + Math.atan2(sine, cosine) / (2 * Math.PI);
    const bin =
      Math.round(turns * ORIENTATION_BIN_COUNT) % ORIENTATION_BIN_COUNT;
    bins[index] = bin;
    binStrengths[bin] = (binStrengths[bin] ?? 0) + Math.hypot(cosine, sine);
  });

  const medianStrength =
    binStrengths.slice().sort()[ORIENTATION_BIN_COUNT / 2] ?? 0;
  const maxStrength = medianStrength * MAX_BIN_STRENGTH_RATIO;
  const weights = binStrengths.map(strength =>
    strength > maxStrength ? maxStrength / strength : 1,
  );
  const applyWeight = (value: number, index: number): number =>
    value * (weights[bins[index] ?? 0] ?? 1);
  return {
    ...field,
    cosines: field.cosines.map(applyWeight),
    sines: field.sines.map(applyWeight),
  };
};
