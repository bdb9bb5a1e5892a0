import type { Candidate } from './candidates';
import { MIN_PEAK_SCORE } from './peaks';

/** The score that a candidate needs at sensitivity 0. */
const STRICTEST_SCORE = 0.75;

export type CandidateFilter = {
  /** From 0 (only the clearest colonies) to 1 (every candidate). */
  sensitivity: number;
  minDiameterMm: number;
};

export type ControlRange = { min: number; max: number; step: number };

export const SENSITIVITY_RANGE: ControlRange = { min: 0, max: 1, step: 0.05 };

export const MIN_DIAMETER_RANGE_MM: ControlRange = {
  min: 0,
  max: 3,
  step: 0.1,
};

export const DEFAULT_CANDIDATE_FILTER: CandidateFilter = {
  sensitivity: 0.55,
  minDiameterMm: 0.2,
};

export const filterCandidates = (
  candidates: Candidate[],
  { sensitivity, minDiameterMm }: CandidateFilter,
): Candidate[] => {
  const minScore =
    MIN_PEAK_SCORE + (1 - sensitivity) * (STRICTEST_SCORE - MIN_PEAK_SCORE);
  return candidates.filter(
    ({ score, diameterMm }) => score >= minScore && diameterMm >= minDiameterMm,
  );
};
