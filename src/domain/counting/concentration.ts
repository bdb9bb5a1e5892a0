import { sumValues } from '@/utils/math';

import { getTotalCount, listUsableCounts } from './dilutionRange';
import { getPowerOfTen, type Ratio, scaleRatio } from './ratio';
import type { NumericSelection } from './selectDilutions';
import type { SeriesDilution } from './types';

const MICROLITRES_PER_ML = 1000;

/** `count` / (V × d): the concentration that one plate with `count` implies. */
export const getPlateConcentration = (
  count: number,
  volumeMl: number,
  exponent: number,
): Ratio =>
  scaleRatio(
    {
      numerator: BigInt(count * MICROLITRES_PER_ML),
      denominator: BigInt(Math.round(volumeMl * MICROLITRES_PER_ML)),
    },
    -exponent,
  );

/** ΣC / (V × Σ nᵢdᵢ). For a tenfold pair, Σ nᵢdᵢ is (n₁ + 0.1 n₂) × d₁. */
const getPooledConcentration = (
  kept: SeriesDilution[],
  volumeMl: number,
): Ratio => {
  const lastExponent = Math.min(...kept.map(dilution => dilution.exponent));
  // Σ nᵢdᵢ in units of the last dilution's factor, which makes it an integer.
  const plateWeight = kept.reduce(
    (total, dilution) =>
      total +
      BigInt(listUsableCounts(dilution).length) *
        getPowerOfTen(dilution.exponent - lastExponent),
    0n,
  );
  const colonyCount = sumValues(kept.map(getTotalCount));
  const ratio = getPlateConcentration(colonyCount, volumeMl, lastExponent);
  return { ...ratio, denominator: ratio.denominator * plateWeight };
};

/** The exponent of the least diluted of `dilutions`. */
export const getFirstExponent = (dilutions: SeriesDilution[]): number =>
  Math.max(...dilutions.map(dilution => dilution.exponent));

/** CFU per mL or g. For `less-than`, the bound 1 / (V × d). */
export const getConcentration = (
  { branch, kept }: NumericSelection,
  volumeMl: number,
): Ratio =>
  branch === 'less-than'
    ? getPlateConcentration(1, volumeMl, getFirstExponent(kept))
    : getPooledConcentration(kept, volumeMl);
