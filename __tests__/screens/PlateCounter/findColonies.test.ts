import { act, fireEvent, screen } from '@testing-library/react-native';

import { findColonies } from '@/services/detection/findColonies';

import { getButton, pressButtons, readFirstPlate } from '../../../test/app';
import { renderPhotoCounter, tapPhoto } from '../../../test/counter';

jest.mock('@/services/detection/findColonies');

const CANDIDATES = [
  { x: 0.75, y: 0.25, score: 1, diameterMm: 2 },
  { x: 0.25, y: 0.25, score: 1, diameterMm: 2 },
  { x: 0.25, y: 0.75, score: 1, diameterMm: 0.8 },
];

const renderSuggestions = async (candidates = CANDIDATES) => {
  findColonies
    .mockReset()
    .mockResolvedValue({ status: 'candidates', candidates });
  const services = await renderPhotoCounter();
  await pressButtons('Find colonies');
  return services;
};

it('counts nothing until the suggestions are accepted', async () => {
  await renderSuggestions();

  await pressButtons('Cancel');

  expect(screen.getByText('Tap each colony')).toBeVisible();
});

it('adds the suggestions once on a double tap', async () => {
  await renderSuggestions();
  const button = getButton('Accept 3');

  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  expect(screen.getByText('raw 3 × 1 = 3')).toBeVisible();
});

it('undoes the accepted suggestions in one step', async () => {
  await renderSuggestions();

  await pressButtons('Accept 3', 'Undo');

  expect(screen.getByText('Tap each colony')).toBeVisible();
});

it('filters by size without running the model again', async () => {
  await renderSuggestions();

  fireEvent(screen.getByLabelText('Smallest colony'), 'valueChange', 1);

  expect(screen.getByText('2 suggested')).toBeVisible();
  expect(findColonies).toHaveBeenCalledTimes(1);
});

it('records the numbers suggested, added and removed', async () => {
  const services = await renderSuggestions();
  await pressButtons('Accept 3');

  await tapPhoto(300, 100);
  await tapPhoto(200, 200);
  await tapPhoto(250, 250);
  await pressButtons('Save');

  expect(readFirstPlate(services).assistance).toEqual({
    suggestedCount: 3,
    addedCount: 2,
    removedCount: 1,
  });
});

it('cannot accept an empty result', async () => {
  await renderSuggestions([]);

  expect(getButton('Accept')).toBeDisabled();
});

it('advises TNTC, and does not truncate, past the mark limit', async () => {
  await renderSuggestions(
    Array.from({ length: 1501 }, () => ({ ...CANDIDATES[0] })),
  );

  expect(screen.getByText(/choose Too many to count/)).toBeVisible();
  expect(getButton('Accept 1501')).toBeDisabled();
});

it('aborts a running search on Cancel', async () => {
  findColonies.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(0.1)),
  );
  await renderPhotoCounter();

  await pressButtons('Find colonies', 'Cancel');

  expect(findColonies.mock.lastCall[0].signal.aborted).toBe(true);
});

it('says why a photo is declined', async () => {
  findColonies.mockResolvedValue({ status: 'declined', reason: 'too-dark' });
  await renderPhotoCounter();

  await pressButtons('Find colonies');

  expect(screen.getByText(/^The photo is too dark/)).toBeVisible();
});

it('counts by hand after the model fails', async () => {
  findColonies.mockRejectedValue(new Error('The model did not load'));
  await renderPhotoCounter();

  await pressButtons('Find colonies', 'Count by hand');
  await tapPhoto(100, 100);

  expect(screen.getByText('raw 1 × 1 = 1')).toBeVisible();
});
