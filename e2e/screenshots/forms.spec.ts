import { test } from './capture';

const KEYBOARD_HEIGHT_RATIO = 0.42;

test('sample form', async ({ app, page, captureScreen }) => {
  await app.tapButton('New sample');
  await captureScreen('form-new');
  await app.fillField('Volume per plate', '25');
  await app.tapButton('Create sample');
  await captureScreen('form-errors');
  await app.tapButton('Back');
  await captureScreen('form-discard-dialog');

  await app.loadDemoSamples();
  await app.tapButton('New sample');
  await app.tapControl('radio', 'Coliforms');
  await captureScreen('form-recent-test');

  await page.reload();
  await app.tapButton(/^Raw milk/);
  await app.tapButton('Edit sample');
  await app.tapButton('First dilution: decrease');
  await app.tapButton('Dilution steps: decrease');
  await app.getButton('Delete sample').scrollIntoViewIfNeeded();
  await captureScreen('form-edit');
  await app.tapButton('Save changes');
  await captureScreen('form-remove-dialog');
});

test('in the space above a keyboard', async ({ app, page, captureScreen }) => {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)),
  });
  await app.tapButton('New sample');
  await app.fillField('Name', 'Raw milk, tank 5');
  await captureScreen('keyboard-form');
  await app.tapButton('Create sample');
  await app.getPlate(-1, 1).tap();
  await app.fillField('Colonies counted', '168');
  await captureScreen('keyboard-counter');
});

test('settings', async ({ app, captureScreen }) => {
  await app.tapControl('tab', 'Settings');
  await captureScreen('settings');
  await app.fillField('Upper countable limit', '150');
  await app.getButton('Use 167').scrollIntoViewIfNeeded();
  await captureScreen('settings-offer');
  await app.fillField('Lower countable limit', '200');
  await captureScreen('settings-error');
  await app.tapButton(/^About Tenfold/);
  await captureScreen('settings-unsaved-dialog');
  await app.tapButton('OK');
  await captureScreen('settings-about');
});
