import { getMeanCount, hasTntcPlate } from '@/domain/counting/dilutionRange';
import {
  type ConfidencePair,
  meetsConfLower,
  meetsConfUpper,
} from '@/domain/counting/selectDilutions';
import type { SeriesDilution, Step } from '@/domain/counting/types';
import type { Limits } from '@/domain/limits';
import { formatPowerOfTen } from '@/domain/notation';

/** "10⁻¹: mean 320 ≤ 334" */
const formatComparison = (
  dilution: SeriesDilution,
  operator: string,
  limit: number,
): string => {
  const mean = hasTntcPlate(dilution)
    ? 'TNTC'
    : `mean ${Number(getMeanCount(dilution).toFixed(1))}`;
  return `${formatPowerOfTen(dilution.exponent)}: ${mean} ${operator} ${limit}`;
};

const compareWithLimits = (
  { over, below }: ConfidencePair,
  limits: Limits,
): Pick<Step, 'formula' | 'outcome'> => {
  if (meetsConfUpper(over, limits)) {
    return {
      formula: formatComparison(over, '≤', limits.confUpper),
      outcome: `${formatPowerOfTen(over.exponent)} is used alone.`,
    };
  }
  const failedUpper = formatComparison(over, '>', limits.confUpper);
  if (meetsConfLower(below, limits)) {
    return {
      formula: `${failedUpper}\n${formatComparison(below, '≥', limits.confLower)}`,
      outcome: `${formatPowerOfTen(below.exponent)} is used alone, as an estimate.`,
    };
  }
  return {
    formula: `${failedUpper}\n${formatComparison(below, '<', limits.confLower)}`,
    outcome: 'Neither dilution is within its confidence limit.',
  };
};

export const createConfidenceStep = (
  pair: ConfidencePair,
  limits: Limits,
): Step => ({
  kind: 'confidence',
  title: 'Check the confidence limits',
  values: { confLower: limits.confLower, confUpper: limits.confUpper },
  ...compareWithLimits(pair, limits),
});
