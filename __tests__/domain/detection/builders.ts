import {
  OUTPUT_LENGTH,
  OUTPUT_SIDE_CELLS,
  VALUES_PER_CELL,
} from '@/domain/detection/modelLayout';
import { BYTES_PER_PIXEL, type RgbaImage } from '@/domain/detection/rgbaImage';
import type { Size } from '@/domain/plate/geometry';

const BACKGROUND_LOGIT = -8;

type OutputCell = {
  column: number;
  row: number;
  score?: number;
  diameterPx?: number;
};

/** `getLevel` returns the grey level, from 0 to 255, at a pixel's centre. */
export const buildGrayImage = (
  { width, height }: Size,
  getLevel: (x: number, y: number) => number,
): RgbaImage => {
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const level = getLevel(x + 0.5, y + 0.5);
      data.set([level, level, level, 255], (y * width + x) * BYTES_PER_PIXEL);
    }
  }
  return { width, height, data };
};

/** A model output that is background except at `cells`. */
export const buildOutput = (cells: OutputCell[]): Float32Array => {
  const output = new Float32Array(OUTPUT_LENGTH).fill(BACKGROUND_LOGIT);
  for (const { column, row, score = 0.9, diameterPx = 6 } of cells) {
    output.set(
      [Math.log(score / (1 - score)), Math.log(diameterPx)],
      (row * OUTPUT_SIDE_CELLS + column) * VALUES_PER_CELL,
    );
  }
  return output;
};
