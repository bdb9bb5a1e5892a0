import { clampValue } from '@/utils/math';

import { getMedian } from './median';
import { MIN_PEAK_SCORE, type Peak } from './peaks';

/** Peaks of at least this score define the plate's typical diameter. */
const CONFIDENT_SCORE = 0.5;
const TYPICAL_DIAMETER_FRACTION = 0.6;
/** About 0.7 mm. */
const MIN_REFERENCE_DIAMETER_PX = 8;
const MIN_SCORE_FACTOR = 0.5;

/** The smallest diameter that keeps its full score. */
const getReferenceDiameterPx = (peaks: Peak[]): number => {
  const diametersPx = peaks
    .filter(peak => peak.score >= CONFIDENT_SCORE)
    .map(peak => peak.diameterPx);
  const typicalDiameterPx = diametersPx.length > 0 ? getMedian(diametersPx) : 0;
  return Math.max(
    MIN_REFERENCE_DIAMETER_PX,
    typicalDiameterPx * TYPICAL_DIAMETER_FRACTION,
  );
};

/**
 * Lowers the score of peaks that are much smaller than the plate's typical
 * colony, because most of them are dust, food particles, ink dots or glints.
 */
export const penalizeSmallPeaks = (peaks: Peak[]): Peak[] => {
  const referenceDiameterPx = getReferenceDiameterPx(peaks);
  return peaks
    .map(peak => {
      const factor = Math.sqrt(peak.diameterPx / referenceDiameterPx);
      const score = peak.score * clampValue(factor, MIN_SCORE_FACTOR, 1);
      return { ...peak, score };
    })
    .filter(peak => peak.score >= MIN_PEAK_SCORE);
};
