import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { DrawingFonts, TextAlignment } from '@/drawing/fonts';
import type { ColorRole } from '@/theme/colors';
import { lightTheme } from '@/theme/theme';

const LINE_HEIGHT_RATIO = 1.3;

export type DrawingContext = { canvas: SkCanvas; fonts: DrawingFonts };

export type TextFormat = {
  fontSize: number;
  weight?: 'light' | 'regular' | 'semiBold';
  color?: ColorRole;
  alignment?: TextAlignment;
  letterSpacing?: number;
};

/** Wrapped text. `paint` releases it, so call that exactly once. */
export type TextBlock = {
  height: number;
  paint: (x: number, y: number) => void;
};

/** Uses a Paragraph, which falls back to the phone's fonts for other scripts. */
export const layoutText = (
  { canvas, fonts }: DrawingContext,
  text: string,
  width: number,
  format: TextFormat,
): TextBlock => {
  const builder = fonts.paragraphBuilders[format.alignment ?? 'left'];
  builder.reset();
  builder.pushStyle({
    color: Skia.Color(lightTheme.colors[format.color ?? 'text']),
    fontFamilies: [lightTheme.fonts[format.weight ?? 'regular']],
    fontSize: format.fontSize,
    heightMultiplier: LINE_HEIGHT_RATIO,
    letterSpacing: format.letterSpacing ?? 0,
  });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(width);
  return {
    height: text ? paragraph.getHeight() : 0,
    paint: (x, y) => {
      paragraph.paint(canvas, x, y);
      paragraph.dispose();
    },
  };
};

/** Returns the y coordinate below the text. */
export const drawText = (
  context: DrawingContext,
  text: string,
  { x, y, width }: { x: number; y: number; width: number },
  format: TextFormat,
): number => {
  const block = layoutText(context, text, width, format);
  block.paint(x, y);
  return y + block.height;
};
