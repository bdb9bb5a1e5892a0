import {
  INPUT_SIDE_PX,
  OUTPUT_LENGTH,
  OUTPUT_SIDE_CELLS,
  VALUES_PER_CELL,
} from './modelLayout';

/** Weaker peaks are noise, whatever the sensitivity. */
export const MIN_PEAK_SCORE = 0.15;

const MIN_PEAK_LOGIT = Math.log(MIN_PEAK_SCORE / (1 - MIN_PEAK_SCORE));
const CELL_SIZE_PX = INPUT_SIDE_PX / OUTPUT_SIDE_CELLS;
const ROW_LENGTH = OUTPUT_SIDE_CELLS * VALUES_PER_CELL;
/** From a cell to its four later neighbours; negated, to the four earlier. */
const NEIGHBOR_OFFSETS = [
  VALUES_PER_CELL,
  ROW_LENGTH - VALUES_PER_CELL,
  ROW_LENGTH,
  ROW_LENGTH + VALUES_PER_CELL,
];
/** Peaks closer than this fraction of the smaller diameter are one colony. */
const DUPLICATE_DISTANCE_FRACTION = 0.25;

/** A colony centre in input pixels. `score` is between 0 and 1. */
export type Peak = { x: number; y: number; score: number; diameterPx: number };

/** Of equal neighbours, only the first is a maximum. */
const isLocalMaximum = (
  output: Float32Array,
  index: number,
  logit: number,
): boolean =>
  NEIGHBOR_OFFSETS.every(
    offset =>
      logit > (output[index - offset] ?? 0) &&
      logit >= (output[index + offset] ?? 0),
  );

const findLocalMaxima = (output: Float32Array): Peak[] => {
  const peaks: Peak[] = [];
  const lastCell = OUTPUT_SIDE_CELLS - 1;
  for (let row = 1; row < lastCell; row++) {
    for (let column = 1; column < lastCell; column++) {
      const index = row * ROW_LENGTH + column * VALUES_PER_CELL;
      const logit = output[index] ?? 0;
      if (logit >= MIN_PEAK_LOGIT && isLocalMaximum(output, index, logit)) {
        peaks.push({
          x: (column + 0.5) * CELL_SIZE_PX,
          y: (row + 0.5) * CELL_SIZE_PX,
          score: 1 / (1 + Math.exp(-logit)),
          diameterPx: Math.exp(output[index + 1] ?? 0),
        });
      }
    }
  }
  return peaks;
};

/** `peaks` are in row order, so only those in the next rows need comparing. */
const removeDuplicates = (peaks: Peak[]): Peak[] => {
  const duplicates = new Set<Peak>();
  peaks.forEach((peak, index) => {
    const maxY = peak.y + peak.diameterPx * DUPLICATE_DISTANCE_FRACTION;
    for (let otherIndex = index + 1; otherIndex < peaks.length; otherIndex++) {
      const other = peaks[otherIndex];
      if (!other || other.y > maxY) {
        break;
      }
      const minDistancePx =
        Math.min(peak.diameterPx, other.diameterPx) *
        DUPLICATE_DISTANCE_FRACTION;
      if (Math.hypot(other.x - peak.x, other.y - peak.y) < minDistancePx) {
        duplicates.add(other.score > peak.score ? peak : other);
      }
    }
  });
  return peaks.filter(peak => !duplicates.has(peak));
};

/** Lists one peak per colony in the model's `output`, from top to bottom. */
export const pickPeaks = (output: Float32Array): Peak[] => {
  if (output.length !== OUTPUT_LENGTH) {
    throw new RangeError(
      `output.length is ${output.length}; expected ${OUTPUT_LENGTH}`,
    );
  }
  return removeDuplicates(findLocalMaxima(output));
};
