import type { Limits } from '@/domain/limits';

import { hasTntcPlate, isDilutionPresent, isOverRange } from './dilutionRange';
import {
  failsGSquaredTest,
  type Observation,
  poolObservations,
} from './gSquared';
import type { SeriesDilution } from './types';

/** Spreaders are left out. A TNTC plate is `upper` + 1 on a whole plate. */
const listObservations = (
  dilution: SeriesDilution,
  limits: Limits,
): Observation[] => {
  const factor = 10 ** dilution.exponent;
  return dilution.plates
    .filter(plate => !plate.spreader)
    .map(plate =>
      plate.tntc
        ? { count: limits.upper + 1, weight: factor }
        : { count: plate.rawCount ?? 0, weight: factor / plate.sector },
    );
};

export const hasReplicateMismatch = (
  dilution: SeriesDilution,
  limits: Limits,
): boolean =>
  hasTntcPlate(dilution) ||
  failsGSquaredTest(listObservations(dilution, limits));

/** Lists the dilutions that disagree with `firstKept`. */
export const findMismatchedDilutions = (
  dilutions: SeriesDilution[],
  firstKept: SeriesDilution,
  limits: Limits,
): SeriesDilution[] => {
  const present = dilutions.filter(isDilutionPresent);
  const keptIndex = present.indexOf(firstKept);
  const keptTotal = poolObservations(listObservations(firstKept, limits));

  return present.filter((dilution, index) => {
    const total = poolObservations(listObservations(dilution, limits));
    const failsTest = failsGSquaredTest([keptTotal, total]);
    if (!isOverRange(dilution, limits)) {
      return failsTest;
    }
    if (index > keptIndex) {
      return true;
    }
    // One-sided, because crowding lowers the count of an over-range plate.
    const impliesMore =
      total.count / total.weight > keptTotal.count / keptTotal.weight;
    return index === keptIndex - 1 && impliesMore && failsTest;
  });
};
