import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  matchPlate,
  pressButtons,
  pressControl,
  readFirstPlate,
} from '../../../test/app';
import { renderCounter } from '../../../test/counter';

it('scales a typed sector count', async () => {
  await renderCounter();

  await fillField('Colonies counted', ' 42 ');
  await pressControl('radio', 'Quarter');

  expect(screen.getByText('raw 42 × 4 = 168')).toBeVisible();
});

it('saves a cleared count as uncounted', async () => {
  const services = await renderCounter(168);

  await fillField('Colonies counted', '');
  await pressButtons('Save');

  expect(readFirstPlate(services)).toMatchObject({
    rawCount: null,
    countedAt: null,
  });
});

it.each(['14 25', '10000'])('does not save "%s"', async text => {
  const services = await renderCounter(168);

  await fillField('Colonies counted', text);
  await pressButtons('Save', 'OK');

  expect(readFirstPlate(services).rawCount).toBe(168);
});

it('does not save zero in a sector', async () => {
  const services = await renderCounter({ rawCount: 42, sector: 4 });

  await fillField('Colonies counted', '0');
  await pressButtons('Save', 'OK');

  expect(readFirstPlate(services).rawCount).toBe(42);
});

it('restores the count when a flag is turned off', async () => {
  await renderCounter({ rawCount: 168, tntc: true });

  await pressControl('checkbox', 'Too many to count');

  expect(screen.getByText('raw 168 × 1 = 168')).toBeVisible();
});

it('allows one flag at a time', async () => {
  await renderCounter('tntc');

  await pressControl('checkbox', 'Spreader');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
    'Spreader',
  );
});

describe('going back', () => {
  it('does not ask when nothing changed', async () => {
    await renderCounter(168);

    await pressButtons('Back');

    expect(getButton('Type counts')).toBeVisible();
  });

  it.each([
    ['Save', '68'],
    ['Discard', '168'],
  ])('with %s leaves the count %s', async (choice, expected) => {
    await renderCounter(168);
    await fillField('Colonies counted', '68');

    await pressButtons('Back', choice);

    expect(getButton(matchPlate(-2, 1))).toHaveTextContent(expected);
  });

  it('with Keep counting stays on the count', async () => {
    await renderCounter(168);
    await fillField('Colonies counted', '68');

    await pressButtons('Back', 'Keep counting');

    expect(screen.getByLabelText('Colonies counted')).toHaveDisplayValue('68');
  });
});
