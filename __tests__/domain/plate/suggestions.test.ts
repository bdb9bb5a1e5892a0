import { listSuggestions } from '@/domain/plate/suggestions';

import { buildMarkedReading } from '../../../test/builders/sample';

// The photo is 100 mm wide, so 0.01 is 1 mm.
const COLONY = { x: 0.6, y: 0.4, score: 1, diameterMm: 1 };
const NEIGHBOR = { ...COLONY, x: 0.61 };

it('does not suggest a colony whose mark is slightly off', () => {
  expect(
    listSuggestions([COLONY], buildMarkedReading([{ x: 0.585, y: 0.4 }])),
  ).toEqual([]);
});

it('suggests the touching neighbour of a marked colony', () => {
  expect(
    listSuggestions([NEIGHBOR, COLONY], buildMarkedReading([COLONY])),
  ).toEqual([NEIGHBOR]);
});

it('suggests only within the sector', () => {
  const outside = { ...COLONY, y: 0.7 };

  expect(
    listSuggestions([COLONY, outside], buildMarkedReading([], { sector: 4 })),
  ).toEqual([COLONY]);
});
