import { buildReportContent } from '@/domain/export/reportContent';
import { loadDrawingFonts } from '@/drawing/fonts';
import { renderReportCard } from '@/drawing/report/reportCard';
import { lightColors } from '@/theme/colors';

import { buildSample, WEIGHTED_COUNTS } from '../../test/builders/sample';
import { decodeImage, findRowsWithColor } from '../../test/images';

const renderCard = async sample =>
  renderReportCard(buildReportContent(sample), await loadDrawingFonts());

it('has a glyph for every symbol in the bundled font', async () => {
  const { markNumberFont } = await loadDrawingFonts();

  expect([
    ...markNumberFont.getGlyphIDs('⁻⁰¹²³⁴⁵⁶⁷⁸⁹₀₁₂×−Σ½¼⅛≤≥→·–'),
  ]).not.toContain(0);
});

it.each([
  [
    'an 80-character name',
    buildSample(WEIGHTED_COUNTS, { name: 'W'.repeat(80) }),
  ],
  ['8 × 3 plates', buildSample(Array(8).fill([0, 0, 0]))],
  ['a note', buildSample(WEIGHTED_COUNTS, { note: 'Rind removed' })],
])('grows to fit %s', async (_name, sample) => {
  const { height } = await renderCard(buildSample());

  expect((await renderCard(sample)).height).toBeGreaterThan(height);
});

it.each([
  ['a repeat', 'tntc'],
  ['an incomplete sample', null],
])('highlights no row for %s', async (_name, count) => {
  const { base64 } = await renderCard(buildSample([[count]]));

  expect(
    findRowsWithColor(decodeImage(base64), lightColors.accentTint, 30),
  ).toEqual([]);
});
