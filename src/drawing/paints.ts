import {
  PaintStyle,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

/** Callers pass theme colours and constant widths, so this stays small. */
const paints = new Map<string, SkPaint>();

const createPaint = (color: string, strokeWidth?: number): SkPaint => {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
};

/** A shared paint that fills, or strokes when `strokeWidth` is given. */
export const getPaint = (color: string, strokeWidth?: number): SkPaint => {
  const key = `${color} ${strokeWidth}`;
  const paint = paints.get(key) ?? createPaint(color, strokeWidth);
  paints.set(key, paint);
  return paint;
};
