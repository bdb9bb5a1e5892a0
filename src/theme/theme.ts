import type { TextStyle } from 'react-native';

import { clampValue } from '@/utils/math';

import { type Colors, darkColors, lightColors } from './colors';

/** Each name is both the font's file name (Android) and PostScript name (iOS). */
const fonts = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const textStyles = {
  result: { fontFamily: fonts.light, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  emphasis: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 20 } as const;

/** Lengths are in dp. */
const tokens = {
  fonts,
  textStyles,
  spacing,
  radius: { control: 8, cell: 12, card: 16, pill: 999 },
  size: { touchTarget: 48 },
  /** The page padding, and a readable width on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  opacity: { pressed: 0.6, disabled: 0.45 },
  motionDurationMs: 200,
} as const;

export type TextVariant = keyof typeof textStyles;

export type Theme = typeof tokens & { isDark: boolean; colors: Colors };

export const lightTheme: Theme = {
  ...tokens,
  isDark: false,
  colors: lightColors,
};

export const darkTheme: Theme = { ...tokens, isDark: true, colors: darkColors };

/** Body text doubles at most; text that is already large grows less. */
export const getMaxFontScale = (fontSize: number): number =>
  clampValue(32 / fontSize, 1.25, 2);
