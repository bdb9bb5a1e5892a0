/** Inclusive colony counts per plate. */
export type Limits = {
  lower: number;
  upper: number;
  confLower: number;
  confUpper: number;
};

/** The limits that are checked against another limit. */
export type OrderedLimit = 'lower' | 'confLower' | 'confUpper';

export const STANDARD_LIMITS: Limits = {
  lower: 10,
  upper: 300,
  confLower: 8,
  confUpper: 334,
};

export const MIN_LIMIT = 1;
export const MAX_LIMIT = 10_000;

export const areLimitsEqual = (first: Limits, second: Limits): boolean =>
  first.lower === second.lower &&
  first.upper === second.upper &&
  first.confLower === second.confLower &&
  first.confUpper === second.confUpper;

/** Lists the fields that violate confLower ≤ lower < upper ≤ confUpper. */
export const findMisorderedLimits = (limits: Limits): OrderedLimit[] => {
  const fields: OrderedLimit[] = [];
  if (limits.lower >= limits.upper) {
    fields.push('lower');
  }
  if (limits.confLower > limits.lower) {
    fields.push('confLower');
  }
  if (limits.confUpper < limits.upper) {
    fields.push('confUpper');
  }
  return fields;
};

/** Scales the standard `confUpper` to `upper`: 150 gives 167. */
export const getProportionalConfUpper = (upper: number): number =>
  Math.min(
    MAX_LIMIT,
    Math.round((upper * STANDARD_LIMITS.confUpper) / STANDARD_LIMITS.upper),
  );

/** "10–300" */
export const formatCountableLimits = ({ lower, upper }: Limits): string =>
  `${lower}–${upper}`;

/** "8–334" */
export const formatConfidenceLimits = (limits: Limits): string =>
  `${limits.confLower}–${limits.confUpper}`;

/** "10–300, confidence 8–334" */
export const formatLimits = (limits: Limits): string =>
  `${formatCountableLimits(limits)}, confidence ${formatConfidenceLimits(limits)}`;
