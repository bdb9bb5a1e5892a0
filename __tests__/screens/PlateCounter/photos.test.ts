import { act, screen, waitFor } from '@testing-library/react-native';

import { getButton, pressButtons, readFirstPlate } from '../../../test/app';
import { buildMarkedReading } from '../../../test/builders/sample';
import {
  layoutPhoto,
  renderCounter,
  renderPhotoCounter,
} from '../../../test/counter';
import { createPhotoUri } from '../../../test/fakes/services';

const MARKS = [{ x: 0.75, y: 0.25 }];

it('keeps a typed count when a photo is added', async () => {
  await renderCounter(168);

  await pressButtons('Take photo');

  expect(await screen.findByLabelText(/^Typed count/)).toHaveDisplayValue(
    '168',
  );
});

it("removes the picker's temporary files after an import", async () => {
  const { photoPicker } = await renderCounter();
  photoPicker.removeTemporaryFiles.mockClear();

  await pressButtons('Take photo');
  await layoutPhoto();

  expect(photoPicker.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

it.each([
  [{ status: 'unavailable' }, /has no camera/],
  [{ status: 'failed' }, /^Couldn't get the photo/],
  [
    { status: 'picked', uri: 'data:;base64,AAAA' },
    /isn't a photo that Tenfold can open/,
  ],
])('explains the picker result %j', async (result, expected) => {
  const { photoPicker } = await renderCounter();
  photoPicker.pickPhoto.mockResolvedValue(result);

  await pressButtons('Take photo');

  expect(await screen.findByText(expected)).toBeVisible();
});

it('changes nothing when the picker is cancelled', async () => {
  const { photoPicker } = await renderCounter(168);
  photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

  await pressButtons('Take photo', 'Back');

  expect(getButton('Type counts')).toBeVisible();
});

it('launches the picker once on a double tap', async () => {
  const { photoPicker } = await renderCounter();
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));

  await pressButtons('Take photo', 'Take photo');

  expect(photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('discards a photo that arrives after Cancel', async () => {
  const { photoPicker, fileStore } = await renderCounter();
  const removeFile = jest.spyOn(fileStore, 'remove');
  let resolvePick;
  photoPicker.pickPhoto.mockReturnValue(
    new Promise(resolve => (resolvePick = resolve)),
  );
  await pressButtons('Take photo', 'Cancel');

  await act(async () =>
    resolvePick({ status: 'picked', uri: createPhotoUri() }),
  );
  await waitFor(() => expect(removeFile).toHaveBeenCalled());

  expect(fileStore.files.size).toBe(0);
});

it('keeps the count when storage is too low for the photo', async () => {
  const { fileStore } = await renderCounter(168);
  jest.spyOn(fileStore, 'copyIn').mockRejectedValue(new Error('ENOSPC'));

  await pressButtons('Take photo');

  expect(screen.getByText(/^Couldn't save photo/)).toBeVisible();
  expect(screen.getByText('raw 168 × 1 = 168')).toBeVisible();
});

it('keeps the count of a missing photo', async () => {
  await renderCounter(buildMarkedReading(MARKS));

  expect(await screen.findByText('Photo missing')).toBeVisible();
  expect(screen.getByText('raw 1 × 1 = 1')).toBeVisible();
});

it('asks before a retake discards marks', async () => {
  await renderPhotoCounter(MARKS);

  await pressButtons('Change photo', 'Retake photo');

  expect(screen.getByText('Replace the photo and its 1 mark?')).toBeVisible();
});

describe('removing a photo', () => {
  const removePhoto = async () => {
    const services = await renderPhotoCounter(MARKS);
    await pressButtons('Change photo', 'Remove photo', 'Remove');
    return services;
  };

  it('keeps the count', async () => {
    const services = await removePhoto();

    await pressButtons('Save');

    expect(readFirstPlate(services)).toMatchObject({
      photoPath: null,
      rawCount: 1,
    });
  });

  it('removes the file on Save', async () => {
    const { fileStore } = await removePhoto();

    await pressButtons('Save');

    expect(fileStore.files.size).toBe(0);
  });

  it('keeps the file on Discard', async () => {
    const { fileStore } = await removePhoto();

    await pressButtons('Back', 'Discard');

    expect(fileStore.files.size).toBe(1);
  });
});
