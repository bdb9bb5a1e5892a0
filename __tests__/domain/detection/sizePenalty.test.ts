import { MIN_PEAK_SCORE, type Peak } from '@/domain/detection/peaks';
import { penalizeSmallPeaks } from '@/domain/detection/sizePenalty';

const buildPeaks = (diametersPx: number[], score: number): Peak[] =>
  diametersPx.map(diameterPx => ({ x: 0, y: 0, score, diameterPx }));

describe('penalizeSmallPeaks', () => {
  it('keeps the scores of colonies near or above the typical diameter', () => {
    const peaks = buildPeaks([15, 20, 20, 90], 0.8);

    expect(penalizeSmallPeaks(peaks)).toEqual(peaks);
  });

  it.each([
    ['a small peak among large colonies', [12, 40, 40], 0.57],
    ['a speck by at most half', [2, 40, 40], 0.4],
    ['a speck on an otherwise empty plate', [4], 0.57],
  ])('lowers the score of %s', (_description, diametersPx, expectedScore) => {
    const [peak] = penalizeSmallPeaks(buildPeaks(diametersPx, 0.8));

    expect(peak?.score).toBeCloseTo(expectedScore);
  });

  it('takes the typical diameter from confident peaks only', () => {
    const peaks = [...buildPeaks([10], 0.8), ...buildPeaks([80, 80], 0.3)];

    expect(penalizeSmallPeaks(peaks)).toEqual(peaks);
  });

  it('keeps faint colonies when no peak is confident', () => {
    const peaks = buildPeaks([20, 60], 0.3);

    expect(penalizeSmallPeaks(peaks)).toEqual(peaks);
  });

  it('omits a peak whose score falls below MIN_PEAK_SCORE', () => {
    expect(penalizeSmallPeaks(buildPeaks([4], MIN_PEAK_SCORE))).toEqual([]);
  });
});
