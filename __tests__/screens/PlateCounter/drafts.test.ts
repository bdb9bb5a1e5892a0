import { AppState } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getButton,
  matchPlate,
  pressButtons,
  readRecords,
  restartApp,
} from '../../../test/app';
import {
  layoutPhoto,
  renderCounter,
  renderPhotoCounter,
  tapPhoto,
} from '../../../test/counter';

const readDraftCounts = services =>
  readRecords(services, 'draft').map(({ reading }) => reading.rawCount);

const moveToBackground = () =>
  act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('background');
    }
  });

describe('after a kill at mark 150', () => {
  const killAtMark150 = async () => {
    const services = await renderPhotoCounter(
      Array(149).fill({ x: 0.75, y: 0.25 }),
    );
    await tapPhoto(100, 100);
    await advanceTime(1000);
    await restartApp(services);
    await pressButtons('Raw milk');
  };

  it('shows the saved count, marked as in progress', async () => {
    await killAtMark150();

    expect(getButton(matchPlate(-2, 1))).toHaveAccessibleName(
      /149, in progress$/,
    );
  });

  it('reopens with 150 marks', async () => {
    await killAtMark150();

    await pressButtons(matchPlate(-2, 1));
    await layoutPhoto();

    expect(screen.getByText('raw 150 × 1 = 150')).toBeVisible();
  });
});

it('stores a draft within a second during steady tapping', async () => {
  const services = await renderPhotoCounter();

  for (const x of [100, 150, 200, 250]) {
    await tapPhoto(x, 100);
    await advanceTime(250);
  }

  expect(readDraftCounts(services)).toEqual([4]);
});

it('stores the draft on backgrounding', async () => {
  AppState.addEventListener.mockClear();
  const services = await renderCounter();
  await fillField('Colonies counted', '42');

  await moveToBackground();

  expect(readDraftCounts(services)).toEqual([42]);
});

it('stores the draft before the camera opens', async () => {
  const services = await renderCounter();
  let countsAtLaunch;
  services.photoPicker.pickPhoto.mockImplementation(async () => {
    countsAtLaunch = readDraftCounts(services);
    return { status: 'cancelled' };
  });
  await fillField('Colonies counted', '42');

  await pressButtons('Take photo');

  expect(countsAtLaunch).toEqual([42]);
});

it('deletes the draft on Save', async () => {
  const services = await renderCounter(168);
  await pressButtons('Take photo');
  await layoutPhoto();

  await pressButtons('Save');

  expect(readDraftCounts(services)).toEqual([]);
});

it("removes a discarded draft's photo", async () => {
  const { fileStore } = await renderCounter();
  await pressButtons('Take photo');
  await layoutPhoto();

  await pressButtons('Back', 'Discard');

  expect(fileStore.files.size).toBe(0);
});
