import type { Limits } from '@/domain/limits';
import { formatPlateName, formatPowerOfTen } from '@/domain/notation';
import { getScaledCount } from '@/domain/plate/plate';
import { formatPlateCounts } from '@/domain/plate/plateText';
import { sumValues } from '@/utils/math';
import { formatQuantity } from '@/utils/text';

import { getFirstExponent, getPlateConcentration } from './concentration';
import { getTotalCount } from './dilutionRange';
import { findMismatchedDilutions, hasReplicateMismatch } from './mismatches';
import { roundRatio } from './ratio';
import { formatFigure } from './resultText';
import type { NumericSelection } from './selectDilutions';
import type {
  DilutionSeries,
  ResultWarning,
  SeriesDilution,
  SeriesPlate,
} from './types';

/** ISO 7218 reports a smaller ΣC as "present" rather than as a number. */
const MIN_QUANTIFIABLE_COUNT = 4;

type WarningInput = DilutionSeries & NumericSelection & { limits: Limits };
type WarningCheck = (input: WarningInput) => ResultWarning | null;

/** "10⁻² (168, 21) and 10⁻³ (14, 25)" */
const formatDilutions = (dilutions: SeriesDilution[]): string =>
  dilutions
    .map(
      ({ exponent, plates }) =>
        `${formatPowerOfTen(exponent)} (${formatPlateCounts(plates)})`,
    )
    .join(' and ');

const listPlateNames = (
  dilutions: SeriesDilution[],
  predicate: (plate: SeriesPlate) => boolean,
): string[] =>
  dilutions.flatMap(({ exponent, plates }) =>
    plates.flatMap((plate, plateIndex) =>
      predicate(plate) ? formatPlateName({ exponent, plateIndex }) : [],
    ),
  );

const checkDilutions: WarningCheck = ({ dilutions, kept, limits }) => {
  const firstKept = kept.slice(0, 1);
  const mismatched = firstKept.flatMap(dilution =>
    findMismatchedDilutions(dilutions, dilution, limits),
  );
  if (mismatched.length === 0) {
    return null;
  }
  return {
    code: 'dilution-mismatch',
    message: `The counts at ${formatDilutions(mismatched)} do not fit those at ${formatDilutions(firstKept)}. Check the dilutions and the plate labels.`,
  };
};

const checkReplicates: WarningCheck = ({ kept, limits }) => {
  const mismatched = kept.filter(dilution =>
    hasReplicateMismatch(dilution, limits),
  );
  if (mismatched.length === 0) {
    return null;
  }
  return {
    code: 'replicate-mismatch',
    message: `The plates at ${formatDilutions(mismatched)} differ more than replicates should. Check their counts.`,
  };
};

const checkSectorCounts: WarningCheck = ({ kept, limits }) => {
  const plateNames = listPlateNames(
    kept,
    plate =>
      plate.sector > 1 &&
      getScaledCount(plate) !== null &&
      (plate.rawCount ?? 0) < limits.lower,
  );
  if (plateNames.length === 0) {
    return null;
  }
  return {
    code: 'low-sector-count',
    message: `Fewer than ${limits.lower} colonies were counted in the sector of ${plateNames.join(' and ')}. Count the whole plate instead.`,
  };
};

const checkVeryLowCount: WarningCheck = ({ branch, kept, volumeMl }) => {
  const colonyCount = sumValues(kept.map(getTotalCount));
  if (branch !== 'estimated' || colonyCount >= MIN_QUANTIFIABLE_COUNT) {
    return null;
  }
  const bound = getPlateConcentration(
    MIN_QUANTIFIABLE_COUNT,
    volumeMl,
    getFirstExponent(kept),
  );
  return {
    code: 'very-low-count',
    message: `Only ${formatQuantity(colonyCount, 'colony', 'colonies')} grew at ${formatDilutions(kept)}. ISO 7218 words this as present, below ${formatFigure(roundRatio(bound))}.`,
  };
};

const checkSpreaderGrowth: WarningCheck = ({ branch, dilutions }) => {
  const plateNames = listPlateNames(dilutions, plate => plate.spreader);
  if (branch !== 'less-than' || plateNames.length === 0) {
    return null;
  }
  return {
    code: 'spreader-growth',
    message: `A spreader grew on ${plateNames.join(' and ')}, so the sample may not be free of growth.`,
  };
};

const CHECKS = [
  checkDilutions,
  checkReplicates,
  checkSectorCounts,
  checkSpreaderGrowth,
  checkVeryLowCount,
];

/** Lists at most one warning per code. */
export const listWarnings = (
  { volumeMl, dilutions }: DilutionSeries,
  selection: NumericSelection,
  limits: Limits,
): ResultWarning[] => {
  const input = { ...selection, volumeMl, dilutions, limits };
  return CHECKS.flatMap(check => check(input) ?? []);
};
