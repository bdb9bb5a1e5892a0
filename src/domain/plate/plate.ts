import type { DishOutline, Point, Size } from './geometry';

export const SECTORS = [1, 2, 4, 8] as const;
export const MAX_RAW_COUNT = 9999;
/** Keeps the largest stored sample under half of Android's 2 MB row limit. */
export const MAX_MARK_COUNT = 1500;
/** Within the texture limit of every phone, at about 25 pixels per mm of agar. */
export const MAX_PHOTO_SIDE_PX = 3000;

/** The reciprocal of the counted fraction of the plate: 4 is a quarter. */
export type Sector = (typeof SECTORS)[number];

export type PlateFlag = 'tntc' | 'spreader';

/** Coordinates have four decimals. A mark's index determines its number. */
export type ColonyMark = Point;

/** The fields that the counting rule reads. A flag overrides `rawCount`. */
export type PlateCount = {
  rawCount: number | null;
  sector: Sector;
  tntc: boolean;
  spreader: boolean;
};

/** How many marks the detector suggested, and the analyst's corrections. */
export type Assistance = {
  suggestedCount: number;
  addedCount: number;
  removedCount: number;
};

/** The fields of a plate that the analyst edits. */
export type PlateReading = PlateCount & {
  /** `marked`: `rawCount` counts the marks in the sector. `typed`: no marks. */
  countMethod: 'typed' | 'marked';
  /** Relative to the document directory. */
  photoPath: string | null;
  /** Pixel size of the upright photo. */
  photoSize: Size | null;
  dish: DishOutline | null;
  /** Angle of the sector's first edge, clockwise from 12 o'clock. */
  sectorRotationDegrees: number;
  marks: ColonyMark[];
  assistance: Assistance | null;
};

export type Plate = PlateReading & {
  id: string;
  countedAt: string | null;
  /** The analyst's initials; empty when none are set. */
  countedBy: string;
};

/** An unsaved reading. It never enters the result. */
export type PlateDraft = {
  sampleId: string;
  plateId: string;
  reading: PlateReading;
};

export const EMPTY_READING: PlateReading = {
  rawCount: null,
  sector: 1,
  tntc: false,
  spreader: false,
  countMethod: 'typed',
  photoPath: null,
  photoSize: null,
  dish: null,
  sectorRotationDegrees: 0,
  marks: [],
  assistance: null,
};

export const getPlateReading = (plate: Plate): PlateReading => {
  const { id, countedAt, countedBy, ...reading } = plate;
  return reading;
};

export const getPlateFlag = (plate: PlateCount): PlateFlag | null => {
  if (plate.spreader) {
    return 'spreader';
  }
  return plate.tntc ? 'tntc' : null;
};

/** Sets one flag or none. `rawCount` is kept, so clearing a flag restores it. */
export const setPlateFlag = <T extends PlateCount>(
  plate: T,
  flag: PlateFlag | null,
): T => ({ ...plate, tntc: flag === 'tntc', spreader: flag === 'spreader' });

/** True when the plate is counted or flagged. */
export const isPlateComplete = (plate: PlateCount): boolean =>
  plate.rawCount !== null || getPlateFlag(plate) !== null;

/** `rawCount` × `sector`; null for a flagged or uncounted plate. */
export const getScaledCount = (plate: PlateCount): number | null =>
  plate.rawCount === null || getPlateFlag(plate) !== null
    ? null
    : plate.rawCount * plate.sector;
