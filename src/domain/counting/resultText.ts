import { describePowerOfTen, formatPowerOfTen } from '@/domain/notation';
import type { Unit } from '@/domain/sample/sample';

import type {
  NumericOutcome,
  Outcome,
  RepeatReason,
  RoundedFigure,
} from './types';

export const INCOMPLETE_LABEL = 'Incomplete';
export const REPEAT_LABEL = 'Repeat the test';
export const ANALYST_REMINDER =
  'A qualified analyst should check every result before it is released.';

export const REPEAT_TEXTS: Record<
  RepeatReason,
  { ruleName: string; explanation: string; advice: string }
> = {
  'all-spreaders': {
    ruleName: 'No usable plates',
    explanation: 'Every plate is a spreader.',
    advice: 'Plate the sample again on well-dried agar, or add an overlay.',
  },
  'over-range': {
    ruleName: 'Over range',
    explanation: 'Every dilution is above the upper limit.',
    advice: 'Plate the sample again with higher dilutions.',
  },
  'confidence-failed': {
    ruleName: 'Confidence limits',
    explanation:
      'One dilution is too crowded and the next too sparse to report.',
    advice: 'Make a fresh dilution series, mixing well at each step.',
  },
  'inverted-series': {
    ruleName: 'Inverted series',
    explanation: 'An overgrown dilution follows a sparser one.',
    advice:
      'Check the plate labels, and look for contamination or an inhibitor in the sample. Then plate it again.',
  },
};

const SPOKEN_UNITS: Record<Unit, string> = { mL: 'millilitre', g: 'gram' };

export const getRuleName = (outcome: Outcome): string => {
  switch (outcome.branch) {
    case 'weighted':
      return 'Weighted mean';
    case 'single-conf':
      return 'Confidence limits';
    case 'estimated':
      return 'Estimated count';
    case 'less-than':
      return 'No colonies';
    case 'repeat':
      return REPEAT_TEXTS[outcome.repeatReason].ruleName;
  }
};

/** "CFU/mL" */
export const formatUnit = (unit: Unit): string => `CFU/${unit}`;

/** "1.9 × 10⁴" */
export const formatFigure = ({ mantissa, exponent }: RoundedFigure): string =>
  `${mantissa.toFixed(1)} × ${formatPowerOfTen(exponent)}`;

/** "1.9 × 10⁴" or "< 1.0 × 10¹" */
export const formatReportedFigure = (outcome: NumericOutcome): string =>
  `${outcome.branch === 'less-than' ? '< ' : ''}${formatFigure(outcome)}`;

/** "3.0 × 10¹ CFU/g (estimated)", "Repeat the test" or "Incomplete". */
export const formatOutcome = (outcome: Outcome | null, unit: Unit): string => {
  if (!outcome) {
    return INCOMPLETE_LABEL;
  }
  if (outcome.branch === 'repeat') {
    return REPEAT_LABEL;
  }
  const suffix = outcome.estimated ? ' (estimated)' : '';
  return `${formatReportedFigure(outcome)} ${formatUnit(unit)}${suffix}`;
};

/** `formatOutcome` for a screen reader. */
export const describeOutcome = (
  outcome: Outcome | null,
  unit: Unit,
): string => {
  if (!outcome || outcome.branch === 'repeat') {
    return formatOutcome(outcome, unit);
  }
  const prefix = outcome.branch === 'less-than' ? 'less than ' : '';
  const figure = `${outcome.mantissa.toFixed(1)} times ${describePowerOfTen(outcome.exponent)}`;
  const suffix = outcome.estimated ? ', estimated' : '';
  return `${prefix}${figure} CFU per ${SPOKEN_UNITS[unit]}${suffix}`;
};

/** The rounded result as a number; null for a bound, a repeat or no result. */
export const getReportedValue = (outcome: Outcome | null): number | null =>
  !outcome || outcome.branch === 'repeat' || outcome.branch === 'less-than'
    ? null
    : Number(`${outcome.mantissa}e${outcome.exponent}`);

/** log₁₀ of `getReportedValue`, with two decimals. */
export const formatLog10 = (outcome: Outcome | null): string | null => {
  const value = getReportedValue(outcome);
  return value === null ? null : Math.log10(value).toFixed(2);
};
