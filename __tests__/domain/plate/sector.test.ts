import fc from 'fast-check';

import { isInSector } from '@/domain/plate/sector';

import { buildMarkedReading } from '../../../test/builders/sample';

it('measures angles in pixels on a photo that is not square', () => {
  const reading = buildMarkedReading([], {
    sector: 8,
    photoSize: { width: 800, height: 400 },
  });

  // 80 px to the right and 60 px up is 53°, although the fractions give 34°.
  expect(isInSector({ x: 0.6, y: 0.35 }, reading)).toBe(false);
});

it('excludes a point beyond the dish outline', () => {
  expect(
    isInSector({ x: 0.9, y: 0.1 }, buildMarkedReading([], { sector: 4 })),
  ).toBe(false);
});

it('puts each point in exactly one of the sectors that tile the dish', () => {
  const fraction = fc.integer({ min: 5, max: 15 }).map(step => step / 20);
  const property = fc.property(
    fraction,
    fraction,
    fc.constantFrom(2, 4, 8),
    (x, y, sector) => {
      const matches = [...Array(sector).keys()].filter(index =>
        isInSector(
          { x, y },
          buildMarkedReading([], {
            sector,
            sectorRotationDegrees: (index * 360) / sector,
          }),
        ),
      );

      expect(matches).toHaveLength(1);
    },
  );

  fc.assert(property, { seed: 7218 });
});
