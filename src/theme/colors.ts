const palette = {
  white: '#ffffff',
  grey50: '#f5f5f7',
  grey100: '#e1e1e6',
  grey300: '#b4b4be',
  grey400: '#9696a1',
  grey450: '#858591',
  grey500: '#757581',
  grey550: '#6b6b77',
  grey600: '#52525e',
  grey700: '#3a3a44',
  grey800: '#26262e',
  grey900: '#1c1c21',
  grey950: '#0b0b0f',
  black: '#000000',
  teal100: '#dcecea',
  teal300: '#5fd4c4',
  teal700: '#0a6b63',
  teal900: '#1f3637',
  amber100: '#f6ead0',
  amber300: '#e0ad4d',
  amber700: '#7d5300',
  amber900: '#382f20',
  red100: '#f7e2de',
  red300: '#ee8a79',
  red700: '#a83a2a',
  red900: '#3b2625',
};

export const lightColors = {
  page: palette.white,
  card: palette.grey50,
  inset: palette.white,
  hairline: palette.grey100,
  fieldBorder: palette.grey450,
  text: palette.grey900,
  textSecondary: palette.grey600,
  /** Below 4.5:1 on `accentTint`; use `accent` or `textSecondary` there. */
  textTertiary: palette.grey550,
  /** Text on an `accent` or `danger` fill. */
  textOnFill: palette.white,
  accent: palette.teal700,
  accentTint: palette.teal100,
  warning: palette.amber700,
  warningTint: palette.amber100,
  danger: palette.red700,
  dangerTint: palette.red100,
  switchThumb: palette.white,
  photoBackground: palette.black,
  scrim: 'rgba(11, 11, 15, 0.5)',
  shadow: 'rgba(11, 11, 15, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  page: palette.grey950,
  card: palette.grey900,
  inset: palette.grey800,
  hairline: palette.grey700,
  fieldBorder: palette.grey500,
  text: palette.grey50,
  textSecondary: palette.grey300,
  textTertiary: palette.grey400,
  textOnFill: palette.grey950,
  accent: palette.teal300,
  accentTint: palette.teal900,
  warning: palette.amber300,
  warningTint: palette.amber900,
  danger: palette.red300,
  dangerTint: palette.red900,
  switchThumb: palette.white,
  photoBackground: palette.black,
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The meaning of a chip or a notice. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONE_ROLES: Record<
  Tone,
  { foreground: ColorRole; background: ColorRole }
> = {
  neutral: { foreground: 'textSecondary', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

/** Drawn over a photo, so the same in both themes. */
export const overlayColors = {
  mark: palette.teal300,
  uncountedMark: 'rgba(255, 255, 255, 0.45)',
  suggestion: '#ff9df0',
  number: palette.white,
  outline: 'rgba(0, 0, 0, 0.8)',
  dimming: 'rgba(0, 0, 0, 0.6)',
  removalTrace: palette.red300,
};
