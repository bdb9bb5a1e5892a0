import type { Size } from '@/domain/plate/geometry';
import type { PlateReading } from '@/domain/plate/plate';
import { isInSector } from '@/domain/plate/sector';

export const MARK_RADIUS_DP = 9;

/** The start of a number's baseline, relative to the centre of its ring. */
export const NUMBER_OFFSET_DP = { x: 8, y: -8 };

/** A number is hidden when another ring is this close to the number's centre. */
const NUMBER_CLEARANCE_DP = 15;
const NUMBER_CENTER_DP = { x: 15, y: -12 };
/** Two numbers overlap when their rings are closer than this on both axes. */
const NUMBER_SIZE_DP = { width: 20, height: 10 };
const GRID_CELL_DP = 32;
const GRID_ROW_STRIDE = 4096;

/** A mark in dp. `number` is null outside the sector. */
export type MarkGlyph = { x: number; y: number; number: number | null };

export const layoutMarks = (reading: PlateReading, size: Size): MarkGlyph[] => {
  let count = 0;
  return reading.marks.map(mark => ({
    x: mark.x * size.width,
    y: mark.y * size.height,
    number: isInSector(mark, reading) ? ++count : null,
  }));
};

const getCellKey = ({ x, y }: MarkGlyph): number =>
  Math.floor(y / GRID_CELL_DP) * GRID_ROW_STRIDE + Math.floor(x / GRID_CELL_DP);

const NEIGHBOR_KEY_OFFSETS = [0, -1, 1].flatMap(row =>
  [0, 1, -1].map(column => row * GRID_ROW_STRIDE + column),
);

const isNumberCovered = (glyph: MarkGlyph, other: MarkGlyph): boolean => {
  const x = other.x - glyph.x;
  const y = other.y - glyph.y;
  return (
    (Math.abs(x) < NUMBER_SIZE_DP.width &&
      Math.abs(y) < NUMBER_SIZE_DP.height) ||
    Math.hypot(x - NUMBER_CENTER_DP.x, y - NUMBER_CENTER_DP.y) <
      NUMBER_CLEARANCE_DP
  );
};

/** Keeps the `glyphs` whose number collides with no other ring or number. */
export const filterLegibleNumbers = (glyphs: MarkGlyph[]): MarkGlyph[] => {
  const cells = new Map<number, MarkGlyph[]>();
  for (const glyph of glyphs) {
    const key = getCellKey(glyph);
    const cell = cells.get(key) ?? [];
    cell.push(glyph);
    cells.set(key, cell);
  }
  const hasCollision = (glyph: MarkGlyph): boolean =>
    NEIGHBOR_KEY_OFFSETS.some(offset =>
      cells
        .get(getCellKey(glyph) + offset)
        ?.some(other => other !== glyph && isNumberCovered(glyph, other)),
    );
  return glyphs.filter(glyph => !hasCollision(glyph));
};
