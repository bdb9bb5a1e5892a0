import { extractCandidates } from '@/domain/detection/candidates';
import {
  getPhotoBounds,
  INPUT_DISH_RADIUS_PX,
} from '@/domain/detection/modelLayout';

import { buildOutput } from './builders';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const PHOTO_BOUNDS = getPhotoBounds(PHOTO_SIZE, {
  x: 0.4,
  y: 0.6,
  radius: 0.3,
});

describe('extractCandidates', () => {
  it.each([
    ['centre', { column: 256, row: 256 }, { x: 0.4, y: 0.6 }],
    ['right edge', { column: 508, row: 256 }, { x: 0.7, y: 0.6 }],
    ['top edge', { column: 256, row: 3 }, { x: 0.4, y: 0.375 }],
  ])('maps the %s of the dish to photo fractions', (_name, cell, expected) => {
    expect(extractCandidates(buildOutput([cell]), PHOTO_BOUNDS)).toMatchObject([
      { x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) },
    ]);
  });

  it('measures a tenth of the dish as 9 mm', () => {
    const output = buildOutput([
      { column: 256, row: 256, diameterPx: INPUT_DISH_RADIUS_PX / 5 },
    ]);

    expect(extractCandidates(output, PHOTO_BOUNDS)).toMatchObject([
      { diameterMm: expect.closeTo(9) },
    ]);
  });

  it('omits a peak outside the dish', () => {
    expect(
      extractCandidates(buildOutput([{ column: 20, row: 20 }]), PHOTO_BOUNDS),
    ).toEqual([]);
  });

  it('omits a peak where the dish extends beyond the photo', () => {
    const photoBounds = getPhotoBounds(PHOTO_SIZE, {
      x: 0.1,
      y: 0.5,
      radius: 0.3,
    });

    expect(
      extractCandidates(buildOutput([{ column: 20, row: 256 }]), photoBounds),
    ).toEqual([]);
  });
});
