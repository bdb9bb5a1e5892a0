import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import {
  type DaySection,
  type SampleFilter,
  searchSamples,
} from '@/domain/sample/search';
import { selectSampleIndex } from '@/store/selectors';

import { useFocusedSelector } from './useFocusedSelector';

export type SampleSearch = {
  query: string;
  filter: SampleFilter;
  sections: DaySection[];
  setQuery: (query: string) => void;
  setFilter: (filter: SampleFilter) => void;
  clearSearch: () => void;
};

export const useSampleSearch = (): SampleSearch => {
  const index = useFocusedSelector(selectSampleIndex);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SampleFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(
    () => searchSamples(index, deferredQuery, filter),
    [index, deferredQuery, filter],
  );

  const clearSearch = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);

  return { query, filter, sections, setQuery, setFilter, clearSearch };
};
