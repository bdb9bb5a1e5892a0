import { darkColors, lightColors } from '@/theme/colors';

import { getContrastRatio, MIN_CONTRAST_RATIO } from '../../test/contrast';

// The screenshot suite measures the rendered text too, so a pair that is
// missing here still fails there.
const SURFACE_TEXT = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'warning',
  'danger',
];

const TEXT_BY_BACKGROUND = {
  page: SURFACE_TEXT,
  card: SURFACE_TEXT,
  inset: SURFACE_TEXT,
  accent: ['textOnFill'],
  danger: ['textOnFill'],
  accentTint: ['accent', 'text', 'textSecondary'],
  warningTint: ['warning', 'text'],
  dangerTint: ['danger', 'text'],
};

const PAIRS = Object.entries(TEXT_BY_BACKGROUND).flatMap(
  ([background, roles]) => roles.map(text => [text, background]),
);

const parseChannels = color => [...Buffer.from(color.slice(1), 'hex')];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(PAIRS)('has 4.5:1 for %s on %s', (text, background) => {
    const ratio = getContrastRatio(
      parseChannels(colors[text]),
      parseChannels(colors[background]),
    );

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
