import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { formatPlateName } from '@/domain/notation';
import { fitSize } from '@/domain/plate/geometry';
import type { Plate } from '@/domain/plate/plate';
import { formatCountMethod, formatPlateCount } from '@/domain/plate/plateText';
import type { PositionedPlate } from '@/domain/sample/plates';
import type { DrawingFonts } from '@/drawing/fonts';
import { drawMarks } from '@/drawing/marks';
import { drawScaledImage, type EncodedImage } from '@/drawing/offscreen';
import { drawSectorOverlay } from '@/drawing/sectorOverlay';
import { joinWithDots } from '@/utils/text';

import { PAGE_WIDTH, renderPage } from './page';
import { type DrawingContext, drawText } from './text';

const PAGE_WIDTH_PX = 1800;
/** Marks are drawn as at this zoom, which leaves room for their numbers. */
const PHOTO_ZOOM = 2;
const MAX_PHOTO_HEIGHT = 2 * PAGE_WIDTH;
const CAPTION_PADDING = 10;
const CAPTION_COLUMN = {
  x: CAPTION_PADDING,
  width: PAGE_WIDTH - 2 * CAPTION_PADDING,
};

/** Returns the y coordinate below the photo. */
const drawMarkedPhoto = (
  { canvas, fonts }: DrawingContext,
  image: SkImage,
  plate: Plate,
): number => {
  const size = fitSize(
    { width: image.width(), height: image.height() },
    { width: PAGE_WIDTH * PHOTO_ZOOM, height: MAX_PHOTO_HEIGHT * PHOTO_ZOOM },
  );
  const bounds = { x: 0, y: 0, ...size };
  canvas.save();
  canvas.scale(1 / PHOTO_ZOOM, 1 / PHOTO_ZOOM);
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  drawScaledImage(canvas, image, bounds);
  if (plate.sector > 1) {
    drawSectorOverlay(canvas, plate, size);
  }
  drawMarks(canvas, plate, size, fonts.markNumberFont);
  canvas.restore();
  return size.height / PHOTO_ZOOM;
};

/** A JPEG of one plate's photo with its marks, sector and count. */
export const renderPlatePage = (
  sampleName: string,
  { plate, ...position }: PositionedPlate<Plate>,
  image: SkImage,
  fonts: DrawingFonts,
): EncodedImage =>
  renderPage(fonts, { widthPx: PAGE_WIDTH_PX, format: 'jpeg' }, context => {
    let y = drawMarkedPhoto(context, image, plate) + CAPTION_PADDING;
    y = drawText(
      context,
      `${formatPlateName(position)}: ${formatPlateCount(plate)}`,
      { ...CAPTION_COLUMN, y },
      { fontSize: 14, weight: 'semiBold' },
    );
    y = drawText(
      context,
      joinWithDots(sampleName, formatCountMethod(plate)),
      { ...CAPTION_COLUMN, y },
      { fontSize: 10, color: 'textSecondary' },
    );
    return y + CAPTION_PADDING;
  });
