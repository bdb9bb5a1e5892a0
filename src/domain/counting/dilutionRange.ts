import type { Limits } from '@/domain/limits';
import { getScaledCount } from '@/domain/plate/plate';
import { sumValues } from '@/utils/math';

import type { SeriesDilution } from './types';

/** Whole-plate counts of the plates that are neither TNTC nor spreaders. */
export const listUsableCounts = (dilution: SeriesDilution): number[] =>
  dilution.plates.map(getScaledCount).filter(count => count !== null);

export const getTotalCount = (dilution: SeriesDilution): number =>
  sumValues(listUsableCounts(dilution));

export const getMeanCount = (dilution: SeriesDilution): number =>
  getTotalCount(dilution) / listUsableCounts(dilution).length;

export const hasTntcPlate = (dilution: SeriesDilution): boolean =>
  dilution.plates.some(plate => plate.tntc);

/** A dilution with only spreaders is absent: the rule skips it. */
export const isDilutionPresent = (dilution: SeriesDilution): boolean =>
  dilution.plates.some(plate => !plate.spreader);

export const isWithinLimits = (count: number, limits: Limits): boolean =>
  count >= limits.lower && count <= limits.upper;

/** One high plate is enough: dropping only that plate would lower the mean. */
export const isOverRange = (
  dilution: SeriesDilution,
  limits: Limits,
): boolean =>
  hasTntcPlate(dilution) ||
  listUsableCounts(dilution).some(count => count > limits.upper);

/** Every plate other than a spreader is TNTC or above `upper`. */
export const isFullyOverRange = (
  dilution: SeriesDilution,
  limits: Limits,
): boolean => listUsableCounts(dilution).every(count => count > limits.upper);

/** Every plate other than a spreader is below `lower`. */
export const isBelowRange = (
  dilution: SeriesDilution,
  limits: Limits,
): boolean =>
  !hasTntcPlate(dilution) &&
  listUsableCounts(dilution).every(count => count < limits.lower);
