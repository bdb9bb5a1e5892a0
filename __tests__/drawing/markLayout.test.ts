import { filterLegibleNumbers, layoutMarks } from '@/drawing/markLayout';

import { buildMarkedReading } from '../../test/builders/sample';

it('numbers only the marks in the sector, without gaps', () => {
  const marks = [
    { x: 0.6, y: 0.4 },
    { x: 0.4, y: 0.6 },
    { x: 0.7, y: 0.3 },
  ];

  const glyphs = layoutMarks(buildMarkedReading(marks, { sector: 4 }), {
    width: 400,
    height: 400,
  });

  expect(glyphs.map(glyph => glyph.number)).toEqual([1, null, 2]);
});

it('hides a number that another ring would cover', () => {
  const glyphs = [
    { x: 100, y: 100, number: 1 },
    { x: 116, y: 86, number: 2 },
  ];

  expect(filterLegibleNumbers(glyphs)).toEqual([glyphs[1]]);
});
