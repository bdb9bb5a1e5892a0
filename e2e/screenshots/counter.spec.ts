import { test } from './capture';

test('without a photo', async ({ app, captureScreen }) => {
  await app.openNewPlate();
  await captureScreen('counter-empty');
  await app.tapControl('radio', 'Quarter');
  await app.fillField('Colonies counted', '0');
  await captureScreen('counter-invalid');
  await app.fillField('Colonies counted', '42');
  await captureScreen('counter-typed');

  await app.setFault('cameraDenied');
  await app.tapButton('Take photo');
  await captureScreen('counter-camera-denied');
  await app.tapButton('Open settings');
  await app.setFault('storageFull');
  await app.tapButton('Take photo');
  await app.getButton('Dismiss').waitFor();
  await captureScreen('counter-storage-full');
  await app.setFault('storageFull', false);

  await app.takePhoto();
  await captureScreen('photo-typed');
  await app.tapButton('Back');
  await captureScreen('photo-leave-dialog');
});

test('with a photo', async ({ app, page, captureScreen }) => {
  await app.openNewPlate();
  await app.takePhoto();
  await captureScreen('photo-unmarked');
  await app.tapButton('Save');
  await captureScreen('photo-no-marks-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Change photo');
  await captureScreen('photo-menu-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Find colonies');
  await app.getButton(/^Accept/).waitFor();
  await captureScreen('photo-suggestions');
  await app.tapButton(/^Accept/);
  await captureScreen('photo-marked');

  await app.tapControl('radio', 'Quarter');
  await captureScreen('photo-sector');
  await app.tapButton('Adjust');
  await captureScreen('photo-outline');
  await app.tapButton('Done');
  await app.waitForPhoto();
  const { x, y, width, height } = await app.getPhoto().boundingBox();
  await app.spreadFingers({ x: x + width * 0.75, y: y + height * 0.15 }, 3.6);
  await captureScreen('photo-zoomed');

  await page.reload();
  await app.tapButton(/^Raw milk/);
  await captureScreen('detail-in-progress');
  await app.getPlate(-2, 1).tap();
  await app.tapControl('checkbox', 'Too many to count');
  await captureScreen('photo-flagged');
  await app.tapControl('checkbox', 'Too many to count');
  await app.tapButton('Save');
  await captureScreen('detail-sector');

  await page.evaluate(async () => {
    const { fileStore } = preview.services;
    await Promise.all((await fileStore.list('photos')).map(fileStore.remove));
  });
  await page.reload();
  await app.tapButton(/^Raw milk/);
  await captureScreen('detail-photo-missing');
  await app.getPlate(-2, 1).tap();
  await captureScreen('photo-missing');
});

test('a slow, then failed search', async ({ app, page, captureScreen }) => {
  await app.openNewPlate();
  await app.takePhoto();
  const inference = await page.evaluateHandle(() => {
    const deferred = Promise.withResolvers();
    preview.services.inferenceEngine.runModel = () => deferred.promise;
    return deferred;
  });
  await app.tapButton('Find colonies');
  await captureScreen('photo-searching');
  await inference.evaluate(({ reject }) =>
    reject(new Error('Injected failure')),
  );
  await captureScreen('photo-search-failed');
});
