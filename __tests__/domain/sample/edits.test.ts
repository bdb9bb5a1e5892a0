import { STANDARD_LIMITS } from '@/domain/limits';
import { applyReading, applyReview, applySetup } from '@/domain/sample/edits';
import { getSampleSetup } from '@/domain/sample/setup';

import {
  ATTRIBUTION,
  buildReading,
  buildSample,
  getFirstPlate,
} from '../../../test/builders/sample';

const LATER = { time: '2027-01-09T08:00:00.000Z', initials: 'JT' };
const SAMPLE = applyReview(buildSample(), ATTRIBUTION);

const changeCount = value =>
  applyReading(SAMPLE, getFirstPlate(SAMPLE).id, buildReading(value), LATER);

const changeSetup = changes =>
  applySetup(SAMPLE, { ...getSampleSetup(SAMPLE), ...changes }, LATER);

describe.each([
  ['10⁻² · Plate 1', '168', '68', changeCount(68)],
  ['10⁻² · Plate 1', '168', 'TNTC', changeCount('tntc')],
  [
    '10⁻² · Plate 1',
    '168',
    '42 × 4 = 168',
    changeCount({ rawCount: 42, sector: 4 }),
  ],
  ['Name', 'Raw milk', 'Cream', changeSetup({ name: 'Cream' })],
  ['Result per', 'mL', 'g', changeSetup({ unit: 'g' })],
  ['Volume per plate', '1 mL', '0.1 mL', changeSetup({ volumeMl: 0.1 })],
  ['First dilution', '10⁻²', '10⁻¹', changeSetup({ firstExponent: -1 })],
  [
    'Limits',
    '10–300, confidence 8–334',
    '15–300, confidence 8–334',
    changeSetup({ limits: { ...STANDARD_LIMITS, lower: 15 } }),
  ],
])('changing %s from %s to %s', (subject, previousValue, newValue, changed) => {
  it('appends one history entry', () => {
    expect(changed.history).toEqual([
      ...SAMPLE.history,
      { ...LATER, subject, previousValue, newValue },
    ]);
  });

  it('clears the review', () => {
    expect(changed.review).toBeNull();
  });
});

it('changes only updatedAt when the same count is saved again', () => {
  expect(changeCount(168)).toEqual({ ...SAMPLE, updatedAt: LATER.time });
});

it('keeps the review when the note changes', () => {
  expect(changeSetup({ note: 'Reread' }).review).toEqual(ATTRIBUTION);
});

it('stores the time and initials with a changed count', () => {
  expect(getFirstPlate(changeCount(68))).toMatchObject({
    countedAt: LATER.time,
    countedBy: 'JT',
  });
});

it('keeps every count when the series grows', () => {
  const { dilutions } = changeSetup({ dilutionCount: 3, platesPerDilution: 3 });

  expect(
    dilutions.map(({ plates }) => plates.map(plate => plate.rawCount)),
  ).toEqual([
    [168, 215, null],
    [14, 25, null],
    [null, null, null],
  ]);
});

it('records the counts of removed plates', () => {
  expect(changeSetup({ dilutionCount: 1 }).history.slice(-2)).toMatchObject([
    { previousValue: '14', newValue: 'Removed' },
    { previousValue: '25', newValue: 'Removed' },
  ]);
});

it('keeps a cleared review in the history, before the change', () => {
  expect(changeCount(68).history.slice(-2)).toMatchObject([
    { newValue: 'Checked', initials: 'MK' },
    { newValue: '68', initials: 'JT' },
  ]);
});

it('records a new photo on a counted plate', () => {
  const { history } = changeCount({ rawCount: 168, photoPath: 'photos/a.jpg' });

  expect(history.at(-1)).toMatchObject({
    previousValue: 'No photo',
    newValue: 'New photo',
  });
});
