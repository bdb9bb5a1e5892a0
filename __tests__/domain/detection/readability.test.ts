import {
  findExposureProblem,
  isDishTooSmall,
} from '@/domain/detection/readability';
import type { RgbaImage } from '@/domain/detection/rgbaImage';

import { buildGrayImage } from './builders';

const buildInput = (agarLevel: number, colonyLevel: number): RgbaImage =>
  buildGrayImage({ width: 128, height: 128 }, (x, y) =>
    Math.hypot(x - 64, y - 64) < 8 ? colonyLevel : agarLevel,
  );

describe('isDishTooSmall', () => {
  it.each([
    [0.1, true],
    [0.2, false],
  ])('for radius %d of a 1000 px photo is %s', (radius, expected) => {
    expect(
      isDishTooSmall({ width: 1000, height: 2000 }, { x: 0.5, y: 0.5, radius }),
    ).toBe(expected);
  });
});

describe('findExposureProblem', () => {
  it('reports agar that is black throughout', () => {
    expect(findExposureProblem(buildInput(4, 9))).toBe('too-dark');
  });

  it('reports agar that is white throughout', () => {
    expect(findExposureProblem(buildInput(255, 253))).toBe('overexposed');
  });

  it('accepts a dark-field plate with a visible colony', () => {
    expect(findExposureProblem(buildInput(4, 180))).toBeNull();
  });

  it('accepts a backlit plate with a visible colony', () => {
    expect(findExposureProblem(buildInput(255, 120))).toBeNull();
  });
});
