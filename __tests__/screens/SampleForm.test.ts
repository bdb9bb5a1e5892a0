import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  flushUpdates,
  getButton,
  matchPlate,
  pressButtons,
  pressControl,
  readRecords,
  renderApp,
  renderSample,
} from '../../test/app';
import { buildMarkedReading, buildSample } from '../../test/builders/sample';

const COLIFORM_SAMPLE = buildSample([[20]], {
  testName: 'Coliforms',
  unit: 'g',
  volumeMl: 0.1,
  limits: { lower: 10, upper: 150, confLower: 8, confUpper: 167 },
});

describe('a new sample', () => {
  it('needs a name', async () => {
    await renderApp();

    await pressButtons('New sample', 'Create sample');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a name for the sample.',
    );
  });

  it('is created once by a double tap', async () => {
    const services = await renderApp();
    await pressButtons('New sample');
    await fillField('Name', 'Butter');
    const button = getButton('Create sample');

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await flushUpdates();

    expect(readRecords(services, 'sample')).toHaveLength(1);
  });

  it('keeps the typed text when leaving is cancelled', async () => {
    await renderApp();
    await pressButtons('New sample');
    await fillField('Name', 'Butter');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Butter');
  });

  it('takes its method from a recent test', async () => {
    const services = await renderApp({ samples: [COLIFORM_SAMPLE] });
    await pressButtons('New sample');
    await fillField('Name', 'Butter');

    await pressControl('radio', 'Coliforms');
    await pressButtons('Create sample');

    expect(readRecords(services, 'sample')[1]).toMatchObject({
      name: 'Butter',
      testName: 'Coliforms',
      unit: 'g',
      volumeMl: 0.1,
      limitsSnapshot: COLIFORM_SAMPLE.limitsSnapshot,
      dilutions: [{ exponent: -2, plates: [{ rawCount: null }] }],
    });
  });

  it('returns to the limits in Settings with one tap', async () => {
    await renderApp({ samples: [COLIFORM_SAMPLE] });
    await pressButtons('New sample');
    await pressControl('radio', 'Coliforms');

    await pressButtons(/^Use Settings/);

    expect(screen.getByText('Limits 10–300, confidence 8–334')).toBeVisible();
  });
});

describe('the next sample', () => {
  it('has the next number in its name', async () => {
    await renderSample(buildSample([[168]], { name: 'Tank 09' }));

    await pressButtons('Next sample');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tank 10');
  });

  it('opens on the keypad after a typed sample', async () => {
    await renderSample();

    await pressButtons('Next sample', 'Create sample');

    expect(getButton('Backspace')).toBeVisible();
  });

  it('opens without the keypad after a sample counted on photos', async () => {
    await renderSample(
      buildSample([[buildMarkedReading([{ x: 0.5, y: 0.5 }])]]),
    );

    await pressButtons('Next sample', 'Create sample');

    expect(getButton('Type counts')).toBeVisible();
  });

  it('goes back to the list', async () => {
    await renderSample();

    await pressButtons('Next sample', 'Create sample', 'Back');

    expect(screen.getByText(/^2 samples/)).toBeVisible();
  });
});

describe('editing', () => {
  it('says that a new first dilution relabels the rows', async () => {
    await renderSample();

    await pressButtons('Edit sample', 'First dilution: decrease');

    expect(
      screen.getByText(/counts at 10⁻² become the counts at 10⁻³/),
    ).toBeVisible();
  });

  it('keeps the counts under their new labels', async () => {
    await renderSample();

    await pressButtons(
      'Edit sample',
      'First dilution: decrease',
      'Save changes',
    );

    expect(getButton(matchPlate(-3, 1))).toHaveTextContent('168');
  });

  it('asks before removing counted plates', async () => {
    await renderSample();

    await pressButtons(
      'Edit sample',
      'Dilution steps: decrease',
      'Save changes',
    );

    expect(screen.getByText('Remove 2 counted plates?')).toBeVisible();
  });

  it('removes uncounted plates without asking', async () => {
    await renderSample(buildSample([[168], [null]]));

    await pressButtons(
      'Edit sample',
      'Dilution steps: decrease',
      'Save changes',
    );

    expect(screen.getByText('1.7 × 10⁴')).toBeVisible();
  });

  it('deletes the sample', async () => {
    await renderSample();

    await pressButtons('Edit sample', 'Delete sample', 'Delete');

    expect(screen.getByText('No samples yet')).toBeVisible();
  });
});
