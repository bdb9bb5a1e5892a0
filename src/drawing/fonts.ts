import {
  loadData,
  type SkFont,
  Skia,
  type SkParagraphBuilder,
  type SkTypeface,
  TextAlign,
} from '@shopify/react-native-skia';

import lightFont from '@/assets/fonts/Inter-Light.ttf';
import regularFont from '@/assets/fonts/Inter-Regular.ttf';
import semiBoldFont from '@/assets/fonts/Inter-SemiBold.ttf';
import { lightTheme } from '@/theme/theme';

const MARK_NUMBER_SIZE_DP = 10;

export type TextAlignment = 'left' | 'center' | 'right';

export type DrawingFonts = {
  markNumberFont: SkFont;
  /** Reused, because a native builder enumerates the system fonts when made. */
  paragraphBuilders: Record<TextAlignment, SkParagraphBuilder>;
};

const loadTypeface = async (source: number | string): Promise<SkTypeface> => {
  const typeface = await loadData(source, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error(`Cannot decode the bundled font ${source}`);
  }
  return typeface;
};

const createDrawingFonts = async (): Promise<DrawingFonts> => {
  const [light, regular, semiBold] = await Promise.all([
    loadTypeface(lightFont),
    loadTypeface(regularFont),
    loadTypeface(semiBoldFont),
  ]);
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(light, lightTheme.fonts.light);
  provider.registerFont(regular, lightTheme.fonts.regular);
  provider.registerFont(semiBold, lightTheme.fonts.semiBold);
  const createBuilder = (textAlign: TextAlign): SkParagraphBuilder =>
    Skia.ParagraphBuilder.Make({ textAlign }, provider);

  return {
    markNumberFont: Skia.Font(semiBold, MARK_NUMBER_SIZE_DP),
    paragraphBuilders: {
      left: createBuilder(TextAlign.Left),
      center: createBuilder(TextAlign.Center),
      right: createBuilder(TextAlign.Right),
    },
  };
};

let cachedFonts: DrawingFonts | undefined;

export const loadDrawingFonts = async (): Promise<DrawingFonts> =>
  (cachedFonts ??= await createDrawingFonts());
