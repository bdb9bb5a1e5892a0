import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import type { Point, Size } from '@/domain/plate/geometry';
import type { PlateReading } from '@/domain/plate/plate';
import { overlayColors } from '@/theme/colors';

import {
  filterLegibleNumbers,
  layoutMarks,
  MARK_RADIUS_DP,
  type MarkGlyph,
  NUMBER_OFFSET_DP,
} from './markLayout';
import { getPaint } from './paints';

const LINE_WIDTH_DP = 1.5;
const OUTLINE_WIDTH_DP = 3.5;
const SUGGESTION_SIDE_DP = 13;

const drawRings = (
  canvas: SkCanvas,
  glyphs: MarkGlyph[],
  color: string,
  strokeWidth: number,
): void => {
  const paint = getPaint(color, strokeWidth);
  const radius = MARK_RADIUS_DP - OUTLINE_WIDTH_DP / 2;
  for (const { x, y } of glyphs) {
    canvas.drawCircle(x, y, radius, paint);
  }
};

const drawNumbers = (
  canvas: SkCanvas,
  glyphs: MarkGlyph[],
  font: SkFont,
): void => {
  for (const paint of [
    getPaint(overlayColors.outline, OUTLINE_WIDTH_DP),
    getPaint(overlayColors.number),
  ]) {
    for (const { x, y, number } of glyphs) {
      canvas.drawText(
        String(number),
        x + NUMBER_OFFSET_DP.x,
        y + NUMBER_OFFSET_DP.y,
        paint,
        font,
      );
    }
  }
};

/** Draws numbered rings over a photo that is drawn at `size`. */
export const drawMarks = (
  canvas: SkCanvas,
  reading: PlateReading,
  size: Size,
  font: SkFont,
): void => {
  const glyphs = layoutMarks(reading, size);
  const counted = glyphs.filter(glyph => glyph.number !== null);
  const uncounted = glyphs.filter(glyph => glyph.number === null);
  drawRings(canvas, uncounted, overlayColors.uncountedMark, LINE_WIDTH_DP);
  drawRings(canvas, counted, overlayColors.outline, OUTLINE_WIDTH_DP);
  drawRings(canvas, counted, overlayColors.mark, LINE_WIDTH_DP);
  drawNumbers(canvas, filterLegibleNumbers(counted), font);
};

/** Suggestions are squares, so that colour is not what tells them from marks. */
export const drawSuggestions = (
  canvas: SkCanvas,
  points: Point[],
  size: Size,
): void => {
  const squares = points.map(({ x, y }) => ({
    x: x * size.width - SUGGESTION_SIDE_DP / 2,
    y: y * size.height - SUGGESTION_SIDE_DP / 2,
    width: SUGGESTION_SIDE_DP,
    height: SUGGESTION_SIDE_DP,
  }));
  for (const paint of [
    getPaint(overlayColors.outline, OUTLINE_WIDTH_DP),
    getPaint(overlayColors.suggestion, LINE_WIDTH_DP),
  ]) {
    squares.forEach(square => canvas.drawRect(square, paint));
  }
};
