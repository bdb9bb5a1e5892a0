import { applyReview } from '@/domain/sample/edits';
import {
  indexSample,
  listRecentTests,
  searchSamples,
} from '@/domain/sample/search';

import { ATTRIBUTION, buildSample } from '../../../test/builders/sample';

const INDEX = [
  applyReview(
    buildSample([[168]], {
      name: 'Crème fraîche',
      testName: 'Coliforms',
      volumeMl: 0.1,
    }),
    ATTRIBUTION,
  ),
  buildSample([['tntc']], { name: 'Smør (lot 2)', testName: 'coliforms' }),
  buildSample([[null]], { name: 'Water' }),
].map(indexSample);

it.each([
  [' CREME ', 'all', ['Crème fraîche']],
  ['smor', 'all', ['Smør (lot 2)']],
  ['(lot', 'all', ['Smør (lot 2)']],
  ['colif', 'all', ['Crème fraîche', 'Smør (lot 2)']],
  ['coliforms crème', 'all', ['Crème fraîche']],
  ['', 'incomplete', ['Water']],
  ['', 'repeat', ['Smør (lot 2)']],
  ['', 'unchecked', ['Smør (lot 2)', 'Water']],
])('finds "%s" with the filter %s', (query, filter, expected) => {
  const sections = searchSamples(INDEX, query, filter);

  expect(
    sections.flatMap(({ data }) => data.map(sample => sample.name)),
  ).toEqual(expected);
});

it('lists each test once, with the method of its latest sample', () => {
  expect(listRecentTests(INDEX)).toMatchObject([
    { testName: 'Coliforms', volumeMl: 0.1 },
  ]);
});
