/**
 * The logo reads as "10": a dilution tube, then a Petri dish with ten colonies.
 * Coordinates are those of an Android adaptive icon layer, whose safe zone is
 * the centered circle of diameter 66.
 */
export const VIEWPORT_SIZE = 108;

export const STROKE_WIDTH = 2.4;

type Circle = { x: number; y: number; radius: number };

const DISH: Circle = { x: 62.8, y: 54, radius: 16 };

/** Relative to the center of `DISH`. */
const COLONIES: Circle[] = [
  { x: -4.8, y: -5.9, radius: 3.2 },
  { x: 4.4, y: 5.1, radius: 2.7 },
  { x: 5.9, y: -5.3, radius: 2.1 },
  { x: -6.8, y: 5.1, radius: 2 },
  { x: -1.5, y: 9.9, radius: 1.5 },
  { x: -0.7, y: 0.7, radius: 1.4 },
  { x: 10.1, y: 0.4, radius: 1.3 },
  { x: 1.3, y: -10.2, radius: 1.2 },
  { x: -10.2, y: -0.5, radius: 1.2 },
  { x: 4.2, y: -0.5, radius: 0.8 },
];

const TUBE_LIP_PATH = 'M29.8 38H41.2';
const TUBE_WALL_PATH = 'M31.5 38V66a4 4 0 0 0 8 0V38';
const TUBE_LIQUID_PATH = 'M31.5 51V66a4 4 0 0 0 8 0V51Z';

const createCirclePath = ({ x, y, radius }: Circle): string => {
  const arc = `a${radius} ${radius} 0 1 0`;
  const start = `M${(x - radius).toFixed(1)} ${y.toFixed(1)}`;
  return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
};

/** SVG path data, stroked at `STROKE_WIDTH` with round caps. */
export const STROKE_PATH = [
  TUBE_LIP_PATH,
  TUBE_WALL_PATH,
  createCirclePath(DISH),
].join('');

/** SVG path data, filled. */
export const FILL_PATH = [
  TUBE_LIQUID_PATH,
  ...COLONIES.map(({ x, y, radius }) =>
    createCirclePath({ x: DISH.x + x, y: DISH.y + y, radius }),
  ),
].join('');
