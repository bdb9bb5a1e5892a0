import { formatSortableDate } from '@/utils/dates';
import { foldText } from '@/utils/text';

import type { SampleSummary } from './sample';
import { getTestMethod, type TestMethod } from './setup';

const MAX_RECENT_TEST_COUNT = 6;

export type SampleFilter = 'all' | 'incomplete' | 'repeat' | 'unchecked';

/** A sample with the values that are too slow to derive on each keystroke. */
export type IndexedSample = {
  sample: SampleSummary;
  searchText: string;
  testKey: string;
  dayKey: string;
};

/** The samples of one calendar day; `time` is that of the newest. */
export type DaySection = { key: string; time: string; data: SampleSummary[] };

const FILTER_PREDICATES: Record<
  SampleFilter,
  (sample: SampleSummary) => boolean
> = {
  all: () => true,
  incomplete: sample => sample.status === 'incomplete',
  repeat: sample => sample.status === 'repeat',
  unchecked: sample => sample.review === null,
};

export const indexSample = (sample: SampleSummary): IndexedSample => {
  const testKey = foldText(sample.testName);
  return {
    sample,
    searchText: `${foldText(sample.name)} ${testKey}`,
    testKey,
    dayKey: formatSortableDate(sample.createdAt),
  };
};

/**
 * Finds the samples whose name or test contains every word of `query`, grouped
 * by day. `index` must be newest first.
 */
export const searchSamples = (
  index: IndexedSample[],
  query: string,
  filter: SampleFilter,
): DaySection[] => {
  const words = foldText(query).split(' ');
  const passesFilter = FILTER_PREDICATES[filter];
  const sections = new Map<string, DaySection>();
  for (const { sample, searchText, dayKey } of index) {
    if (
      passesFilter(sample) &&
      words.every(word => searchText.includes(word))
    ) {
      if (!sections.has(dayKey)) {
        sections.set(dayKey, { key: dayKey, time: sample.createdAt, data: [] });
      }
      sections.get(dayKey)?.data.push(sample);
    }
  }
  return [...sections.values()];
};

/** The method of the latest sample of each test. `index` is newest first. */
export const listRecentTests = (index: IndexedSample[]): TestMethod[] => {
  const latestSamples = new Map<string, SampleSummary>();
  for (const { sample, testKey } of index) {
    if (testKey && !latestSamples.has(testKey)) {
      latestSamples.set(testKey, sample);
    }
  }
  return [...latestSamples.values()]
    .slice(0, MAX_RECENT_TEST_COUNT)
    .map(getTestMethod);
};
