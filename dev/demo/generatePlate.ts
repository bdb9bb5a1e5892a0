import { BlurStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { DishOutline, Point, Size } from '@/domain/plate/geometry';
import { renderImage } from '@/drawing/offscreen';
import { getPaint } from '@/drawing/paints';

import { createRandom } from './random';

/** Above this count, colonies are smaller and may touch. */
const CROWDED_COUNT = 400;

/** In pixels. */
type Circle = { x: number; y: number; radius: number };

type PlateOptions = {
  colonyCount: number;
  seed?: number;
  size?: Size;
  dish?: DishOutline;
  hasSpreader?: boolean;
};

export type GeneratedPlate = {
  /** A JPEG. */
  base64: string;
  uri: string;
  colonies: Point[];
};

const positionColonies = (
  count: number,
  dish: Circle,
  seed: number,
): Circle[] => {
  const getRandom = createRandom(seed);
  const isCrowded = count > CROWDED_COUNT;
  const colonies: Circle[] = [];
  while (colonies.length < count) {
    const distance = 0.88 * dish.radius * Math.sqrt(getRandom());
    const angle = 2 * Math.PI * getRandom();
    const x = dish.x + distance * Math.cos(angle);
    const y = dish.y + distance * Math.sin(angle);
    const radius =
      dish.radius * (0.014 + 0.01 * getRandom()) * (isCrowded ? 0.8 : 1);
    const isSeparate = (other: Circle): boolean =>
      Math.hypot(other.x - x, other.y - y) > 0.055 * dish.radius;
    if (isCrowded || colonies.every(isSeparate)) {
      colonies.push({ x, y, radius });
    }
  }
  return colonies;
};

const drawDish = (canvas: SkCanvas, { x, y, radius }: Circle): void => {
  const highlight = getPaint('#a2722a').copy();
  highlight.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 0.16 * radius, true),
  );
  canvas.clear(Skia.Color('#0c0c0e'));
  canvas.drawCircle(x, y, radius, getPaint('#8d8a84'));
  canvas.drawCircle(x, y, 0.985 * radius, getPaint('#5c4a30'));
  canvas.drawCircle(x, y, 0.965 * radius, getPaint('#7a521b'));
  canvas.drawCircle(
    x - 0.05 * radius,
    y - 0.05 * radius,
    0.58 * radius,
    highlight,
  );
};

const drawColony = (canvas: SkCanvas, { x, y, radius }: Circle): void => {
  const offset = 0.2 * radius;
  canvas.drawCircle(x + offset, y + offset, radius, getPaint('#3d270a55'));
  canvas.drawCircle(x, y, radius, getPaint('#e6d29f'));
  canvas.drawCircle(x - offset, y - offset, 0.55 * radius, getPaint('#f7ebc8'));
};

const drawSpreader = (canvas: SkCanvas, { x, y, radius }: Circle): void => {
  for (let angle = 0; angle < 14; angle++) {
    const distance = radius * (0.12 + 0.02 * angle);
    canvas.drawCircle(
      x + distance * Math.cos(angle),
      y + distance * Math.sin(angle),
      0.27 * radius,
      getPaint('#e6d29fbb'),
    );
  }
};

/** Draws a photo of a plate with known colonies. Equal options give equal photos. */
export const generatePlate = ({
  colonyCount,
  seed = 1,
  size = { width: 1200, height: 1200 },
  dish = {
    x: 0.5,
    y: 0.5,
    radius: (0.46 * Math.min(size.width, size.height)) / size.width,
  },
  hasSpreader = false,
}: PlateOptions): GeneratedPlate => {
  const { width, height } = size;
  const circle = {
    x: dish.x * width,
    y: dish.y * height,
    radius: dish.radius * width,
  };
  const colonies = positionColonies(colonyCount, circle, seed);
  const { base64 } = renderImage(size, 'jpeg', canvas => {
    drawDish(canvas, circle);
    colonies.forEach(colony => drawColony(canvas, colony));
    if (hasSpreader) {
      drawSpreader(canvas, circle);
    }
  });
  return {
    base64,
    uri: `data:image/jpeg;base64,${base64}`,
    colonies: colonies.map(({ x, y }) => ({ x: x / width, y: y / height })),
  };
};
