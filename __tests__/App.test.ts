import { screen } from '@testing-library/react-native';

import {
  getButton,
  matchPlate,
  pressButtons,
  readFirstPlate,
  renderSample,
} from '../test/app';

describe('a failed write', () => {
  const failOneWrite = async () => {
    const services = await renderSample();
    jest
      .spyOn(services.sampleRepository, 'save')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButtons('Type counts', '7', 'Done');
    return services;
  };

  it('keeps the count on screen', async () => {
    await failOneWrite();

    expect(getButton(matchPlate(-2, 1))).toHaveTextContent('7');
  });

  it('is stored by "Try again"', async () => {
    const services = await failOneWrite();

    await pressButtons('Try again');

    expect(readFirstPlate(services).rawCount).toBe(7);
  });

  it('shows its banner until the write succeeds', async () => {
    await failOneWrite();

    await pressButtons('Back', 'Try again');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('restarts at the list after a render error', async () => {
  const { backButton } = await renderSample();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(backButton, 'interceptPresses').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });

  await pressButtons('Type counts', 'Restart');

  expect(getButton('Raw milk')).toBeVisible();
});
