import { calculateFromCounts } from '../../../test/builders/series';

// `counts` has one array per dilution. Unless a case says otherwise, the series
// starts at 10⁻¹, V is 1 mL and the limits are standard.

// prettier-ignore
const WEIGHTED_CASES = [
  {
    name: 'two dilutions in range',
    counts: [[168, 215], [14, 25]], firstExponent: -2,
    expected: { figure: '1.9e4', kept: [-2, -3] },
  },
  {
    name: 'TNTC shifts the selection (19500 is a tie)',
    counts: [['tntc', 'tntc'], [14, 25]], firstExponent: -2,
    expected: { figure: '2.0e4', kept: [-3], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'TNTC shifts the selection to a third dilution',
    counts: [['tntc', 'tntc'], [14, 25], [2, 1]], firstExponent: -2,
    expected: { figure: '1.9e4', kept: [-3, -4], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'ISO/TS 19036 Amd 1 example 1: a second dilution below lower is included',
    counts: [[102], [8]], firstExponent: -3,
    expected: { figure: '1.0e5', kept: [-3, -4] },
  },
  {
    name: 'a zero on the second dilution is included',
    counts: [[15], [0]],
    expected: { figure: '1.4e2', kept: [-1, -2] },
  },
  {
    name: 'upper is inclusive',
    counts: [[300], [30]],
    expected: { figure: '3.0e3', kept: [-1, -2] },
  },
  {
    name: 'one above upper shifts the selection',
    counts: [[301], [33]],
    expected: { figure: '3.3e3', kept: [-2] },
  },
  {
    name: 'lower is inclusive',
    counts: [[10], [1]],
    expected: { figure: '1.0e2', kept: [-1, -2] },
  },
  {
    name: 'one duplicate above upper shifts the selection',
    counts: [[290, 310], [35, 38]],
    expected: { figure: '3.7e3', kept: [-2] },
  },
  {
    name: 'one TNTC duplicate shifts the selection',
    counts: [['tntc', 250], [35, 38]],
    expected: { figure: '3.7e3', kept: [-2] },
  },
  {
    name: 'duplicates on both sides of upper at the last dilution',
    counts: [['tntc', 'tntc'], [290, 310]],
    expected: { figure: '3.0e4', kept: [-2], estimated: true },
  },
  {
    name: 'one TNTC plate on the second dilution reduces n2',
    counts: [[168, 215], ['tntc', 25]], firstExponent: -2,
    expected: { figure: '1.9e4', kept: [-2, -3], warnings: ['dilution-mismatch', 'replicate-mismatch'] },
  },
  {
    name: 'one spreader reduces n1',
    counts: [['spreader', 215], [14, 25]], firstExponent: -2,
    expected: { figure: '2.1e4', kept: [-2, -3] },
  },
  {
    name: 'a spreader-only dilution is absent',
    counts: [['spreader', 'spreader'], [168, 215], [14, 25]],
    expected: { figure: '1.9e4', kept: [-2, -3] },
  },
  {
    name: 'dilutions 100-fold apart are not paired',
    counts: [[168, 215], ['spreader', 'spreader'], [2, 1]], firstExponent: -2,
    expected: { figure: '1.9e4', kept: [-2] },
  },
  {
    name: 'a low count precedes a countable dilution',
    counts: [[5], [40]],
    expected: { figure: '4.0e3', kept: [-2], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'the total reaches lower but no plate does',
    counts: [[6, 7], [1, 0]],
    expected: { figure: '6.4e1', kept: [-1, -2], estimated: true },
  },
  {
    name: 'an undiluted liquid',
    counts: [[150], [14]], firstExponent: 0,
    expected: { figure: '1.5e2', kept: [0, -1] },
  },
  {
    name: '11500 rounds up',
    counts: [[115, 115], [11, 12]], firstExponent: -2,
    expected: { figure: '1.2e4', kept: [-2, -3] },
  },
  {
    name: 'a tie with V = 0.1 rounds up',
    counts: [[115]], volumeMl: 0.1,
    expected: { figure: '1.2e4', kept: [-1] },
  },
  {
    name: '42500 rounds up, not to even',
    counts: [['tntc', 'tntc'], [30, 55]], firstExponent: -2,
    expected: { figure: '4.3e4', kept: [-3], warnings: ['replicate-mismatch'] },
  },
  {
    name: '9950 carries into the exponent',
    counts: [[99, 100]], firstExponent: -2,
    expected: { figure: '1.0e4', kept: [-2] },
  },
  {
    name: 'the smallest dilution factor',
    counts: [['tntc'], [145]], firstExponent: -9, volumeMl: 0.1,
    expected: { figure: '1.5e13', kept: [-10] },
  },
  {
    name: 'a sector count is scaled',
    counts: [[{ rawCount: 42, sector: 4 }, 215], [14, 25]], firstExponent: -2,
    expected: { figure: '1.9e4', kept: [-2, -3] },
  },
  {
    name: 'a scaled count above upper shifts the selection',
    counts: [[{ rawCount: 40, sector: 8 }], [33]],
    expected: { figure: '3.3e3', kept: [-2] },
  },
  {
    name: 'a sector count below lower gives a warning',
    counts: [[{ rawCount: 2, sector: 8 }], [2]],
    expected: { figure: '1.6e2', kept: [-1, -2], warnings: ['low-sector-count'] },
  },
  {
    name: 'a mistyped duplicate gives a warning',
    counts: [[168, 21], [14, 25]], firstExponent: -2,
    expected: { figure: '1.0e4', kept: [-2, -3], warnings: ['dilution-mismatch', 'replicate-mismatch'] },
  },
  {
    name: 'an over-range dilution implies a far higher result',
    counts: [[301], [10]],
    expected: { figure: '1.0e3', kept: [-2], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'a crowded plate that implies a lower result gives no warning',
    counts: [[450], [90]],
    expected: { figure: '9.0e3', kept: [-2] },
  },
  {
    name: 'custom limits shift the selection',
    counts: [[168, 215], [16, 25]], firstExponent: -2, limits: { lower: 15, upper: 150, confLower: 8, confUpper: 334 },
    expected: { figure: '2.1e4', kept: [-3] },
  },
];

// prettier-ignore
const CONFIDENCE_CASES = [
  {
    name: '320 then 9 uses the first dilution',
    counts: [[320], [9]],
    expected: { figure: '3.2e3', kept: [-1], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'confUpper is inclusive',
    counts: [[334], [5]],
    expected: { figure: '3.3e3', kept: [-1], warnings: ['dilution-mismatch'] },
  },
  {
    name: 'confLower is inclusive',
    counts: [[335], [8]],
    expected: { figure: '8.0e2', kept: [-2], estimated: true, warnings: ['dilution-mismatch'] },
  },
  {
    name: 'TNTC exceeds confUpper',
    counts: [['tntc'], [9]],
    expected: { figure: '9.0e2', kept: [-2], estimated: true, warnings: ['dilution-mismatch'] },
  },
  {
    name: 'confidence limits compare means',
    counts: [[320, 340], [4, 5]],
    expected: { figure: '3.3e3', kept: [-1], warnings: ['dilution-mismatch'] },
  },
];

// prettier-ignore
const ESTIMATED_CASES = [
  {
    name: 'counts below lower give an estimate',
    counts: [[4, 2]],
    expected: { figure: '3.0e1', kept: [-1], estimated: true },
  },
  {
    name: 'an estimate uses the least diluted dilution',
    counts: [[8], [1]],
    expected: { figure: '8.0e1', kept: [-1], estimated: true },
  },
  {
    name: 'the only colony is on the second dilution',
    counts: [[0, 0], [0, 1]], firstExponent: -2,
    expected: { figure: '4.5e1', kept: [-2, -3], estimated: true, warnings: ['very-low-count'] },
  },
  {
    name: 'a result below 1',
    counts: [[1, 0, 0]], firstExponent: 0,
    expected: { figure: '3.3e-1', kept: [0], estimated: true, warnings: ['very-low-count'] },
  },
  {
    name: 'two colonies give a warning',
    counts: [[2], [0]],
    expected: { figure: '2.0e1', kept: [-1], estimated: true, warnings: ['very-low-count'] },
  },
];

// prettier-ignore
const LESS_THAN_CASES = [
  {
    name: 'no growth',
    counts: [[0, 0], [0, 0]],
    expected: { figure: '1.0e1', kept: [-1] },
  },
  {
    name: 'no growth on spread plates',
    counts: [[0], [0]], volumeMl: 0.1,
    expected: { figure: '1.0e2', kept: [-1] },
  },
  {
    name: 'no growth after a spreader',
    counts: [['spreader'], [0]],
    expected: { figure: '1.0e2', kept: [-2], warnings: ['spreader-growth'] },
  },
];

// prettier-ignore
const REPEAT_CASES = [
  {
    name: '400 then 5 fails both confidence limits',
    counts: [[400], [5]],
    repeatReason: 'confidence-failed',
  },
  {
    name: 'both confidence limits fail by one',
    counts: [[335], [7]],
    repeatReason: 'confidence-failed',
  },
  {
    name: 'TNTC then zero is not a less-than result',
    counts: [['tntc'], [0]],
    repeatReason: 'confidence-failed',
  },
  {
    name: 'the confidence branch precedes the weighted mean',
    counts: [[400, 410], [5, 6]],
    repeatReason: 'confidence-failed',
  },
  {
    name: 'every plate is a spreader',
    counts: [['spreader', 'spreader'], ['spreader', 'spreader']],
    repeatReason: 'all-spreaders',
  },
  {
    name: 'every plate is TNTC',
    counts: [['tntc'], ['tntc']],
    repeatReason: 'over-range',
  },
  {
    name: 'every count is above upper',
    counts: [[900], [350]],
    repeatReason: 'over-range',
  },
  {
    name: 'a countable dilution precedes an overgrown one',
    counts: [[150], ['tntc']],
    repeatReason: 'inverted-series',
  },
  {
    name: 'no growth precedes an overgrown dilution',
    counts: [[0], ['tntc']],
    repeatReason: 'inverted-series',
  },
];

describe.each([
  ['weighted', WEIGHTED_CASES],
  ['single-conf', CONFIDENCE_CASES],
  ['estimated', ESTIMATED_CASES],
  ['less-than', LESS_THAN_CASES],
])('the %s branch', (branch, cases) => {
  it.each(cases)('$name', ({ counts, expected, ...options }) => {
    const result = calculateFromCounts(counts, options);

    expect({
      branch: result.branch,
      figure: `${result.mantissa.toFixed(1)}e${result.exponent}`,
      kept: result.keptDilutionIds.map(Number),
      estimated: result.estimated,
      warnings: result.warnings.map(warning => warning.code),
    }).toEqual({ branch, estimated: false, warnings: [], ...expected });
  });
});

describe('the repeat branch', () => {
  it.each(REPEAT_CASES)('$name', ({ counts, repeatReason }) => {
    expect(calculateFromCounts(counts)).toMatchObject({
      branch: 'repeat',
      repeatReason,
      value: null,
      keptDilutionIds: [],
      warnings: [],
    });
  });
});

it('returns null when a plate is uncounted', () => {
  expect(calculateFromCounts([[168], [null]])).toBeNull();
});

it('lets a flag override a count', () => {
  const result = calculateFromCounts([[{ rawCount: 150, tntc: true }], [40]]);

  expect(result.keptDilutionIds).toEqual(['-2']);
});
