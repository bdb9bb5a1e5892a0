import {
  getConcentration,
  getPlateConcentration,
} from '@/domain/counting/concentration';
import {
  isDilutionPresent,
  isFullyOverRange,
} from '@/domain/counting/dilutionRange';
import {
  evaluateRatio,
  formatUnrounded,
  type Ratio,
  roundRatio,
} from '@/domain/counting/ratio';
import { formatFigure, REPEAT_TEXTS } from '@/domain/counting/resultText';
import {
  findConfidencePair,
  type Selection,
} from '@/domain/counting/selectDilutions';
import type {
  DilutionSeries,
  RepeatReason,
  Step,
} from '@/domain/counting/types';
import { formatCountableLimits, type Limits } from '@/domain/limits';
import { formatDilutionFactor, formatPowerOfTen } from '@/domain/notation';

import { createCalculationStep } from './calculationStep';
import { createConfidenceStep } from './confidenceStep';

const describeSelection = (selection: Selection, limits: Limits): string => {
  if (selection.branch === 'repeat') {
    return 'No dilution can be reported.';
  }
  const names = selection.kept.map(({ exponent }) =>
    formatPowerOfTen(exponent),
  );
  const keptSentence = `The result uses ${names.join(' and ')}.`;
  return selection.estimated
    ? `${keptSentence} It is an estimate, because it rests on plates outside ${formatCountableLimits(limits)}.`
    : keptSentence;
};

const createSelectionStep = (selection: Selection, limits: Limits): Step => ({
  kind: 'selection',
  title: 'Choose the dilutions',
  formula: '',
  values: { lower: limits.lower, upper: limits.upper },
  outcome: describeSelection(selection, limits),
});

const createRoundingStep = (concentration: Ratio): Step => ({
  kind: 'rounding',
  title: 'Round to two significant figures',
  formula: formatUnrounded(concentration),
  values: { N: evaluateRatio(concentration) },
  outcome: formatFigure(roundRatio(concentration)),
});

const createRepeatStep = (
  { volumeMl, dilutions }: DilutionSeries,
  reason: RepeatReason,
  limits: Limits,
): Step => {
  const { explanation, advice } = REPEAT_TEXTS[reason];
  const step: Step = {
    kind: 'repeat',
    title: 'Repeat the test',
    formula: '',
    values: {},
    outcome: `${explanation} ${advice}`,
  };
  const last = dilutions.filter(isDilutionPresent).at(-1);
  if (reason !== 'over-range' || !last || !isFullyOverRange(last, limits)) {
    return step;
  }
  const factor = formatDilutionFactor(last.exponent);
  const bound = getPlateConcentration(limits.upper, volumeMl, last.exponent);
  return {
    ...step,
    formula: `N > ${limits.upper} / (${volumeMl} × ${factor}) = ${formatUnrounded(bound)}`,
    values: { upper: limits.upper, V: volumeMl, d: Number(factor) },
    outcome: `${step.outcome} The bound above helps to choose them; it is not a result.`,
  };
};

/** The derivation of the result, in the order that the rule applies it. */
export const listSteps = (
  series: DilutionSeries,
  selection: Selection,
  limits: Limits,
): Step[] => {
  const steps = [createSelectionStep(selection, limits)];
  const confidencePair = findConfidencePair(series.dilutions, limits);
  if (confidencePair) {
    steps.push(createConfidenceStep(confidencePair, limits));
  }
  if (selection.branch === 'repeat') {
    return [...steps, createRepeatStep(series, selection.repeatReason, limits)];
  }
  const concentration = getConcentration(selection, series.volumeMl);
  return [
    ...steps,
    createCalculationStep(selection, series.volumeMl, concentration),
    createRoundingStep(concentration),
  ];
};
