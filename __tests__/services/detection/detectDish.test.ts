import { Skia } from '@shopify/react-native-skia';

import { renderImage } from '@/drawing/offscreen';
import { detectDish } from '@/services/detection/detectDish';

import { generatePlate } from '../../../dev/demo/generatePlate';
import { decodePlate } from './decodePlate';

/** Within 0.016 of the expected fraction. */
const PRECISION_DIGITS = 1.5;

describe('detectDish', () => {
  it.each([
    [
      'portrait',
      { width: 900, height: 1200 },
      { x: 0.4, y: 0.65, radius: 0.3 },
    ],
    [
      'landscape',
      { width: 1200, height: 900 },
      { x: 0.7, y: 0.45, radius: 0.22 },
    ],
  ])(
    'outlines an off-centre dish in a %s photo',
    (_orientation, size, dish) => {
      const image = decodePlate(generatePlate({ colonyCount: 80, size, dish }));

      expect(detectDish(image)).toEqual({
        x: expect.closeTo(dish.x, PRECISION_DIGITS),
        y: expect.closeTo(dish.y, PRECISION_DIGITS),
        radius: expect.closeTo(dish.radius, PRECISION_DIGITS),
      });
    },
  );

  it.each([
    { width: 400, height: 300 },
    { width: 2000, height: 1 },
  ])('returns null for a plain $width × $height photo', size => {
    const photo = renderImage(size, 'jpeg', canvas =>
      canvas.clear(Skia.Color('gray')),
    );

    expect(detectDish(decodePlate(photo))).toBeNull();
  });
});
