import { useDeferredValue, useMemo, useState } from 'react';

import {
  type DaySection,
  type SampleFilter,
  searchSamples,
} from '@/domain/sample/search';
import { useAppSelector } from '@/store/hooks';
import { selectSampleIndex } from '@/store/selectors';

export type SampleSearch = {
  query: string;
  filter: SampleFilter;
  sections: DaySection[];
  setQuery: (query: string) => void;
  setFilter: (filter: SampleFilter) => void;
  clearSearch: () => void;
};

export const useSampleSearch = (): SampleSearch => {
  const index = useAppSelector(selectSampleIndex);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SampleFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(
    () => searchSamples(index, deferredQuery, filter),
    [index, deferredQuery, filter],
  );

  const clearSearch = (): void => {
    setQuery('');
    setFilter('all');
  };

  return { query, filter, sections, setQuery, setFilter, clearSearch };
};
