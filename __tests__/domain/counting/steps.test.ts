import { calculateFromCounts } from '../../../test/builders/series';

const getStep = (counts, kind) =>
  calculateFromCounts(counts).steps.find(step => step.kind === kind);

describe('the calculation step', () => {
  it('substitutes the weighted mean in three stages', () => {
    const step = getStep([['tntc'], [168, 215], [14, 25]], 'calculation');

    expect(step.fractions.map(Object.values)).toEqual([
      ['ΣC', 'V × (n₁ + 0.1 n₂) × d₁'],
      ['168 + 215 + 14 + 25', '1 × (2 + 0.1 × 2) × 0.01'],
      ['422', '1 × 2.2 × 0.01'],
    ]);
  });

  it.each([
    [[[320], [9]], '320 / (1 × 1 × 0.1)', '3200'],
    [[[4, 2]], '6 / (1 × 2 × 0.1)', '30'],
    [[[0], [3]], '3 / (1 × (1 × 0.1 + 1 × 0.01))', '27.27'],
    [[[0, 0]], '1 / (1 × 0.1)', '10'],
  ])('writes %j as %s = %s', (counts, formula, outcome) => {
    expect(getStep(counts, 'calculation')).toMatchObject({ formula, outcome });
  });
});

describe('the confidence step', () => {
  it.each([
    [[[320], [9]], '10⁻¹: mean 320 ≤ 334'],
    [[['tntc'], [9]], '10⁻¹: TNTC > 334\n10⁻²: mean 9 ≥ 8'],
    [[[400], [5]], '10⁻¹: mean 400 > 334\n10⁻²: mean 5 < 8'],
  ])('compares %j with the limits', (counts, expected) => {
    expect(getStep(counts, 'confidence').formula).toBe(expected);
  });
});

describe('the repeat step', () => {
  it('gives a lower bound when the last dilution is fully over range', () => {
    expect(getStep([['tntc'], [350]], 'repeat').formula).toBe(
      'N > 300 / (1 × 0.01) = 30000',
    );
  });

  it('gives no bound when the last dilution has a low plate', () => {
    expect(getStep([['tntc', 4]], 'repeat').formula).toBe('');
  });
});

describe('decisions', () => {
  it('labels each dilution', () => {
    const counts = [['spreader'], ['tntc'], [168], [14], [2]];

    const { decisions } = calculateFromCounts(counts);

    expect(decisions.map(decision => decision.label)).toEqual([
      'Spreader',
      'Over range',
      'Kept',
      'Kept',
      'Not needed',
    ]);
  });

  it('names each plate that a kept dilution excludes', () => {
    const { decisions } = calculateFromCounts([
      [168],
      ['tntc', 'spreader', 25],
    ]);

    expect(decisions[1].plateReasons).toEqual([
      'Plate 1 is excluded: too many to count',
      'Plate 2 is excluded: spreader',
    ]);
  });
});
