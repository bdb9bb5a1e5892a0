import { BYTES_PER_PIXEL, type RgbaImage } from '@/domain/detection/rgbaImage';
import type { Size } from '@/domain/plate/geometry';

const COLOR_CHANNEL_COUNT = 3;
/** The gradient magnitude of an edge of strength 0.5. */
const HALF_STRENGTH_GRADIENT = 40;

/**
 * The edge at the top left corner of each pixel, as a vector at twice the angle
 * of the gradient, so that light-on-dark and dark-on-light edges are equal. Its
 * length saturates at 1, so that a faint dish wall competes with a dark object.
 */
export type EdgeField = Size & { cosines: Float32Array; sines: Float32Array };

/** Applies the kernel [1, 2, 1] / 4 to values that are `stride` apart. */
const blurAxis = (values: Float32Array, stride: number): Float32Array => {
  const blurred = new Float32Array(values.length);
  const endIndex = values.length - stride;
  for (let index = stride; index < endIndex; index++) {
    const neighborSum =
      (values[index - stride] ?? 0) + (values[index + stride] ?? 0);
    blurred[index] = neighborSum / 4 + (values[index] ?? 0) / 2;
  }
  return blurred;
};

const blurPlane = (values: Float32Array, width: number): Float32Array =>
  blurAxis(blurAxis(values, 1), width);

/** Blurring joins the two sides of a thin line, and cancels a fine texture. */
const computeStructureTensor = ({
  width,
  height,
  data,
}: RgbaImage): Record<'energies' | 'cosines' | 'sines', Float32Array> => {
  const energies = new Float32Array(width * height);
  const cosines = new Float32Array(width * height);
  const sines = new Float32Array(width * height);
  const rowBytes = width * BYTES_PER_PIXEL;

  for (let y = 1; y < height; y++) {
    for (let x = 1; x < width; x++) {
      const index = y * width + x;
      let sumXX = 0;
      let sumYY = 0;
      let sumXY = 0;
      for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
        const right = index * BYTES_PER_PIXEL + channel;
        const left = right - BYTES_PER_PIXEL;
        const diagonal = (data[right] ?? 0) - (data[left - rowBytes] ?? 0);
        const antidiagonal = (data[right - rowBytes] ?? 0) - (data[left] ?? 0);
        const gradientX = diagonal + antidiagonal;
        const gradientY = diagonal - antidiagonal;
        sumXX += gradientX * gradientX;
        sumYY += gradientY * gradientY;
        sumXY += gradientX * gradientY;
      }
      energies[index] = sumXX + sumYY;
      cosines[index] = sumXX - sumYY;
      sines[index] = 2 * sumXY;
    }
  }
  return {
    energies: blurPlane(energies, width),
    cosines: blurPlane(cosines, width),
    sines: blurPlane(sines, width),
  };
};

export const computeEdgeField = (image: RgbaImage): EdgeField => {
  const { energies, cosines, sines } = computeStructureTensor(image);
  energies.forEach((energy, index) => {
    const divisor = 1 + energy + HALF_STRENGTH_GRADIENT * Math.sqrt(energy);
    cosines[index] = (cosines[index] ?? 0) / divisor;
    sines[index] = (sines[index] ?? 0) / divisor;
  });
  return { width: image.width, height: image.height, cosines, sines };
};
