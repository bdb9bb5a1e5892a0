import { calculateGSquared } from '@/domain/counting/gSquared';

it('gives 5.78 for replicates of 168 and 215', () => {
  const gSquared = calculateGSquared([
    { count: 168, weight: 1 },
    { count: 215, weight: 1 },
  ]);

  expect(gSquared).toBeCloseTo(5.78, 2);
});

it('gives 21.63 for 320, then 9 at the next dilution', () => {
  const gSquared = calculateGSquared([
    { count: 320, weight: 1 },
    { count: 9, weight: 0.1 },
  ]);

  expect(gSquared).toBeCloseTo(21.63, 2);
});
