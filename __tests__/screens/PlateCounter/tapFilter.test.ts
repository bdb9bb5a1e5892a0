import { createTapFilter } from '@/screens/PlateCounter/canvas/tapFilter';

it.each([
  { delayMs: 100, distanceDp: 3, expected: false },
  { delayMs: 200, distanceDp: 3, expected: true },
  { delayMs: 100, distanceDp: 30, expected: true },
])(
  'returns $expected for a tap $delayMs ms and $distanceDp dp after another',
  ({ delayMs, distanceDp, expected }) => {
    const { acceptTap } = createTapFilter();
    acceptTap({ x: 0, y: 0 }, 0);

    expect(acceptTap({ x: distanceDp, y: 0 }, delayMs)).toBe(expected);
  },
);

it('rejects a tap by two fingers', () => {
  const { trackTouch, acceptTap } = createTapFilter();

  trackTouch(2);

  expect(acceptTap({ x: 0, y: 0 }, 0)).toBe(false);
});
