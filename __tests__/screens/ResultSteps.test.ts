import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButtons,
  readRecords,
  renderSample,
} from '../../test/app';
import { buildSample, WEIGHTED_COUNTS } from '../../test/builders/sample';

const ASSISTED_PLATE = {
  rawCount: 168,
  assistance: { suggestedCount: 170, addedCount: 3, removedCount: 5 },
};

const renderSteps = async (counts = WEIGHTED_COUNTS) => {
  const services = await renderSample(buildSample(counts));
  await pressButtons(/^Result:/);
  return services;
};

it.each([
  ['the reminder', WEIGHTED_COUNTS, /^A qualified analyst should check/],
  ['log₁₀ of the result', WEIGHTED_COUNTS, 'log₁₀ of the result: 4.28'],
  [
    'why a dilution is excluded',
    [['tntc'], [40]],
    'Above the upper limit of 300',
  ],
  ['a less-than bound', [[0]], '< 1.0 × 10²'],
  ['a warning', [[168, 21]], /differ more than replicates should/],
  ['the advice for spreaders', [['spreader']], /well-dried agar/],
  [
    'the bound of an over-range series',
    [['tntc']],
    'N > 300 / (1 × 0.01) = 30000',
  ],
  [
    'the advice for an inverted series',
    [[150], ['tntc']],
    /Check the plate labels/,
  ],
  ['the plates that remain', [[168], [null]], '10⁻³ · Plate 1'],
  [
    'an assisted count',
    [[ASSISTED_PLATE]],
    /170 suggested, 3 added, 5 removed/,
  ],
])('shows %s', async (_name, counts, expected) => {
  await renderSteps(counts);

  expect(screen.getByText(expected)).toBeVisible();
});

describe('"Mark as checked"', () => {
  it('stores the initials and the time', async () => {
    const services = await renderSteps();
    await fillField("Checker's initials", ' JT ');

    await pressButtons('Mark as checked');

    expect(readRecords(services, 'sample')[0].review).toEqual({
      initials: 'JT',
      time: expect.any(String),
    });
  });

  it('needs initials', async () => {
    await renderSteps();

    await pressButtons('Mark as checked');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your initials.');
  });

  it('is absent for an incomplete series', async () => {
    await renderSteps([[null]]);

    expect(screen.queryByText('Mark as checked')).toBeNull();
  });
});
