import { calculateFromCounts } from '../../../test/builders/series';

it.each([
  ['replicate-mismatch', [[168, 21]], '10⁻¹ (168, 21)'],
  [
    'dilution-mismatch',
    [[320], [9]],
    '10⁻² (9) do not fit those at 10⁻¹ (320)',
  ],
  ['low-sector-count', [[20, { rawCount: 5, sector: 4 }]], '10⁻¹ · Plate 2'],
  ['very-low-count', [[2]], 'present, below 4.0 × 10¹'],
  ['spreader-growth', [[0, 'spreader']], '10⁻¹ · Plate 2'],
])('%s on %j says "%s"', (code, counts, expectedText) => {
  expect(calculateFromCounts(counts).warnings).toEqual([
    { code, message: expect.stringContaining(expectedText) },
  ]);
});

it('uses the critical value for three counts on triplicates', () => {
  // G² is 7.9: above 6.635 and below 9.210.
  expect(calculateFromCounts([[100, 100, 137]]).warnings).toEqual([]);
});
