import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  matchPlate,
  openSettings,
  pressButtons,
  pressControl,
  readRecords,
  renderApp,
  renderSample,
} from '../../test/app';
import { buildSample } from '../../test/builders/sample';

const renderFromFirstDilution = counts =>
  renderSample(buildSample(counts, { firstExponent: -1 }));

const getBracket = () => screen.getByRole('img', { name: /^Kept:/ });

describe('check 1: empty start', () => {
  it('shows "No samples yet"', async () => {
    await renderApp();

    expect(screen.getByText('No samples yet')).toBeVisible();
  });

  it('stores no data', async () => {
    const { keyValueStore } = await renderApp();

    expect(keyValueStore.values.size).toBe(0);
  });
});

describe('check 2: weighted mean', () => {
  it('shows 1.9 × 10⁴ CFU/mL for the entered counts', async () => {
    await renderApp();
    await pressButtons('New sample');
    await fillField('Name', 'Raw milk');
    await pressButtons(
      'First dilution: decrease',
      'Dilution steps: decrease',
      'Create sample',
      matchPlate(-2, 1),
    );

    for (const count of ['168', '215', '14']) {
      await fillField('Colonies counted', count);
      await pressButtons('Save and next plate');
    }
    await fillField('Colonies counted', '25');
    await pressButtons('Save');

    expect(getButton(/^Result:/)).toHaveTextContent(/1\.9 × 10⁴CFU\/mL/);
  });

  it('brackets 10⁻² and 10⁻³', async () => {
    await renderSample();

    expect(getBracket()).toHaveAccessibleName(
      'Kept: 10 to the power minus 2 and 10 to the power minus 3',
    );
  });

  it('derives 19182 from 422 / (1 × 2.2 × 0.01)', async () => {
    await renderSample();

    await pressButtons(/^Result:/);

    expect(
      screen.getByLabelText('422 divided by 1 × 2.2 × 0.01'),
    ).toBeVisible();
    expect(screen.getByText('= 19182')).toBeVisible();
  });
});

describe('check 4: TNTC moves the bracket', () => {
  it('recomputes the result from 10⁻³', async () => {
    await renderSample();

    for (const number of [1, 2]) {
      await pressButtons(matchPlate(-2, number));
      await pressControl('checkbox', 'Too many to count');
      await pressButtons('Save');
    }

    expect(getBracket()).toHaveAccessibleName('Kept: 10 to the power minus 3');
    expect(screen.getByText('2.0 × 10⁴')).toBeVisible();
  });
});

describe('check 5: confidence branch', () => {
  it('uses 10⁻¹ alone, for 3.2 × 10³', async () => {
    await renderFromFirstDilution([[320], [9]]);

    await pressButtons(/^Result:/);

    expect(screen.getByText('10⁻¹ is used alone.')).toBeVisible();
    expect(screen.getByText('3.2 × 10³')).toBeVisible();
  });
});

describe('check 6: repeat', () => {
  it('shows "Repeat the test" with no value', async () => {
    await renderFromFirstDilution([[400], [5]]);

    expect(screen.getByText('Repeat the test')).toBeVisible();
    expect(screen.queryByText(/× 10|CFU/)).toBeNull();
  });
});

describe('check 7: estimated', () => {
  it('marks 3.0 × 10¹ as estimated', async () => {
    await renderFromFirstDilution([[4, 2]]);

    expect(getButton(/^Result:/)).toHaveTextContent(
      /3\.0 × 10¹CFU\/mLEstimated/,
    );
  });
});

describe('check 8: custom limits', () => {
  it('gives a new sample the saved limits', async () => {
    const services = await renderApp();
    await openSettings();
    await fillField('Lower countable limit', '15');
    await fillField('Upper countable limit', '150');

    await pressButtons('Save limits', /^Samples, tab/, 'New sample');
    await fillField('Name', 'Raw milk');
    await pressButtons('Create sample');

    expect(readRecords(services, 'sample')).toMatchObject([
      { limitsSnapshot: { lower: 15, upper: 150 } },
    ]);
  });

  it('rejects a lower limit above the upper', async () => {
    await renderApp();
    await openSettings();

    await fillField('Lower countable limit', '200');
    await fillField('Upper countable limit', '150');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Lower must be less than upper (150).',
    );
    expect(getButton('Save limits')).toBeDisabled();
  });
});
