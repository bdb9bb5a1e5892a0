import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import {
  fillField,
  getButton,
  getSharedFiles,
  pressButtons,
  pressControl,
  renderApp,
  requestRowDeletion,
} from '../../test/app';
import { buildSample } from '../../test/builders/sample';
import { createFakeServices } from '../../test/fakes/services';

const buildAgedSample = (name, ageDays, counts = [[168]]) =>
  buildSample(counts, {
    name,
    createdAt: subDays(new Date(), ageDays).toISOString(),
  });

const SAMPLES = [
  buildAgedSample('Crème fraîche', 1),
  buildAgedSample('Minced beef', 0, [[null]]),
  buildAgedSample('Rinse water', 7),
];

const listRowNames = () =>
  screen
    .queryAllByText(/^(Crème|Minced|Rinse)/)
    .map(text => text.props.children);

/** Returns a function that lets the blocked load continue. */
const blockLoading = ({ keyValueStore }) => {
  let resolveKeys;
  jest.spyOn(keyValueStore, 'getAllKeys').mockReturnValueOnce(
    new Promise(resolve => {
      resolveKeys = resolve;
    }),
  );
  return () => act(async () => resolveKeys([...keyValueStore.values.keys()]));
};

describe('the list', () => {
  it('is newest first', async () => {
    await renderApp({ samples: SAMPLES });

    expect(listRowNames()).toEqual([
      'Minced beef',
      'Crème fraîche',
      'Rinse water',
    ]);
  });

  it('has a heading for each day', async () => {
    await renderApp({ samples: SAMPLES });

    expect(
      screen.getAllByRole('heading', { name: /^(Today|Yesterday|.* \d{4})$/ }),
    ).toHaveLength(3);
  });

  it('reads a row as one sentence', async () => {
    await renderApp({ samples: [buildSample()] });

    expect(getButton('Raw milk')).toHaveAccessibleName(
      'Raw milk, 8 Jan, 1.9 times 10 to the power 4 CFU per millilitre',
    );
  });

  it('shows a skeleton, not the empty state, while loading', async () => {
    const services = createFakeServices();
    blockLoading(services);

    await renderApp({ services });

    expect(screen.getByLabelText('Loading samples')).toBeVisible();
    expect(screen.queryByText('No samples yet')).toBeNull();
  });

  it('loads again after a failure', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.keyValueStore, 'getAllKeys')
      .mockRejectedValueOnce(new Error('I/O'));
    await renderApp({ samples: SAMPLES, services });

    await pressButtons('Try again');

    expect(listRowNames()).toHaveLength(3);
  });

  it('counts unreadable records in a notice', async () => {
    await renderApp({
      services: createFakeServices({
        'tenfold:sample:1': '{',
        'tenfold:sample:2': '[]',
      }),
    });

    expect(screen.getByText(/^2 records couldn't be read/)).toBeVisible();
  });

  it('keeps a sample when the back button cancels its deletion', async () => {
    const { backButton } = await renderApp({ samples: SAMPLES });
    await requestRowDeletion('Minced beef');

    await act(async () => backButton.pressButton());

    expect(listRowNames()).toHaveLength(3);
  });
});

describe('search', () => {
  it('lists only the matches', async () => {
    await renderApp({ samples: SAMPLES });

    await fillField('Search by name or test', 'CREME');

    expect(listRowNames()).toEqual(['Crème fraîche']);
  });

  it('filters by status', async () => {
    await renderApp({ samples: SAMPLES });

    await pressButtons('Filter');
    await pressControl('radio', 'Incomplete');

    expect(listRowNames()).toEqual(['Minced beef']);
  });

  it('says when nothing matches', async () => {
    await renderApp({ samples: SAMPLES });

    await fillField('Search by name or test', 'yoghurt');

    expect(screen.getByText('No matches')).toBeVisible();
  });
});

describe('export', () => {
  const waitForExportedNames = async services => {
    await waitFor(() =>
      expect(services.shareSheet.shareFiles).toHaveBeenCalled(),
    );
    return getSharedFiles(services)[0].content.match(/Crème|Minced|Rinse/g);
  };

  it.each([
    ['Today (1)', ['Minced']],
    ['Last 7 days (2)', ['Minced', 'Crème']],
    ['All listed (3)', ['Minced', 'Crème', 'Rinse']],
  ])('exports %s', async (range, expected) => {
    const services = await renderApp({ samples: SAMPLES });

    await pressButtons('Export', range);

    expect(await waitForExportedNames(services)).toEqual(expected);
  });

  it('exports only what the search lists', async () => {
    const services = await renderApp({ samples: SAMPLES });
    await fillField('Search by name or test', 'water');

    await pressButtons('Export', 'All listed (1)');

    expect(await waitForExportedNames(services)).toEqual(['Rinse']);
  });

  it('waits until every sample has loaded', async () => {
    const services = createFakeServices();
    const continueLoading = blockLoading(services);
    await renderApp({ samples: SAMPLES, services });
    await pressButtons('New sample');
    await fillField('Name', 'Butter');
    await pressButtons('Create sample', 'Back', 'Export');

    await continueLoading();

    expect(await screen.findByText('All listed (4)')).toBeVisible();
  });

  it('says how many samples are unreadable', async () => {
    await renderApp({
      samples: SAMPLES,
      services: createFakeServices({ 'tenfold:sample:1': '{' }),
    });

    await pressButtons('Export');

    expect(
      screen.getByText(/1 sample couldn't be read and will be left out/),
    ).toBeVisible();
  });

  it('reports a failed write', async () => {
    const { shareSheet } = await renderApp({ samples: SAMPLES });
    shareSheet.shareFiles.mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Export', 'Today (1)');

    expect(await screen.findByText("Couldn't export")).toBeVisible();
  });
});
