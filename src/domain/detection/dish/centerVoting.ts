import type { Point } from '@/domain/plate/geometry';

import type { EdgeField } from './edgeField';

const CELL_SIZE_PX = 3;
const MIN_EDGE_STRENGTH = 0.2;
const CENTER_COUNT = 5;
const MIN_CENTER_DISTANCE_PX = 5;

export type RadiusRange = { minPx: number; maxPx: number };

/** A Hough transform: each edge votes for the cells along its normal. */
const countVotes = (
  field: EdgeField,
  radii: RadiusRange,
  columnCount: number,
): Float32Array => {
  const { width, height, cosines, sines } = field;
  const { minPx, maxPx } = radii;
  const votes = new Float32Array(
    columnCount * Math.ceil(height / CELL_SIZE_PX),
  );

  const voteAlongRay = (x: number, y: number, angle: number): void => {
    const stepX = Math.cos(angle);
    const stepY = Math.sin(angle);
    for (let radius = minPx; radius <= maxPx; radius += CELL_SIZE_PX) {
      const centerX = x + radius * stepX;
      const centerY = y + radius * stepY;
      if (centerX < 0 || centerY < 0 || centerX >= width || centerY >= height) {
        return;
      }
      const cell =
        Math.floor(centerY / CELL_SIZE_PX) * columnCount +
        Math.floor(centerX / CELL_SIZE_PX);
      votes[cell] = (votes[cell] ?? 0) + 1;
    }
  };

  for (let y = 0; y < height; y++) {
    // Edges are several pixels wide, so a checkerboard samples them all.
    for (let x = y % 2; x < width; x += 2) {
      const cosine = cosines[y * width + x] ?? 0;
      const sine = sines[y * width + x] ?? 0;
      if (Math.hypot(cosine, sine) >= MIN_EDGE_STRENGTH) {
        const angle = Math.atan2(sine, cosine) / 2;
        voteAlongRay(x, y, angle);
        voteAlongRay(x, y, angle + Math.PI);
      }
    }
  }
  return votes;
};

/** Lists the likeliest centres of circles within `radii`, in pixels. */
export const findCircleCenters = (
  field: EdgeField,
  radii: RadiusRange,
): Point[] => {
  const columnCount = Math.ceil(field.width / CELL_SIZE_PX);
  const cells = Array.from(
    countVotes(field, radii, columnCount),
    (voteCount, index) => ({
      x: ((index % columnCount) + 0.5) * CELL_SIZE_PX,
      y: (Math.floor(index / columnCount) + 0.5) * CELL_SIZE_PX,
      voteCount,
    }),
  ).sort((first, second) => second.voteCount - first.voteCount);

  const centers: Point[] = [];
  for (const { x, y } of cells) {
    if (centers.length === CENTER_COUNT) {
      break;
    }
    const isDistinct = centers.every(
      center =>
        Math.hypot(center.x - x, center.y - y) >= MIN_CENTER_DISTANCE_PX,
    );
    if (isDistinct) {
      centers.push({ x, y });
    }
  }
  return centers;
};
