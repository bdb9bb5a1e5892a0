import type { ReportContent, ReportField } from '@/domain/export/reportContent';
import type { SampleStatus } from '@/domain/sample/sample';
import type { DrawingFonts } from '@/drawing/fonts';
import type { EncodedImage } from '@/drawing/offscreen';
import { getPaint } from '@/drawing/paints';
import { type ColorRole, lightColors } from '@/theme/colors';

import { drawDilutionTable } from './dilutionTable';
import {
  CONTENT_COLUMN,
  CONTENT_WIDTH,
  createBox,
  drawBox,
  drawDivider,
  MARGIN,
  PAGE_WIDTH,
  renderPage,
} from './page';
import {
  type DrawingContext,
  drawText,
  layoutText,
  type TextFormat,
} from './text';

// Each draw function takes the y coordinate of its top, and returns its bottom.

const CARD_WIDTH_PX = 1080;
const GAP = 14;
const BOX_PADDING = 12;
const BOX_TEXT_WIDTH = CONTENT_WIDTH - 2 * BOX_PADDING;
const LABEL_WIDTH = 104;
const BRAND_WIDTH = 80;

const LABEL: TextFormat = { fontSize: 12, color: 'textSecondary' };
const STATUS_HEADLINE: TextFormat = { fontSize: 26, weight: 'semiBold' };

const RESULT_STYLES: Record<
  SampleStatus,
  { fill: ColorRole; border: ColorRole; headline: TextFormat }
> = {
  reported: {
    fill: 'card',
    border: 'hairline',
    headline: { fontSize: 42, weight: 'light' },
  },
  repeat: {
    fill: 'dangerTint',
    border: 'danger',
    headline: { ...STATUS_HEADLINE, color: 'danger' },
  },
  incomplete: {
    fill: 'warningTint',
    border: 'warning',
    headline: { ...STATUS_HEADLINE, color: 'warning' },
  },
};

const drawHeading = (
  context: DrawingContext,
  { date, name, testName }: ReportContent,
): number => {
  context.canvas.drawRect(
    { x: 0, y: 0, width: PAGE_WIDTH, height: 6 },
    getPaint(lightColors.accent),
  );
  const firstLine = { ...CONTENT_COLUMN, y: 24 };
  drawText(context, 'PLATE COUNT REPORT', firstLine, {
    fontSize: 11,
    weight: 'semiBold',
    color: 'accent',
    letterSpacing: 1.2,
  });
  drawText(context, date, firstLine, { ...LABEL, alignment: 'right' });
  const y = drawText(
    context,
    name,
    { ...CONTENT_COLUMN, y: 52 },
    { fontSize: 20, weight: 'semiBold' },
  );
  return drawText(
    context,
    testName,
    { ...CONTENT_COLUMN, y },
    { ...LABEL, fontSize: 13 },
  );
};

const drawResult = (
  context: DrawingContext,
  content: ReportContent,
  top: number,
): number => {
  const style = RESULT_STYLES[content.status];
  const headline = layoutText(context, content.headline, BOX_TEXT_WIDTH, {
    ...style.headline,
    alignment: 'center',
  });
  const subline = layoutText(context, content.subline, BOX_TEXT_WIDTH, {
    fontSize: 13,
    alignment: 'center',
  });
  const height = headline.height + subline.height + 2 * BOX_PADDING;
  drawBox(context.canvas, createBox(top, height), style.fill, style.border);
  headline.paint(MARGIN + BOX_PADDING, top + BOX_PADDING - 2);
  subline.paint(MARGIN + BOX_PADDING, top + BOX_PADDING + headline.height - 2);
  return top + height;
};

const drawDetail = (
  context: DrawingContext,
  { label, text }: ReportField,
  y: number,
): number => {
  drawText(context, label, { x: MARGIN, y, width: LABEL_WIDTH }, LABEL);
  return drawText(
    context,
    text,
    { x: MARGIN + LABEL_WIDTH, y, width: CONTENT_WIDTH - LABEL_WIDTH },
    { fontSize: 12, alignment: 'right' },
  );
};

const drawWarning = (
  context: DrawingContext,
  message: string,
  top: number,
): number => {
  const block = layoutText(context, `Warning: ${message}`, BOX_TEXT_WIDTH, {
    fontSize: 12,
    color: 'warning',
  });
  const height = block.height + 2 * BOX_PADDING;
  drawBox(context.canvas, createBox(top, height), 'warningTint', 'warning');
  block.paint(MARGIN + BOX_PADDING, top + BOX_PADDING);
  return top + height;
};

const drawRemark = (
  context: DrawingContext,
  { label, text }: ReportField,
  top: number,
): number => {
  const y = drawText(context, label, { ...CONTENT_COLUMN, y: top }, LABEL) + 2;
  return drawText(context, text, { ...CONTENT_COLUMN, y }, { fontSize: 12 });
};

const drawFooter = (
  context: DrawingContext,
  reminder: string,
  top: number,
): number => {
  drawDivider(context.canvas, top);
  const y = top + GAP;
  drawText(
    context,
    'Tenfold',
    { ...CONTENT_COLUMN, y: y + 6 },
    { fontSize: 14, weight: 'semiBold', color: 'accent', alignment: 'right' },
  );
  const width = CONTENT_WIDTH - BRAND_WIDTH;
  return drawText(context, reminder, { x: MARGIN, y, width }, LABEL);
};

const drawCard = (context: DrawingContext, content: ReportContent): number => {
  let y = drawHeading(context, content);
  y = drawResult(context, content, y + GAP);
  y = drawDilutionTable(context, content.rows, y + GAP) + GAP / 2;
  for (const detail of content.details) {
    y = drawDetail(context, detail, y + GAP / 2);
  }
  for (const warning of content.warnings) {
    y = drawWarning(context, warning, y + GAP);
  }
  for (const remark of content.remarks) {
    y = drawRemark(context, remark, y + GAP);
  }
  return drawFooter(context, content.reminder, y + GAP) + MARGIN;
};

/** The PNG that the screen shows and the share sheet receives. */
export const renderReportCard = (
  content: ReportContent,
  fonts: DrawingFonts,
): EncodedImage =>
  renderPage(fonts, { widthPx: CARD_WIDTH_PX, format: 'png' }, context =>
    drawCard(context, content),
  );
