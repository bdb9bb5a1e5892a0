import {
  getTotalCount,
  isBelowRange,
  isDilutionPresent,
  isFullyOverRange,
  isOverRange,
  isWithinLimits,
  listUsableCounts,
} from '@/domain/counting/dilutionRange';
import type {
  NumericSelection,
  Selection,
} from '@/domain/counting/selectDilutions';
import type {
  DilutionDecision,
  DilutionSeries,
  SeriesDilution,
} from '@/domain/counting/types';
import { formatCountableLimits, type Limits } from '@/domain/limits';

type Explanation = Pick<DilutionDecision, 'label' | 'reason'>;

const explainFirstWeighted = (
  dilution: SeriesDilution,
  limits: Limits,
): string => {
  const range = formatCountableLimits(limits);
  if (isOverRange(dilution, limits)) {
    return `The last dilution, with a plate within ${range}`;
  }
  const counts = listUsableCounts(dilution);
  return counts.every(count => isWithinLimits(count, limits))
    ? `First dilution within ${range}`
    : `First countable dilution: its total reaches ${limits.lower}`;
};

const explainKept = (
  dilution: SeriesDilution,
  { branch, kept }: NumericSelection,
  limits: Limits,
): string => {
  switch (branch) {
    case 'weighted':
      return dilution === kept[0]
        ? explainFirstWeighted(dilution, limits)
        : 'The next dilution';
    case 'single-conf':
      return isOverRange(dilution, limits)
        ? `Over range, but within the confidence limit of ${limits.confUpper}`
        : `Below range, but within the confidence limit of ${limits.confLower}`;
    case 'estimated':
      return getTotalCount(dilution) > 0
        ? 'First dilution with colonies'
        : 'No colonies, but its volume was plated';
    case 'less-than':
      return 'The least diluted, with no colonies';
  }
};

const explainUnneeded = ({ branch, kept }: NumericSelection): string => {
  if (branch !== 'weighted') {
    return 'Beyond the kept dilution';
  }
  return kept.length === 2
    ? 'Beyond the kept pair'
    : 'More than tenfold from the kept dilution';
};

const explainExcluded = (
  dilution: SeriesDilution,
  selection: Selection,
  limits: Limits,
): Explanation => {
  if (!isDilutionPresent(dilution)) {
    return { label: 'Spreader', reason: 'No plate could be counted' };
  }
  if (isOverRange(dilution, limits)) {
    const subject = isFullyOverRange(dilution, limits)
      ? 'Above'
      : 'A plate is above';
    const reason = `${subject} the upper limit of ${limits.upper}`;
    return { label: 'Over range', reason };
  }
  if (
    selection.branch !== 'repeat' &&
    selection.kept.every(({ exponent }) => dilution.exponent < exponent)
  ) {
    return { label: 'Not needed', reason: explainUnneeded(selection) };
  }
  if (isBelowRange(dilution, limits)) {
    const reason = `Below the lower limit of ${limits.lower}`;
    return { label: 'Below range', reason };
  }
  return {
    label: 'Not used',
    reason: 'Countable, but the other dilutions contradict it',
  };
};

const listPlateReasons = (
  dilution: SeriesDilution,
  isKept: boolean,
): string[] =>
  dilution.plates.flatMap((plate, index) => {
    if (plate.spreader) {
      return `Plate ${index + 1} is excluded: spreader`;
    }
    return isKept && plate.tntc
      ? `Plate ${index + 1} is excluded: too many to count`
      : [];
  });

/** Explains `selection` for each dilution of `series`, in order. */
export const listDecisions = (
  series: DilutionSeries,
  selection: Selection,
  limits: Limits,
): DilutionDecision[] =>
  series.dilutions.map(dilution => {
    const isKept =
      selection.branch !== 'repeat' && selection.kept.includes(dilution);
    const explanation = isKept
      ? { label: 'Kept', reason: explainKept(dilution, selection, limits) }
      : explainExcluded(dilution, selection, limits);
    return {
      dilutionId: dilution.id,
      isKept,
      ...explanation,
      plateReasons: listPlateReasons(dilution, isKept),
    };
  });
