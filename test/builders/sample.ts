import { STANDARD_LIMITS } from '@/domain/limits';
import { EMPTY_READING } from '@/domain/plate/plate';
import { attachPhoto, changeRegion } from '@/domain/plate/readingEdits';
import { applyReading, createSample } from '@/domain/sample/edits';
import { listPlates } from '@/domain/sample/plates';
import { createDefaultSetup } from '@/domain/sample/setup';

import { buildPlateCount } from './series';

export const ATTRIBUTION = { time: '2027-01-08T10:00:00.000Z', initials: 'MK' };

/** At 10⁻² and 10⁻³, these give 1.9 × 10⁴. */
export const WEIGHTED_COUNTS = [
  [168, 215],
  [14, 25],
];

export const buildSetup = (fields = {}) => ({
  ...createDefaultSetup(STANDARD_LIMITS),
  name: 'Raw milk',
  ...fields,
});

/** `value` is as for `buildPlateCount`. */
export const buildReading = value => ({
  ...EMPTY_READING,
  ...buildPlateCount(value),
});

export const buildPhoto = (fields = {}) => ({
  photoPath: 'photos/sample.photo.jpg',
  photoSize: { width: 400, height: 400 },
  dish: { x: 0.5, y: 0.5, radius: 0.45 },
  ...fields,
});

export const buildMarkedReading = (marks, fields = {}) =>
  changeRegion({ ...attachPhoto(EMPTY_READING, buildPhoto()), marks }, fields);

export const getFirstPlate = sample => sample.dilutions[0].plates[0];

/** `counts` has one array per dilution. The series starts at 10⁻² by default. */
export const buildSample = (
  counts = WEIGHTED_COUNTS,
  { createdAt = ATTRIBUTION.time, ...fields } = {},
) => {
  const setup = buildSetup({
    firstExponent: -2,
    dilutionCount: counts.length,
    platesPerDilution: counts[0].length,
    ...fields,
  });
  let sample = createSample(setup, createdAt);
  for (const [index, { plate }] of listPlates(sample).entries()) {
    sample = applyReading(
      sample,
      plate.id,
      buildReading(counts.flat()[index]),
      ATTRIBUTION,
    );
  }
  return sample;
};
