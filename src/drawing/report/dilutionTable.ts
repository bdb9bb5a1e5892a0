import { ClipOp, PointMode, type SkCanvas } from '@shopify/react-native-skia';

import type { ReportRow } from '@/domain/export/reportContent';
import { formatPowerOfTen } from '@/domain/notation';
import { getScaledCount, type PlateCount } from '@/domain/plate/plate';
import { formatCellCount, formatSectorNote } from '@/domain/plate/plateText';
import { getPaint } from '@/drawing/paints';
import { lightColors } from '@/theme/colors';

import {
  CONTENT_COLUMN,
  CONTENT_WIDTH,
  createBox,
  drawDivider,
  MARGIN,
} from './page';
import { type DrawingContext, layoutText, type TextBlock } from './text';

const ROW_HEIGHT = 36;
const BRACKET = { x: MARGIN + 9, width: 6, inset: 9 };
const DILUTION_COLUMN = { x: MARGIN + 23, width: 46 };
const COUNT_COLUMNS = { x: MARGIN + 69, width: 165 };
const DECISION_COLUMN = { x: MARGIN + 234, width: CONTENT_WIDTH - 244 };

/** Stacks `blocks` in the vertical centre of the row at `top`. */
const paintCell = (blocks: TextBlock[], x: number, top: number): void => {
  const height = blocks.reduce((total, block) => total + block.height, 0);
  let y = top + (ROW_HEIGHT - height) / 2;
  for (const block of blocks) {
    block.paint(x, y);
    y += block.height;
  }
};

const layoutCount = (
  context: DrawingContext,
  plate: PlateCount,
  isRowKept: boolean,
  width: number,
): TextBlock[] => {
  const isKept = isRowKept && getScaledCount(plate) !== null;
  return [
    layoutText(context, formatCellCount(plate), width, {
      fontSize: 13,
      alignment: 'center',
      weight: isKept ? 'semiBold' : 'regular',
      color: isKept ? 'text' : 'textSecondary',
    }),
    layoutText(context, formatSectorNote(plate), width, {
      fontSize: 9.5,
      alignment: 'center',
      color: 'textSecondary',
    }),
  ];
};

const drawRow = (context: DrawingContext, row: ReportRow, y: number): void => {
  if (row.isKept) {
    context.canvas.drawRect(
      { ...CONTENT_COLUMN, y, height: ROW_HEIGHT },
      getPaint(lightColors.accentTint),
    );
  }
  drawDivider(context.canvas, y);

  const color = row.isKept ? 'accent' : 'textSecondary';
  const dilution = layoutText(
    context,
    formatPowerOfTen(row.exponent),
    DILUTION_COLUMN.width,
    { fontSize: 13, weight: 'semiBold', color },
  );
  paintCell([dilution], DILUTION_COLUMN.x, y);

  const countWidth = COUNT_COLUMNS.width / row.plates.length;
  row.plates.forEach((plate, index) => {
    const count = layoutCount(context, plate, row.isKept, countWidth);
    paintCell(count, COUNT_COLUMNS.x + index * countWidth, y);
  });

  const decision = layoutText(context, row.decision, DECISION_COLUMN.width, {
    fontSize: 11.5,
    alignment: 'right',
    color,
  });
  paintCell([decision], DECISION_COLUMN.x, y);
};

const drawBracket = (canvas: SkCanvas, rows: ReportRow[], y: number): void => {
  const keptFlags = rows.map(row => row.isKept);
  if (!keptFlags.includes(true)) {
    return;
  }
  const top = y + keptFlags.indexOf(true) * ROW_HEIGHT + BRACKET.inset;
  const bottom =
    y + (keptFlags.lastIndexOf(true) + 1) * ROW_HEIGHT - BRACKET.inset;
  canvas.drawPoints(
    PointMode.Polygon,
    [
      { x: BRACKET.x + BRACKET.width, y: top },
      { x: BRACKET.x, y: top },
      { x: BRACKET.x, y: bottom },
      { x: BRACKET.x + BRACKET.width, y: bottom },
    ],
    getPaint(lightColors.accent, 2.5),
  );
};

/** Returns the y coordinate below the table. */
export const drawDilutionTable = (
  context: DrawingContext,
  rows: ReportRow[],
  top: number,
): number => {
  const { canvas } = context;
  const height = rows.length * ROW_HEIGHT;
  const box = createBox(top, height);
  canvas.save();
  canvas.clipRRect(box, ClipOp.Intersect, true);
  rows.forEach((row, index) => drawRow(context, row, top + index * ROW_HEIGHT));
  canvas.restore();
  canvas.drawRRect(box, getPaint(lightColors.hairline, 1));
  drawBracket(canvas, rows, top);
  return top + height;
};
