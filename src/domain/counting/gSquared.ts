import { sumValues } from '@/utils/math';

/** A raw count, and the amount of sample behind it in any common unit. */
export type Observation = { count: number; weight: number };

/** The 99th percentile of χ², by the number of observations. */
const CRITICAL_VALUES: Record<number, number> = { 2: 6.635, 3: 9.21 };

export const poolObservations = (observations: Observation[]): Observation => ({
  count: sumValues(observations.map(({ count }) => count)),
  weight: sumValues(observations.map(({ weight }) => weight)),
});

/** G² = 2 Σ cᵢ ln(cᵢ / eᵢ), where eᵢ = wᵢ Σc / Σw. A zero count adds 0. */
export const calculateGSquared = (observations: Observation[]): number => {
  const total = poolObservations(observations);
  const terms = observations.map(({ count, weight }) => {
    const expectedCount = (weight * total.count) / total.weight;
    return count === 0 ? 0 : count * Math.log(count / expectedCount);
  });
  return 2 * sumValues(terms);
};

/** True when two or three counts differ by more than chance explains. */
export const failsGSquaredTest = (observations: Observation[]): boolean => {
  const criticalValue = CRITICAL_VALUES[observations.length];
  return (
    criticalValue !== undefined &&
    calculateGSquared(observations) > criticalValue
  );
};
