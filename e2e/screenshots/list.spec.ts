import { test } from './capture';

test('list', async ({ app, page, captureScreen }) => {
  await captureScreen('list-empty');
  await app.loadDemoSamples();
  await app.getText('Raw milk, tank 4').waitFor();
  await captureScreen('list');

  await app.swipeRow(/^Raw milk/);
  await captureScreen('list-swiped');
  await app.getText('Delete').first().tap();
  await captureScreen('list-delete-dialog');
  await app.tapButton('Cancel');

  await app.setFault('storageFull');
  await app.tapButton('Export');
  await captureScreen('list-export-dialog');
  await app.tapButton(/^All listed/);
  await captureScreen('list-export-failed');
  await app.tapButton('OK');

  await app.tapButton('Filter');
  await app.tapControl('radio', 'Incomplete');
  await captureScreen('list-filtered');
  await page.getByRole('searchbox').fill('yoghurt');
  await captureScreen('list-no-matches');
});

test('storage failures', async ({ app, page, captureScreen }) => {
  await app.setFault('writesFail');
  await app.createSample('Raw milk, tank 5');
  await captureScreen('write-failed');
  await app.setFault('writesFail', false);
  await app.tapButton('Try again');

  await app.setFault('readsFail');
  await page.reload();
  await app.getButton('Try again').waitFor();
  await captureScreen('list-load-failed');

  await app.setFault('readsFail', false);
  await page.evaluate(() => {
    preview.browserStorage.getAllKeys = () => new Promise(() => {});
  });
  await app.tapButton('Try again');
  await captureScreen('list-loading');

  await page.evaluate(() =>
    preview.browserStorage.setMany({
      'tenfold:sample:damaged': '{',
      'tenfold:settings': '{',
    }),
  );
  await page.reload();
  await app.getButton('Read again').waitFor();
  await captureScreen('list-unreadable');

  await page.evaluate(() => preview.browserStorage.clear());
  await app.tapButton(/^Raw milk/);
  await captureScreen('detail-open-failed');
});

test('error boundary', async ({ app, page, captureScreen }) => {
  page.removeAllListeners('console');
  await app.createSample('Raw milk, tank 5');
  await page.evaluate(() => {
    preview.services.backButton.interceptPresses = () => {
      throw new Error('Injected failure');
    };
  });
  await app.tapButton('Type counts');
  await captureScreen('error-boundary');
});
