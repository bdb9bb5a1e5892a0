import { expect, test as baseTest } from '@playwright/test';

/** Drives the app in the preview by touch. */
class Preview {
  tapCount = 0;

  constructor(page, session) {
    this.page = page;
    this.session = session;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** `exponent` is negative; `number` starts at 1. */
  getPlate(exponent, number) {
    return this.getButton(
      new RegExp(`^10 to the power minus ${-exponent}, plate ${number}:`),
    );
  }

  getPhoto() {
    return this.page.getByRole('img', { name: 'Plate photo' });
  }

  async tapButton(name) {
    this.tapCount++;
    await this.getButton(name).tap();
  }

  async tapControl(role, name) {
    await this.page.getByRole(role, { name }).tap();
  }

  async fillField(name, text) {
    this.tapCount += 1 + text.length;
    await this.getField(name).tap();
    await this.getField(name).fill(text);
  }

  /** Types each count or flag on the open keypad. */
  async typeCounts(counts) {
    for (const count of counts) {
      const keys =
        typeof count === 'number' ? [...String(count), 'Next'] : [count];
      for (const key of keys) {
        await this.tapButton(key);
      }
    }
  }

  /** `steps` are the names of the stepper buttons to tap. */
  async createSample(name, steps = []) {
    await this.tapButton('New sample');
    await this.fillField('Name', name);
    for (const step of steps) {
      await this.tapButton(step);
    }
    await this.tapButton('Create sample');
  }

  async openNewPlate() {
    await this.createSample('Raw milk, tank 5');
    await this.getPlate(-2, 1).tap();
  }

  async takePhoto() {
    await this.tapButton('Take photo');
    await this.waitForPhoto();
  }

  /** Waits until the photo takes touches. */
  waitForPhoto() {
    return this.getPhoto().hover();
  }

  async choosePhoto(buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Choose photo');
    await (
      await chooser
    ).setFiles({ name: 'plate.jpg', mimeType: 'image/jpeg', buffer });
  }

  async loadDemoSamples() {
    await this.page.evaluate(() => preview.storeDemoSamples(preview.services));
    await this.page.reload();
  }

  setFault(fault, isActive = true) {
    return this.page.evaluate(
      args => preview.setFault(...args),
      [fault, isActive],
    );
  }

  readStoredPlates() {
    return this.page.evaluate(async () => {
      const keys = await preview.browserStorage.getAllKeys();
      const json = await preview.browserStorage.getItem(
        keys.find(key => key.includes(':sample:')),
      );
      return JSON.parse(json).dilutions.flatMap(({ plates }) => plates);
    });
  }

  /** Moves one finger per `[from, to]` pair of page coordinates. */
  async dragFingers(...paths) {
    const STEP_COUNT = 20;
    for (let step = 0; step <= STEP_COUNT; step++) {
      await this.session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: paths.map(([from, to], id) => ({
          id,
          x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
          y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
        })),
      });
    }
    // A moving release is a fling, and Chromium ignores the tap after a fling.
    await this.page.waitForTimeout(100);
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  /** Spreads two fingers about `center`, from 40 dp apart to `factor` times that. */
  spreadFingers({ x, y }, factor) {
    return this.dragFingers(
      ...[-20, 20].map(offset => [
        { x: x + offset, y },
        { x: x + offset * factor, y },
      ]),
    );
  }

  async swipeRow(name) {
    const { x, y, width, height } = await this.getButton(name).boundingBox();
    const from = { x: x + width - 20, y: y + height / 2 };
    await this.dragFingers([from, { ...from, x: from.x - 140 }]);
  }
}

/** Opens the preview as a fresh install, and fails on any console error. */
export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  app: async ({ page, context, fontScale }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.goto(`/?fontScale=${fontScale}`);
    await page.getByText('No samples yet').waitFor();

    await runTest(new Preview(page, await context.newCDPSession(page)));

    expect(errors).toEqual([]);
  },
});
