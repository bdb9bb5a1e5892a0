import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  matchPlate,
  openSettings,
  pressButtons,
  readFirstPlate,
  renderApp,
  renderSample,
  restartApp,
} from '../../test/app';
import {
  buildMarkedReading,
  buildReading,
  buildSample,
  getFirstPlate,
  WEIGHTED_COUNTS,
} from '../../test/builders/sample';
import { createFakeServices } from '../../test/fakes/services';

const renderKeypad = async (value, draftReading = null) => {
  const sample = buildSample([[value, 20]]);
  const services = createFakeServices();
  if (draftReading) {
    await services.draftRepository.save({
      sampleId: sample.id,
      plateId: getFirstPlate(sample).id,
      reading: draftReading,
    });
  }
  await renderSample(sample, services);
  await pressButtons('Type counts');
  return services;
};

describe('the keypad', () => {
  it('stores a count on Next', async () => {
    const services = await renderKeypad(null);

    await pressButtons('1', '6', '8', 'Next');

    expect(readFirstPlate(services).rawCount).toBe(168);
  });

  it.each(['Done', 'Back', 'Count on a photo', matchPlate(-2, 2)])(
    'stores a count on leaving through %s',
    async name => {
      const services = await renderKeypad(null);

      await pressButtons('7', name);

      expect(readFirstPlate(services).rawCount).toBe(7);
    },
  );

  it("stores a count on Android's back button", async () => {
    const services = await renderKeypad(null);
    await pressButtons('7');

    await act(async () => services.backButton.pressButton());

    expect(readFirstPlate(services).rawCount).toBe(7);
  });

  it('advances after a flag key', async () => {
    await renderKeypad(null);

    await pressButtons('Spreader');

    expect(screen.getByText('10⁻² · Plate 2')).toBeVisible();
  });

  it('replaces a flagged sector count with a whole-plate count', async () => {
    const services = await renderKeypad({
      rawCount: 42,
      sector: 4,
      tntc: true,
    });

    await pressButtons('9', 'Next');

    expect(readFirstPlate(services)).toMatchObject({
      rawCount: 9,
      sector: 1,
      tntc: false,
    });
  });

  it('leaves a plate unchanged when no key changed it', async () => {
    const services = await renderKeypad({ rawCount: 42, sector: 4 });

    await pressButtons('Next');

    expect(readFirstPlate(services)).toMatchObject({ rawCount: 42, sector: 4 });
  });

  it('makes a plate uncounted when every digit is erased', async () => {
    const services = await renderKeypad(14);

    await pressButtons('Backspace', 'Backspace', 'Next');

    expect(readFirstPlate(services).rawCount).toBeNull();
  });

  it('restores the count under a flag on backspace', async () => {
    const services = await renderKeypad({ rawCount: 168, tntc: true });

    await pressButtons('Backspace', 'Done');

    expect(readFirstPlate(services)).toMatchObject({
      rawCount: 168,
      tntc: false,
    });
  });

  it.each([
    [168, 'Next'],
    [168, 'Back'],
    [null, 'Done'],
  ])(
    'does not replace the saved count %s with a draft on %s',
    async (count, name) => {
      const services = await renderKeypad(count, buildReading(16));

      await pressButtons(name);

      expect(readFirstPlate(services).rawCount).toBe(count);
    },
  );

  it('asks before replacing saved marks that a draft has cleared', async () => {
    await renderKeypad(
      buildMarkedReading([{ x: 0.5, y: 0.5 }]),
      buildMarkedReading([]),
    );

    await pressButtons('7');

    expect(
      screen.getByText('Replace the count made on the photo?'),
    ).toBeVisible();
  });

  it('ignores a fifth digit', async () => {
    const services = await renderKeypad(null);

    await pressButtons('1', '2', '3', '4', '5', 'Next');

    expect(readFirstPlate(services).rawCount).toBe(1234);
  });

  it('keeps a count made on a photo when replacing it is cancelled', async () => {
    const marks = [{ x: 0.5, y: 0.5 }];
    const services = await renderKeypad(buildMarkedReading(marks));

    await pressButtons('7', 'Cancel', 'Next');

    expect(readFirstPlate(services)).toMatchObject({ rawCount: 1, marks });
  });

  it('resumes a half-typed count after a kill', async () => {
    const services = await renderKeypad(null);
    await pressButtons('1', '6');
    await advanceTime(1000);

    const restarted = await restartApp(services);
    await pressButtons('Raw milk', 'Type counts', 'Next');

    expect(readFirstPlate(restarted).rawCount).toBe(16);
  });
});

describe('"Apply current limits"', () => {
  const limits = { lower: 10, upper: 150, confLower: 8, confUpper: 167 };

  it('is absent when the limits equal those in Settings', async () => {
    await renderSample();

    expect(screen.queryByText('Apply current limits')).toBeNull();
  });

  it('shows both sets of limits', async () => {
    await renderSample(buildSample(WEIGHTED_COUNTS, { limits }));

    expect(
      screen.getByText(/10–150, confidence 8–167.*10–300, confidence 8–334/),
    ).toBeVisible();
  });

  it('recalculates the result', async () => {
    await renderSample(buildSample(WEIGHTED_COUNTS, { limits }));

    await pressButtons('Apply current limits');

    expect(screen.getByText('1.9 × 10⁴')).toBeVisible();
  });
});

it('offers the first uncounted plate as the main action', async () => {
  await renderSample(buildSample([[168], [null]]));

  await pressButtons('Count 10⁻³ · Plate 1');

  expect(screen.getByRole('heading')).toHaveTextContent('10⁻³ · Plate 1');
});

it('shows a changed count in the history, with the initials from Settings', async () => {
  await renderApp({ samples: [buildSample()] });
  await openSettings();
  await fillField(/^Initials/, 'JT');

  await pressButtons(
    /^Samples, tab/,
    'Raw milk',
    'Type counts',
    '6',
    '8',
    'Done',
    /^History/,
  );

  expect(
    screen.getByLabelText(/^10⁻² · Plate 1 changed from 168 to 68\. JT/),
  ).toBeVisible();
});
