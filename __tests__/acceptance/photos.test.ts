import { screen } from '@testing-library/react-native';

import {
  pressButtons,
  pressControl,
  readFirstPlate,
  requestRowDeletion,
} from '../../test/app';
import {
  layoutPhoto,
  renderCounter,
  renderPhotoCounter,
  tapPhoto,
} from '../../test/counter';

describe('check 3: sector scaling', () => {
  it('shows 160 and stores rawCount 40 with sector 4', async () => {
    const services = await renderPhotoCounter();
    await pressControl('radio', 'Quarter');

    for (let index = 0; index < 40; index++) {
      await tapPhoto(210 + (index % 8) * 15, 190 - Math.floor(index / 8) * 15);
    }
    expect(screen.getByText('raw 40 × 4 = 160')).toBeVisible();
    await pressButtons('Save');

    expect(readFirstPlate(services)).toMatchObject({ rawCount: 40, sector: 4 });
  });
});

describe('check 10: camera denied', () => {
  const renderDeniedCamera = async () => {
    const services = await renderCounter();
    services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    await pressButtons('Take photo');
    return services;
  };

  it('explains why the camera is needed', async () => {
    await renderDeniedCamera();

    expect(
      screen.getByText(/needs the camera to photograph a plate/),
    ).toBeVisible();
  });

  it('links to the system settings', async () => {
    const { systemSettings } = await renderDeniedCamera();

    await pressButtons('Open settings');

    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still accepts a chosen photo', async () => {
    await renderDeniedCamera();

    await pressButtons('Choose photo');
    await layoutPhoto();

    expect(screen.getByText('Tap each colony')).toBeVisible();
  });
});

describe('check 11: delete', () => {
  it('empties the list and removes the photo files', async () => {
    const { fileStore } = await renderCounter(168);
    await pressButtons('Take photo');
    await layoutPhoto();
    await pressButtons('Save', 'Back');
    expect(fileStore.files.size).toBe(2);

    await requestRowDeletion('Raw milk');
    await pressButtons('Delete');

    expect(screen.getByText('No samples yet')).toBeVisible();
    expect(fileStore.files.size).toBe(0);
  });
});
