import { clampValue } from '@/utils/math';

import {
  type DishOutline,
  normalizePoint,
  type Point,
  type Size,
} from './geometry';
import { type Assistance, type PlateReading, setPlateFlag } from './plate';
import { listCountedMarks } from './sector';

export type PlatePhoto = {
  photoPath: string;
  photoSize: Size;
  dish: DishOutline;
};

/** The fields that determine which marks count. */
export type CountedRegion = Pick<
  PlateReading,
  'sector' | 'dish' | 'sectorRotationDegrees'
>;

/** No marks means uncounted: a zero needs the analyst's confirmation. */
const recountMarks = (reading: PlateReading): PlateReading =>
  reading.countMethod === 'marked'
    ? { ...reading, rawCount: listCountedMarks(reading).length || null }
    : reading;

/** Does nothing to a count that is not assisted. */
const incrementAssistance = (
  { assistance, ...reading }: PlateReading,
  field: keyof Assistance,
  amount = 1,
): PlateReading => ({
  ...reading,
  assistance: assistance && {
    ...assistance,
    [field]: assistance[field] + amount,
  },
});

/** Starts a count by marks, in place of any earlier count. */
export const clearMarks = (reading: PlateReading): PlateReading => ({
  ...reading,
  countMethod: 'marked',
  marks: [],
  rawCount: null,
  assistance: null,
});

/** Drops the marks and keeps their number as a typed count. */
export const convertToTypedCount = (reading: PlateReading): PlateReading =>
  reading.countMethod === 'typed'
    ? reading
    : { ...reading, countMethod: 'typed', marks: [] };

export const setTypedCount = (
  reading: PlateReading,
  rawCount: number | null,
): PlateReading => ({
  ...convertToTypedCount(reading),
  rawCount,
  assistance: null,
});

/** A keypad entry: it also resets the sector and clears any flag. */
export const setWholePlateCount = (
  reading: PlateReading,
  count: number | null,
): PlateReading =>
  setPlateFlag({ ...setTypedCount(reading, count), sector: 1 }, null);

export const hasTypedCount = (reading: PlateReading): boolean =>
  reading.countMethod === 'typed' && reading.rawCount !== null;

/** True for any mark, and for a zero that was confirmed on the photo. */
export const hasMarkedCount = (reading: PlateReading): boolean =>
  reading.countMethod === 'marked' &&
  (reading.marks.length > 0 || reading.rawCount === 0);

/** The first mark on a typed count starts a new count. */
const appendMarks = (reading: PlateReading, points: Point[]): PlateReading =>
  recountMarks({
    ...(reading.countMethod === 'typed' ? clearMarks(reading) : reading),
    marks: reading.marks.concat(points.map(normalizePoint)),
  });

export const addMark = (reading: PlateReading, point: Point): PlateReading =>
  incrementAssistance(appendMarks(reading, [point]), 'addedCount');

/** Marks that the analyst made earlier are recorded as added. */
export const addSuggestedMarks = (
  reading: PlateReading,
  points: Point[],
): PlateReading => {
  const marked = appendMarks(reading, points);
  const assistance = marked.assistance ?? {
    suggestedCount: 0,
    addedCount: reading.marks.length,
    removedCount: 0,
  };
  return incrementAssistance(
    { ...marked, assistance },
    'suggestedCount',
    points.length,
  );
};

export const removeMark = (
  reading: PlateReading,
  markIndex: number,
): PlateReading =>
  recountMarks({
    ...incrementAssistance(reading, 'removedCount'),
    marks: reading.marks.filter((_, index) => index !== markIndex),
  });

/** Undoes a mark edit. A typed count is valid only for its own sector. */
export const restoreMarks = (
  reading: PlateReading,
  { countMethod, marks, assistance, rawCount, sector }: PlateReading,
): PlateReading =>
  countMethod === 'typed'
    ? { ...reading, countMethod, marks, assistance, rawCount, sector }
    : recountMarks({ ...reading, countMethod, marks, assistance });

export const changeRegion = (
  reading: PlateReading,
  changes: Partial<CountedRegion>,
): PlateReading => recountMarks({ ...reading, ...changes });

/** A typed count stays, with the photo as evidence. Earlier marks do not. */
export const attachPhoto = (
  reading: PlateReading,
  photo: PlatePhoto,
): PlateReading => ({
  ...(hasTypedCount(reading) ? reading : clearMarks(reading)),
  ...photo,
  sectorRotationDegrees: 0,
});

/** The count stays, as a typed count. */
export const detachPhoto = (reading: PlateReading): PlateReading => ({
  ...convertToTypedCount(reading),
  photoPath: null,
  photoSize: null,
  dish: null,
  sectorRotationDegrees: 0,
});

export const DISH_RADIUS_RANGE = { min: 0.05, max: 0.8, step: 0.0025 };

/** Changes the outline, keeping its centre on the photo and its radius in range. */
export const adjustDish = (
  reading: PlateReading,
  adjust: (dish: DishOutline) => Partial<DishOutline>,
): PlateReading => {
  if (!reading.dish) {
    return reading;
  }
  const dish = { ...reading.dish, ...adjust(reading.dish) };
  const radius = clampValue(
    dish.radius,
    DISH_RADIUS_RANGE.min,
    DISH_RADIUS_RANGE.max,
  );
  return changeRegion(reading, { dish: { ...normalizePoint(dish), radius } });
};
