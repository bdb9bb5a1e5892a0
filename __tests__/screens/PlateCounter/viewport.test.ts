import {
  convertToPhotoPoint,
  FITTED_VIEWPORT,
  panViewport,
  zoomViewport,
} from '@/screens/PlateCounter/canvas/viewport';

const LAYOUT = {
  view: { width: 400, height: 400 },
  photo: { width: 400, height: 300 },
};
const FOCUS = { x: 300, y: 125 };

it('keeps the photo point under the fingers while zooming', () => {
  const viewport = zoomViewport(FITTED_VIEWPORT, 4, FOCUS, LAYOUT);

  expect(convertToPhotoPoint(FOCUS, viewport, LAYOUT)).toEqual({
    x: 0.75,
    y: 0.25,
  });
});

it.each([
  [100, 12],
  [0.1, 1],
])('limits a zoom of %d to %d', (factor, expected) => {
  expect(zoomViewport(FITTED_VIEWPORT, factor, FOCUS, LAYOUT).zoom).toBe(
    expected,
  );
});

it("stops a pan at the photo's corner", () => {
  const viewport = panViewport(
    { ...FITTED_VIEWPORT, zoom: 4 },
    { x: 9999, y: 9999 },
    LAYOUT,
  );

  expect(convertToPhotoPoint({ x: 0, y: 0 }, viewport, LAYOUT)).toEqual({
    x: 0,
    y: 0,
  });
});

it('does not pan a photo that fits', () => {
  expect(panViewport(FITTED_VIEWPORT, { x: 50, y: 50 }, LAYOUT)).toEqual(
    FITTED_VIEWPORT,
  );
});
