import type { ViewPoint } from './viewport';

const BOUNCE_INTERVAL_MS = 150;
const BOUNCE_DISTANCE_DP = 10;

type TapFilter = {
  /** Call on every touch down, with the number of fingers on the screen. */
  trackTouch: (touchCount: number) => void;
  acceptTap: (point: ViewPoint, timeMs: number) => boolean;
};

/** Rejects a tap by two fingers, and the second tap of a glove that bounces. */
export const createTapFilter = (): TapFilter => {
  let isMultiTouch = false;
  let lastTap = { x: 0, y: 0, timeMs: -Infinity };

  return {
    trackTouch: touchCount => {
      isMultiTouch = touchCount > 1;
    },
    acceptTap: ({ x, y }, timeMs) => {
      const isBounce =
        timeMs - lastTap.timeMs < BOUNCE_INTERVAL_MS &&
        Math.hypot(x - lastTap.x, y - lastTap.y) <= BOUNCE_DISTANCE_DP;
      lastTap = { x, y, timeMs };
      return !isMultiTouch && !isBounce;
    },
  };
};
