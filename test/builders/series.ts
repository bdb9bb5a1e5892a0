import { calculateResult } from '@/domain/counting/calculateResult';
import { STANDARD_LIMITS } from '@/domain/limits';

/** `value` is a whole-plate count, a flag, null (uncounted) or plate fields. */
export const buildPlateCount = value => ({
  rawCount: typeof value === 'number' ? value : null,
  sector: 1,
  tntc: value === 'tntc',
  spreader: value === 'spreader',
  ...(typeof value === 'object' ? value : null),
});

/** `counts` has one array per dilution. A dilution's id is its exponent. */
const buildSeries = (counts, { firstExponent = -1, volumeMl = 1 } = {}) => ({
  volumeMl,
  dilutions: counts.map((values, dilutionIndex) => ({
    id: String(firstExponent - dilutionIndex),
    exponent: firstExponent - dilutionIndex,
    plates: values.map((value, plateIndex) => ({
      id: `${dilutionIndex}-${plateIndex}`,
      ...buildPlateCount(value),
    })),
  })),
});

export const calculateFromCounts = (
  counts,
  { limits = STANDARD_LIMITS, ...seriesOptions } = {},
) => calculateResult(buildSeries(counts, seriesOptions), limits);
