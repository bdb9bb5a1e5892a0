import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { test } from './support/preview';

const SAMPLE_COUNT = 20;
const COUNTS = ['TNTC', 'TNTC', 168, 215, 14, 25];

test('check 2, entered by touch, survives a reload', async ({ app, page }) => {
  await app.createSample('Raw milk', [
    'First dilution: decrease',
    'Dilution steps: decrease',
  ]);
  await app.getPlate(-2, 1).tap();
  for (const count of ['168', '215', '14', '25']) {
    await app.fillField('Colonies counted', count);
    await app.tapButton(count === '25' ? 'Save' : 'Save and next plate');
  }
  await expect(app.getButton(/^Result:/)).toContainText('1.9 × 10⁴CFU/mL');

  await page.reload();

  await expect(app.getButton(/^Raw milk/)).toContainText('1.9 × 10⁴CFU/mL');
});

test('a double tap on "Save and next plate" advances once', async ({
  app,
  page,
}) => {
  await app.openNewPlate();

  await app.getButton('Save and next plate').dblclick({ delay: 20 });

  await expect(page.getByRole('heading')).toHaveText('10⁻² · Plate 2');
});

test('a swipe and a confirmation delete a sample and its photos', async ({
  app,
  page,
}) => {
  await app.openNewPlate();
  await app.takePhoto();
  for (const name of ['Save', 'Still to be counted', 'Back']) {
    await app.tapButton(name);
  }

  await app.swipeRow(/^Raw milk/);
  await app.getText('Delete').tap();
  await app.tapButton('Delete');

  await expect(app.getText('No samples yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => preview.services.fileStore.list('photos')))
    .toEqual([]);
});

test('the report card downloads as a PNG', async ({ app, page }) => {
  await app.createSample('../a/b:c');
  await app.tapButton('Share');
  const download = page.waitForEvent('download');

  await app.tapButton('Share');

  expect((await download).suggestedFilename()).toMatch(
    /^a-b-c_\d{4}-\d\d-\d\d\.png$/,
  );
});

test('20 typed samples are entered and exported in at most 400 taps', async ({
  app,
  page,
}) => {
  await app.createSample('Tank 01');
  await app.tapButton('Type counts');
  await app.typeCounts(COUNTS);
  for (let number = 2; number <= SAMPLE_COUNT; number++) {
    await app.tapButton('Next sample');
    await app.tapButton('Create sample');
    await app.typeCounts(COUNTS);
  }
  const download = page.waitForEvent('download');
  for (const name of ['Back', 'Export', /^All listed/]) {
    await app.tapButton(name);
  }

  const csv = await readFile(await (await download).path(), 'utf8');
  const { data: rows } = Papa.parse(csv, {
    header: true,
    skipEmptyLines: true,
  });
  console.log(`tapCount: ${app.tapCount}`);
  expect(app.tapCount).toBeLessThanOrEqual(400);
  expect(rows.reverse()).toMatchObject(
    Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
      Name: `Tank ${String(index + 1).padStart(2, '0')}`,
      Result: '1.9 × 10⁴ CFU/mL',
      'Plate counts': '10⁻¹: TNTC, TNTC | 10⁻²: 168, 215 | 10⁻³: 14, 25',
    })),
  );
});
