import { isOnPhoto, type Point } from '@/domain/plate/geometry';

import {
  INPUT_DISH_RADIUS_PX,
  INPUT_SIDE_PX,
  type PhotoBounds,
} from './modelLayout';
import { pickPeaks } from './peaks';
import { penalizeSmallPeaks } from './sizePenalty';

export const DISH_DIAMETER_MM = 90;

const MM_PER_INPUT_PX = DISH_DIAMETER_MM / (2 * INPUT_DISH_RADIUS_PX);

/** A possible colony on the photo. */
export type Candidate = Point & {
  /** From 0 to 1. A rank, not a calibrated probability. */
  score: number;
  /** Assumes a dish of `DISH_DIAMETER_MM`. */
  diameterMm: number;
};

const isInsideDish = ({ x, y }: Point): boolean =>
  Math.hypot(x - INPUT_SIDE_PX / 2, y - INPUT_SIDE_PX / 2) <=
  INPUT_DISH_RADIUS_PX;

/** Converts the model's `output` to the candidates inside the dish. */
export const extractCandidates = (
  output: Float32Array,
  photoBounds: PhotoBounds,
): Candidate[] =>
  penalizeSmallPeaks(pickPeaks(output).filter(isInsideDish))
    .map(peak => ({
      x: (peak.x - photoBounds.x) / photoBounds.width,
      y: (peak.y - photoBounds.y) / photoBounds.height,
      score: peak.score,
      diameterMm: peak.diameterPx * MM_PER_INPUT_PX,
    }))
    .filter(isOnPhoto);
