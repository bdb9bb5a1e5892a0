import { formatUnrounded } from '@/domain/counting/ratio';

describe('formatUnrounded', () => {
  it.each([
    ['a whole number from 1,000 up', 422_000n, 22n, '19182'],
    ['four significant figures below 1,000', 1500n, 11n, '136.4'],
    ['no trailing zeros', 30n, 1n, '30'],
    ['a leading zero below 1', 1n, 3n, '0.3333'],
    ['an extra digit just below a tie', 114_996n, 10n, '11499.6'],
    ['more digits nearer to a tie', 1_149_996n, 10_000n, '114.9996'],
  ])('shows %s', (_name, numerator, denominator, expected) => {
    expect(formatUnrounded({ numerator, denominator })).toBe(expected);
  });
});
