import type { Limits } from '@/domain/limits';
import { isPlateComplete } from '@/domain/plate/plate';
import { sumValues } from '@/utils/math';

import { getConcentration } from './concentration';
import { listUsableCounts } from './dilutionRange';
import { evaluateRatio, roundRatio } from './ratio';
import { selectDilutions, type Selection } from './selectDilutions';
import { listDecisions } from './steps/listDecisions';
import { listSteps } from './steps/listSteps';
import type { DilutionSeries, Outcome, Result } from './types';
import { listWarnings } from './warnings';

const calculateOutcome = (
  series: DilutionSeries,
  selection: Selection,
  limits: Limits,
): Outcome => {
  if (selection.branch === 'repeat') {
    return {
      ...selection,
      keptDilutionIds: [],
      value: null,
      estimated: false,
      warnings: [],
    };
  }
  const concentration = getConcentration(selection, series.volumeMl);
  const keptCounts = selection.kept.flatMap(listUsableCounts);
  return {
    branch: selection.branch,
    keptDilutionIds: selection.kept.map(dilution => dilution.id),
    value: evaluateRatio(concentration),
    ...roundRatio(concentration),
    estimated: selection.estimated,
    colonyCount: sumValues(keptCounts),
    plateCount: keptCounts.length,
    warnings: listWarnings(series, selection, limits),
  };
};

/**
 * Applies the rule of docs/counting-rule.md. Returns null while any plate is
 * neither counted nor flagged.
 */
export const calculateResult = (
  series: DilutionSeries,
  limits: Limits,
): Result | null => {
  if (!series.dilutions.every(({ plates }) => plates.every(isPlateComplete))) {
    return null;
  }
  const selection = selectDilutions(series.dilutions, limits);
  return {
    ...calculateOutcome(series, selection, limits),
    decisions: listDecisions(series, selection, limits),
    steps: listSteps(series, selection, limits),
  };
};
