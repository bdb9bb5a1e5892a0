import type { Limits } from '@/domain/limits';

import {
  getMeanCount,
  getTotalCount,
  hasTntcPlate,
  isBelowRange,
  isDilutionPresent,
  isFullyOverRange,
  isOverRange,
  isWithinLimits,
  listUsableCounts,
} from './dilutionRange';
import type { NumericBranch, RepeatReason, SeriesDilution } from './types';

export type NumericSelection = {
  branch: NumericBranch;
  /** Least diluted first; never empty. */
  kept: SeriesDilution[];
  estimated: boolean;
};

export type Selection =
  NumericSelection | { branch: 'repeat'; repeatReason: RepeatReason };

export type ConfidencePair = { over: SeriesDilution; below: SeriesDilution };

const selectRepeat = (repeatReason: RepeatReason): Selection => ({
  branch: 'repeat',
  repeatReason,
});

/** Matches a series that goes straight from over range to below range. */
export const findConfidencePair = (
  dilutions: SeriesDilution[],
  limits: Limits,
): ConfidencePair | null => {
  const present = dilutions.filter(isDilutionPresent);
  const index = present.findIndex(dilution => !isOverRange(dilution, limits));
  const over = present[index - 1];
  const below = present[index];
  return over && below && isBelowRange(below, limits) ? { over, below } : null;
};

export const meetsConfUpper = (over: SeriesDilution, limits: Limits): boolean =>
  !hasTntcPlate(over) && getMeanCount(over) <= limits.confUpper;

export const meetsConfLower = (
  below: SeriesDilution,
  limits: Limits,
): boolean => getMeanCount(below) >= limits.confLower;

const selectLastDilution = (last: SeriesDilution, limits: Limits): Selection =>
  listUsableCounts(last).some(count => isWithinLimits(count, limits))
    ? { branch: 'weighted', kept: [last], estimated: true }
    : selectRepeat('over-range');

const selectByConfidence = (
  { over, below }: ConfidencePair,
  limits: Limits,
): Selection => {
  if (meetsConfUpper(over, limits)) {
    return { branch: 'single-conf', kept: [over], estimated: false };
  }
  if (meetsConfLower(below, limits)) {
    return { branch: 'single-conf', kept: [below], estimated: true };
  }
  return selectRepeat('confidence-failed');
};

const selectWeightedPair = (
  first: SeriesDilution,
  next: SeriesDilution | undefined,
  limits: Limits,
): Selection => {
  if (next && isFullyOverRange(next, limits)) {
    return selectRepeat('inverted-series');
  }
  const isTenfold = next?.exponent === first.exponent - 1;
  return {
    branch: 'weighted',
    kept: isTenfold ? [first, next] : [first],
    estimated: isBelowRange(first, limits),
  };
};

/**
 * Chooses the branch and the dilutions to keep, for a complete series. The row
 * numbers are those of the table in docs/counting-rule.md.
 */
export const selectDilutions = (
  dilutions: SeriesDilution[],
  limits: Limits,
): Selection => {
  const present = dilutions.filter(isDilutionPresent);

  // Row 2
  const last = present.at(-1);
  if (!last) {
    return selectRepeat('all-spreaders');
  }

  // Row 3
  if (present.every(dilution => isOverRange(dilution, limits))) {
    return selectLastDilution(last, limits);
  }

  // Row 4
  const confidencePair = findConfidencePair(present, limits);
  if (confidencePair) {
    return selectByConfidence(confidencePair, limits);
  }

  // Row 5
  const countable = present.find(
    dilution =>
      !isOverRange(dilution, limits) && getTotalCount(dilution) >= limits.lower,
  );
  if (countable) {
    const next = present[present.indexOf(countable) + 1];
    return selectWeightedPair(countable, next, limits);
  }

  // Row 6
  if (present.some(dilution => isOverRange(dilution, limits))) {
    return selectRepeat('inverted-series');
  }

  // Row 7
  const growthIndex = present.findIndex(
    dilution => getTotalCount(dilution) > 0,
  );
  if (growthIndex >= 0) {
    const kept = present.slice(0, growthIndex + 1);
    return { branch: 'estimated', kept, estimated: true };
  }

  // Row 8
  return { branch: 'less-than', kept: present.slice(0, 1), estimated: false };
};
