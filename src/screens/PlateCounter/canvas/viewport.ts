import type { Point, Size } from '@/domain/plate/geometry';
import { clampValue } from '@/utils/math';

// These run on the UI thread. Worklets are not hoisted, so helpers come first.

const MAX_ZOOM = 12;
const ZOOM_LEVELS_PER_DOUBLING = 4;

/** `center` is the point of the photo at the centre of the view. */
export type Viewport = { zoom: number; center: Point };

/** In dp. `photo` is the size of the photo at zoom 1. */
export type CanvasLayout = { view: Size; photo: Size };

/** In dp from the top left corner of the view. */
export type ViewPoint = { x: number; y: number };

export const FITTED_VIEWPORT: Viewport = {
  zoom: 1,
  center: { x: 0.5, y: 0.5 },
};

/** Centres a photo smaller than the view; keeps a larger one covering it. */
const clampCenter = (
  center: number,
  viewLength: number,
  photoLength: number,
): number => {
  'worklet';
  const margin = Math.min(0.5, viewLength / photoLength / 2);
  return clampValue(center, margin, 1 - margin);
};

export const convertToPhotoPoint = (
  { x, y }: ViewPoint,
  { zoom, center }: Viewport,
  { view, photo }: CanvasLayout,
): Point => {
  'worklet';
  return {
    x: center.x + (x - view.width / 2) / (photo.width * zoom),
    y: center.y + (y - view.height / 2) / (photo.height * zoom),
  };
};

export const convertToViewPoint = (
  { x, y }: Point,
  { zoom, center }: Viewport,
  { view, photo }: CanvasLayout,
): ViewPoint => {
  'worklet';
  return {
    x: view.width / 2 + (x - center.x) * photo.width * zoom,
    y: view.height / 2 + (y - center.y) * photo.height * zoom,
  };
};

/** Moves the photo by `change` dp, within its bounds. */
export const panViewport = (
  { zoom, center }: Viewport,
  change: ViewPoint,
  { view, photo }: CanvasLayout,
): Viewport => {
  'worklet';
  const width = photo.width * zoom;
  const height = photo.height * zoom;
  return {
    zoom,
    center: {
      x: clampCenter(center.x - change.x / width, view.width, width),
      y: clampCenter(center.y - change.y / height, view.height, height),
    },
  };
};

/** Multiplies the zoom by `factor`, keeping the point under `focus` in position. */
export const zoomViewport = (
  viewport: Viewport,
  factor: number,
  focus: ViewPoint,
  layout: CanvasLayout,
): Viewport => {
  'worklet';
  const zoomed = {
    center: viewport.center,
    zoom: clampValue(viewport.zoom * factor, 1, MAX_ZOOM),
  };
  const moved = convertToViewPoint(
    convertToPhotoPoint(focus, viewport, layout),
    zoomed,
    layout,
  );
  return panViewport(
    zoomed,
    { x: focus.x - moved.x, y: focus.y - moved.y },
    layout,
  );
};

/**
 * The zoom at which marks are recorded. Between levels the recording is scaled,
 * so a ring stays within 9% of its size without being recorded every frame.
 */
export const getZoomLevel = (zoom: number): number => {
  'worklet';
  const level = Math.round(Math.log2(zoom) * ZOOM_LEVELS_PER_DOUBLING);
  return 2 ** (level / ZOOM_LEVELS_PER_DOUBLING);
};
