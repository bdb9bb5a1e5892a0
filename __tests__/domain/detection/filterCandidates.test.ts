import type { Candidate } from '@/domain/detection/candidates';
import {
  DEFAULT_CANDIDATE_FILTER,
  filterCandidates,
  SENSITIVITY_RANGE,
} from '@/domain/detection/filterCandidates';
import { MIN_PEAK_SCORE } from '@/domain/detection/peaks';

const buildCandidate = (overrides: Partial<Candidate>): Candidate => ({
  x: 0.5,
  y: 0.5,
  score: 0.9,
  diameterMm: 1,
  ...overrides,
});

describe('filterCandidates', () => {
  it.each([
    [SENSITIVITY_RANGE.min, [0.9]],
    [DEFAULT_CANDIDATE_FILTER.sensitivity, [0.9, 0.55]],
    [SENSITIVITY_RANGE.max, [0.9, 0.55, MIN_PEAK_SCORE]],
  ])('at sensitivity %d keeps the scores %j', (sensitivity, expectedScores) => {
    const candidates = [0.9, 0.55, MIN_PEAK_SCORE].map(score =>
      buildCandidate({ score }),
    );

    const suggestions = filterCandidates(candidates, {
      sensitivity,
      minDiameterMm: 0,
    });

    expect(suggestions.map(({ score }) => score)).toEqual(expectedScores);
  });

  it('keeps the candidates of at least minDiameterMm', () => {
    const candidates = [0.49, 0.5, 4].map(diameterMm =>
      buildCandidate({ diameterMm }),
    );

    const suggestions = filterCandidates(candidates, {
      sensitivity: 1,
      minDiameterMm: 0.5,
    });

    expect(suggestions.map(({ diameterMm }) => diameterMm)).toEqual([0.5, 4]);
  });
});
