import { type SkCanvas, Skia, type SkRRect } from '@shopify/react-native-skia';

import type { DrawingFonts } from '@/drawing/fonts';
import {
  type EncodedImage,
  recordPicture,
  renderImage,
} from '@/drawing/offscreen';
import { getPaint } from '@/drawing/paints';
import { type ColorRole, lightColors } from '@/theme/colors';

import type { DrawingContext } from './text';

// Report images are laid out in dp, and are always light.
export const PAGE_WIDTH = 360;
export const MARGIN = 20;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_COLUMN = { x: MARGIN, width: CONTENT_WIDTH };

export const createBox = (top: number, height: number): SkRRect =>
  Skia.RRectXY(Skia.XYWHRect(MARGIN, top, CONTENT_WIDTH, height), 10, 10);

export const drawBox = (
  canvas: SkCanvas,
  box: SkRRect,
  fill: ColorRole,
  border: ColorRole,
): void => {
  canvas.drawRRect(box, getPaint(lightColors[fill]));
  canvas.drawRRect(box, getPaint(lightColors[border], 1));
};

export const drawDivider = (canvas: SkCanvas, y: number): void =>
  canvas.drawLine(
    MARGIN,
    y,
    PAGE_WIDTH - MARGIN,
    y,
    getPaint(lightColors.hairline, 1),
  );

/** Renders an opaque page, as high as the y coordinate that `draw` returns. */
export const renderPage = (
  fonts: DrawingFonts,
  { widthPx, format }: { widthPx: number; format: 'jpeg' | 'png' },
  draw: (context: DrawingContext) => number,
): EncodedImage => {
  const scale = widthPx / PAGE_WIDTH;
  let pageHeight = 0;
  const picture = recordPicture(canvas => {
    pageHeight = draw({ canvas, fonts });
  });
  try {
    const size = { width: widthPx, height: pageHeight * scale };
    return renderImage(size, format, canvas => {
      canvas.clear(Skia.Color(lightColors.page));
      canvas.scale(scale, scale);
      canvas.drawPicture(picture);
    });
  } finally {
    picture.dispose();
  }
};
