import { MIN_PEAK_SCORE, pickPeaks } from '@/domain/detection/peaks';

import { buildOutput } from './builders';

describe('pickPeaks', () => {
  it('decodes the position, score and diameter of a cell', () => {
    const output = buildOutput([
      { column: 100, row: 50, score: 0.8, diameterPx: 12 },
    ]);

    expect(pickPeaks(output)).toEqual([
      {
        x: 201,
        y: 101,
        score: expect.closeTo(0.8),
        diameterPx: expect.closeTo(12),
      },
    ]);
  });

  it('keeps only the highest of adjacent cells', () => {
    const output = buildOutput([
      { column: 100, row: 50, score: 0.6 },
      { column: 101, row: 51, score: 0.9 },
    ]);

    expect(pickPeaks(output)).toMatchObject([{ x: 203, y: 103 }]);
  });

  it('reports equal adjacent cells once', () => {
    const output = buildOutput([
      { column: 100, row: 50 },
      { column: 101, row: 50 },
    ]);

    expect(pickPeaks(output)).toHaveLength(1);
  });

  it('separates small colonies that touch', () => {
    const output = buildOutput([
      { column: 100, row: 50, diameterPx: 6 },
      { column: 102, row: 50, diameterPx: 6 },
    ]);

    expect(pickPeaks(output)).toHaveLength(2);
  });

  it('keeps the stronger of two maxima at the centre of a large colony', () => {
    const output = buildOutput([
      { column: 100, row: 50, score: 0.6, diameterPx: 80 },
      { column: 102, row: 53, score: 0.7, diameterPx: 80 },
    ]);

    expect(pickPeaks(output)).toMatchObject([{ score: expect.closeTo(0.7) }]);
  });

  it('keeps a small colony that lies on a large one', () => {
    const output = buildOutput([
      { column: 100, row: 50, diameterPx: 80 },
      { column: 106, row: 50, diameterPx: 8 },
    ]);

    expect(pickPeaks(output)).toHaveLength(2);
  });

  it('ignores a maximum below the minimum score', () => {
    const output = buildOutput([
      { column: 100, row: 50, score: MIN_PEAK_SCORE - 0.01 },
    ]);

    expect(pickPeaks(output)).toEqual([]);
  });

  it('throws for an output of another length', () => {
    expect(() => pickPeaks(new Float32Array(10))).toThrow(
      'output.length is 10',
    );
  });
});
