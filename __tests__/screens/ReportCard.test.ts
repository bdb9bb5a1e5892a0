import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  flushUpdates,
  getButton,
  getSharedFiles,
  pressButtons,
  renderApp,
  renderSample,
} from '../../test/app';
import { buildMarkedReading, buildSample } from '../../test/builders/sample';
import { createPhotoUri } from '../../test/fakes/services';

const PHOTOGRAPHED_PLATE = buildMarkedReading([{ x: 0.6, y: 0.4 }]);

const renderReport = async () => {
  const services = await renderSample(buildSample([[20, PHOTOGRAPHED_PLATE]]));
  await pressButtons('Share');
  await screen.findByRole('img', { name: /^Plate count report/ });
  return services;
};

const includePhotos = () =>
  fireEvent(screen.getByRole('switch'), 'valueChange', true);

it('shares once on a double tap', async () => {
  const { shareSheet } = await renderReport();
  const button = getButton('Share');

  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await flushUpdates();

  expect(shareSheet.shareFiles).toHaveBeenCalledTimes(1);
});

it('reports a failed write', async () => {
  const { shareSheet } = await renderReport();
  shareSheet.shareFiles.mockRejectedValue(new Error('ENOSPC'));

  await pressButtons('Share');

  expect(screen.getByText(/^Couldn't share the report card/)).toBeVisible();
});

it('adds one image per photographed plate', async () => {
  const services = await renderReport();
  await services.fileStore.copyIn(
    createPhotoUri(),
    PHOTOGRAPHED_PLATE.photoPath,
  );
  includePhotos();

  await pressButtons('Share');

  await waitFor(() =>
    expect(getSharedFiles(services).map(file => file.name)).toEqual([
      'Raw-milk_2027-01-08.png',
      'Raw-milk_2027-01-08_1e-2-plate-2.jpg',
    ]),
  );
});

it('asks before sharing without a missing photo', async () => {
  await renderReport();
  includePhotos();

  await pressButtons('Share');

  expect(await screen.findByText('1 photo is missing')).toBeVisible();
});

it('removes earlier exports at launch', async () => {
  const { shareSheet } = await renderApp();

  expect(shareSheet.removeExports).toHaveBeenCalledTimes(1);
});
