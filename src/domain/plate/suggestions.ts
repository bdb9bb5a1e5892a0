import {
  type Candidate,
  DISH_DIAMETER_MM,
} from '@/domain/detection/candidates';

import { getDistance } from './geometry';
import type { PlateReading } from './plate';
import { isInSector } from './sector';

/** How far outside its colony a tap in gloves may land. */
const TAP_TOLERANCE_MM = 2;

type Match = { markIndex: number; candidate: Candidate; distanceMm: number };

const listMatches = (
  candidates: Candidate[],
  { marks, dish, photoSize }: PlateReading,
): Match[] => {
  if (!dish || !photoSize) {
    return [];
  }
  const width = DISH_DIAMETER_MM / (2 * dish.radius);
  const sizeMm = {
    width,
    height: (width * photoSize.height) / photoSize.width,
  };
  const matches: Match[] = [];
  for (const candidate of candidates) {
    const maxDistanceMm = candidate.diameterMm / 2 + TAP_TOLERANCE_MM;
    marks.forEach((mark, markIndex) => {
      const distanceMm = getDistance(mark, candidate, sizeMm);
      if (distanceMm <= maxDistanceMm) {
        matches.push({ markIndex, candidate, distanceMm });
      }
    });
  }
  return matches.sort((first, second) => first.distanceMm - second.distanceMm);
};

/**
 * The `candidates` in the sector that have no mark yet. Each mark accounts for
 * one candidate, the nearest, so the neighbour of a marked colony is suggested.
 */
export const listSuggestions = (
  candidates: Candidate[],
  reading: PlateReading,
): Candidate[] => {
  const usedMarkIndices = new Set<number>();
  const unmarked = new Set(candidates);
  for (const { markIndex, candidate } of listMatches(candidates, reading)) {
    if (!usedMarkIndices.has(markIndex) && unmarked.delete(candidate)) {
      usedMarkIndices.add(markIndex);
    }
  }
  return [...unmarked].filter(candidate => isInSector(candidate, reading));
};
