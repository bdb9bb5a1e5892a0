import {
  buildReportContent,
  describeReport,
} from '@/domain/export/reportContent';
import { applyReview } from '@/domain/sample/edits';

import { ATTRIBUTION, buildSample } from '../../../test/builders/sample';

it.each([
  [[[168]], '1.7 × 10⁴', 'CFU/mL'],
  [[[4, 2]], '3.0 × 10²', 'CFU/mL · Estimated'],
  [[[0]], '< 1.0 × 10²', 'CFU/mL'],
  [[['spreader']], 'Repeat the test', 'Every plate is a spreader.'],
  [[[168, null]], 'Incomplete', 'No result yet: 1 of 2 plates read'],
])('reports %j as "%s"', (counts, headline, subline) => {
  expect(buildReportContent(buildSample(counts))).toMatchObject({
    headline,
    subline,
  });
});

it.each([
  ['Calculation: 422 / (1 × 2.2 × 0.01) = 19182', buildSample()],
  ['Countable limits: 10–300', buildSample()],
  ['Checked by: Not checked', buildSample()],
  [
    'Checked by: MK · 8 Jan 2027, 10:00',
    applyReview(buildSample(), ATTRIBUTION),
  ],
  ['Confidence check: 10⁻²: mean 320 ≤ 334', buildSample([[320], [9]])],
  ['Warning: The plates at 10⁻² (168, 21)', buildSample([[168, 21]])],
  ['42 × 4 = 168', buildSample([[{ rawCount: 42, sector: 4 }]])],
  ['Coliforms', buildSample([[168]], { testName: 'Coliforms' })],
  ['Note: Rind removed', buildSample([[168]], { note: 'Rind removed' })],
  [
    'Assisted counts: 10⁻² · Plate 1: 20 suggested',
    buildSample([
      [
        {
          rawCount: 20,
          assistance: { suggestedCount: 20, addedCount: 0, removedCount: 0 },
        },
      ],
    ]),
  ],
])('includes "%s"', (expected, sample) => {
  expect(describeReport(buildReportContent(sample))).toContain(expected);
});
