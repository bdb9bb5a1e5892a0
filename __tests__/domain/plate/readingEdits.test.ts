import {
  addMark,
  addSuggestedMarks,
  adjustDish,
  attachPhoto,
  changeRegion,
  convertToTypedCount,
  restoreMarks,
} from '@/domain/plate/readingEdits';

import {
  buildMarkedReading,
  buildPhoto,
  buildReading,
} from '../../../test/builders/sample';

const TOP_RIGHT = { x: 0.7, y: 0.3 };
const BOTTOM_LEFT = { x: 0.3, y: 0.7 };
const QUARTER_READING = buildMarkedReading(
  [...Array(10).fill(TOP_RIGHT), ...Array(30).fill(BOTTOM_LEFT)],
  { sector: 4 },
);

it('counts only the marks in the sector', () => {
  expect(QUARTER_READING.rawCount).toBe(10);
});

it('counts every mark again on the whole plate', () => {
  expect(changeRegion(QUARTER_READING, { sector: 1 }).rawCount).toBe(40);
});

it('recounts when the sector rotates', () => {
  expect(
    changeRegion(QUARTER_READING, { sectorRotationDegrees: 180 }).rawCount,
  ).toBe(30);
});

it('recounts when the outline moves', () => {
  expect(adjustDish(QUARTER_READING, () => ({ x: 0.2, y: 0.8 })).rawCount).toBe(
    30,
  );
});

it('stores a mark with four decimals', () => {
  expect(addMark(buildMarkedReading([]), { x: 1 / 3, y: 2 / 3 }).marks).toEqual(
    [{ x: 0.3333, y: 0.6667 }],
  );
});

it('makes a plate uncounted when its marked photo is replaced', () => {
  expect(attachPhoto(QUARTER_READING, buildPhoto())).toMatchObject({
    rawCount: null,
    marks: [],
  });
});

it('restores a typed count together with its sector', () => {
  expect(restoreMarks(QUARTER_READING, buildReading(168))).toMatchObject({
    rawCount: 168,
    sector: 1,
  });
});

it('does not record a new count by hand as assisted', () => {
  const typed = convertToTypedCount(
    addSuggestedMarks(buildMarkedReading([]), [TOP_RIGHT]),
  );

  expect(addMark(typed, BOTTOM_LEFT).assistance).toBeNull();
});
