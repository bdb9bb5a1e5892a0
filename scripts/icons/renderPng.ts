import assert from 'node:assert';

import type { Canvas, CanvasKit } from 'canvaskit-wasm';

import { FILL_PATH, STROKE_PATH, STROKE_WIDTH, VIEWPORT_SIZE } from './logo';

export type PngOptions = {
  sizePx: number;
  /** Side of the centered square of the logo's viewport that fills the image. */
  cropSize: number;
  color: string;
  /** When set, the PNG has no alpha channel, as the App Store requires. */
  backgroundColor?: string;
};

const BYTES_PER_PIXEL = 4;

const drawLogo = (
  canvasKit: CanvasKit,
  canvas: Canvas,
  color: string,
): void => {
  const fillPath = canvasKit.Path.MakeFromSVGString(FILL_PATH);
  const strokePath = canvasKit.Path.MakeFromSVGString(STROKE_PATH);
  assert(fillPath, 'FILL_PATH is not valid SVG path data');
  assert(strokePath, 'STROKE_PATH is not valid SVG path data');

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  canvas.drawPath(fillPath, paint);

  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeWidth(STROKE_WIDTH);
  canvas.drawPath(strokePath, paint);
};

export const renderPng = (
  canvasKit: CanvasKit,
  { sizePx, cropSize, color, backgroundColor }: PngOptions,
): Uint8Array => {
  const bytesPerRow = sizePx * BYTES_PER_PIXEL;
  const surface = canvasKit.MakeRasterDirectSurface(
    {
      width: sizePx,
      height: sizePx,
      colorType: canvasKit.ColorType.RGBA_8888,
      colorSpace: canvasKit.ColorSpace.SRGB,
      alphaType: backgroundColor
        ? canvasKit.AlphaType.Opaque
        : canvasKit.AlphaType.Premul,
    },
    canvasKit.Malloc(Uint8Array, sizePx * bytesPerRow),
    bytesPerRow,
  );
  assert(surface, `Cannot create a surface with sizePx=${sizePx}`);

  const canvas = surface.getCanvas();
  const cropOffset = (VIEWPORT_SIZE - cropSize) / 2;
  canvas.clear(canvasKit.parseColorString(backgroundColor ?? '#00000000'));
  canvas.scale(sizePx / cropSize, sizePx / cropSize);
  canvas.translate(-cropOffset, -cropOffset);
  drawLogo(canvasKit, canvas, color);

  const png = surface.makeImageSnapshot().encodeToBytes();
  assert(png, `Cannot encode a PNG with sizePx=${sizePx}`);
  return png;
};
