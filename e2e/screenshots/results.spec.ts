import { test } from './capture';

const DEMO_NAMES = {
  weighted: 'Raw milk',
  incomplete: 'Minced beef',
  repeat: 'Rinse water',
  estimated: 'Milk powder',
  'less-than': 'Pasteurised milk',
  warning: 'Soft cheese',
  confidence: 'Cooked ham',
};

const LONGEST_NAME =
  'Ready-to-eat chicken and bacon sandwich filling, line 3, end of night shift 0107';

const captureResultScreens = async (app, captureScreen, suffix) => {
  await captureScreen(`detail-${suffix}`);
  await app.tapButton(/^Result:/);
  await captureScreen(`steps-${suffix}`);
  await app.tapButton('Back');
  await app.tapButton('Share');
  await app.page.getByRole('img', { name: 'Plate count report' }).waitFor();
  await captureScreen(`report-${suffix}`);
  await app.tapButton('Back');
};

test('every kind of result', async ({ app, page, captureScreen }) => {
  await app.loadDemoSamples();
  for (const [suffix, name] of Object.entries(DEMO_NAMES)) {
    await page.getByRole('searchbox').fill(name);
    await app.tapButton(new RegExp(`^${name}`));
    await captureResultScreens(app, captureScreen, suffix);
    await app.tapButton('Back');
  }
});

test('the largest sample', async ({ app, captureScreen }) => {
  await app.createSample(LONGEST_NAME, [
    ...Array(5).fill('Dilution steps: increase'),
    ...Array(2).fill('First dilution: decrease'),
    'Plates per dilution: increase',
  ]);
  await app.tapButton('Type counts');
  await app.typeCounts([...Array(12).fill('TNTC'), 1680, 2150, 1900]);
  await captureScreen('keypad-largest');
  await app.typeCounts([168, 215, 'Spreader', 14, 25, 19, 2, 1, 0]);
  await captureResultScreens(app, captureScreen, 'largest');
});

test('keypad, review and history', async ({ app, captureScreen }) => {
  await app.createSample('Minced beef 0107');
  await captureScreen('detail-uncounted');
  await app.tapButton('Type counts');
  await app.typeCounts(['TNTC', 'TNTC', 168, '2', '1']);
  await captureScreen('keypad');
  await app.typeCounts([5, 14, 25]);

  await app.tapButton(/^Result:/);
  await app.fillField("Checker's initials", 'JT');
  await captureScreen('steps-review');
  await app.tapButton('Mark as checked');
  await captureScreen('steps-checked');
  await app.tapButton('Back');
  await app.tapButton(/^History/);
  await captureScreen('history');
  await app.tapButton('Back');

  await app.setFault('storageFull');
  await app.tapButton('Share');
  await app.tapButton('Share');
  await captureScreen('report-share-failed');
});
