import { expect } from '@playwright/test';

import { setExifOrientation } from '../test/exif';
import { test } from './support/preview';
import { createTargetPhoto, locateTarget } from './support/targetPhoto';

const TARGET = { x: 0.7, y: 0.4 };
const LANDSCAPE = { width: 1600, height: 1200, target: TARGET };

const waitForTarget = async (page, minArea = 0) => {
  await expect
    .poll(async () => (await locateTarget(page)).area)
    .toBeGreaterThan(minArea);
  return locateTarget(page);
};

/** Returns the target's position on the screen. */
const openPhoto = async (app, { orientation, ...options } = {}) => {
  const base64 = await createTargetPhoto(app.page, {
    ...LANDSCAPE,
    ...options,
  });
  await app.openNewPlate();
  await app.choosePhoto(
    Buffer.from(
      orientation ? setExifOrientation(base64, orientation) : base64,
      'base64',
    ),
  );
  await app.waitForPhoto();
  return waitForTarget(app.page);
};

const readSavedPlate = async app => {
  await app.getButton('Type counts').waitFor();
  return (await app.readStoredPlates()).find(plate => plate.photoPath);
};

const matchPoint = ({ x, y }) => ({
  x: expect.closeTo(x, 2),
  y: expect.closeTo(y, 2),
});

test('a tap after a pinch and a pan marks the point under the finger', async ({
  app,
  page,
}) => {
  const start = await openPhoto(app);
  await app.spreadFingers(start, 5);
  await app.dragFingers([
    { x: 300, y: 250 },
    { x: 180, y: 330 },
  ]);
  const moved = await waitForTarget(page, 4 * start.area);
  expect(moved.x).toBeLessThan(start.x - 50);

  await page.touchscreen.tap(moved.x, moved.y);
  await app.tapButton('Save');

  expect((await readSavedPlate(app)).marks).toEqual([matchPoint(TARGET)]);
});

test('a pinch zooms about the fingers', async ({ app, page }) => {
  const start = await openPhoto(app, { height: 1800 });

  await app.spreadFingers(start, 5);

  const zoomed = await waitForTarget(page, 4 * start.area);
  expect(Math.hypot(zoomed.x - start.x, zoomed.y - start.y)).toBeLessThan(10);
});

for (const [name, options, expected] of [
  ['EXIF 3', { orientation: 3 }, { x: 0.3, y: 0.6 }],
  ['EXIF 6', { orientation: 6 }, { x: 0.6, y: 0.7 }],
  ['EXIF 8', { orientation: 8 }, { x: 0.4, y: 0.3 }],
  ['portrait PNG', { width: 900, mimeType: 'image/png' }, TARGET],
  ['50 MP', { width: 8160, height: 6120 }, TARGET],
]) {
  test(`a mark on a photo (${name}) has its upright position`, async ({
    app,
    page,
  }) => {
    const { x, y } = await openPhoto(app, options);

    await page.touchscreen.tap(x, y);
    await app.tapButton('Save');

    expect((await readSavedPlate(app)).marks).toEqual([matchPoint(expected)]);
  });
}

test('a long press adds a mark inside another ring', async ({ app, page }) => {
  const { x, y } = await openPhoto(app);
  await page.touchscreen.tap(x, y);

  await page.mouse.click(x + 3, y, { delay: 700 });

  await expect(app.getText('raw 2 × 1 = 2')).toBeVisible();
});

test('a double tap on a dialog button does not reach the photo', async ({
  app,
  page,
}) => {
  const { x, y } = await openPhoto(app, { height: 2400 });
  await page.touchscreen.tap(x, y);
  await app.tapButton('Back');

  await app.getButton('Keep counting').dblclick({ delay: 20 });
  await app.tapButton('Save');

  expect((await readSavedPlate(app)).marks).toHaveLength(1);
});

test('a drag moves the dish outline', async ({ app }) => {
  await app.openNewPlate();
  await app.takePhoto();
  await app.tapButton('Adjust dish outline');
  await app.waitForPhoto();

  await app.dragFingers([
    { x: 100, y: 300 },
    { x: 178, y: 300 },
  ]);
  for (const name of ['Done', 'Save', 'Still to be counted']) {
    await app.tapButton(name);
  }

  expect((await readSavedPlate(app)).dish.x).toBeCloseTo(0.7, 1);
});

test('accepted suggestions count a generated plate of 168 within 3%', async ({
  app,
}) => {
  await app.openNewPlate();
  await app.takePhoto();

  for (const name of ['Find colonies', /^Accept \d+$/, 'Save']) {
    await app.tapButton(name);
  }

  const { rawCount } = await readSavedPlate(app);
  expect(Math.abs(rawCount - 168)).toBeLessThanOrEqual(5);
});
