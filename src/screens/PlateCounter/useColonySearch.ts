import { useEffect, useMemo, useRef, useState } from 'react';
import type { SkImage } from '@shopify/react-native-skia';

import type { Candidate } from '@/domain/detection/candidates';
import {
  type CandidateFilter,
  DEFAULT_CANDIDATE_FILTER,
  filterCandidates,
} from '@/domain/detection/filterCandidates';
import type { DishOutline } from '@/domain/plate/geometry';
import type { PlateReading } from '@/domain/plate/plate';
import { listSuggestions } from '@/domain/plate/suggestions';
import { useLatestState } from '@/hooks/useLatestState';
import { useServices } from '@/hooks/useServices';
import {
  findColonies,
  type FindColoniesResult,
} from '@/services/detection/findColonies';

type SearchState =
  | { status: 'idle' }
  | { status: 'running'; progress: number }
  | { status: 'failed' }
  | FindColoniesResult;

export type ColonySearch = {
  state: SearchState;
  filter: CandidateFilter;
  /** The candidates that accepting would turn into marks. */
  suggestions: Candidate[];
  startSearch: (image: SkImage, dish: DishOutline) => void;
  changeFilter: (changes: Partial<CandidateFilter>) => void;
  acceptSuggestions: () => void;
  endSearch: () => void;
};

export const useColonySearch = (
  reading: PlateReading,
  onAccept: (suggestions: Candidate[]) => void,
): ColonySearch => {
  const { inferenceEngine } = useServices();
  const [state, setState, getState] = useLatestState((): SearchState => ({
    status: 'idle',
  }));
  const [filter, setFilter] = useState(DEFAULT_CANDIDATE_FILTER);
  const request = useRef<AbortController>(null);

  useEffect(() => () => request.current?.abort(), []);

  const suggestions = useMemo(
    () =>
      state.status === 'candidates'
        ? listSuggestions(filterCandidates(state.candidates, filter), reading)
        : [],
    [state, filter, reading],
  );

  const startSearch = async (
    image: SkImage,
    dish: DishOutline,
  ): Promise<void> => {
    request.current?.abort();
    request.current = new AbortController();
    const { signal } = request.current;
    const result = await findColonies({
      image,
      dish,
      inferenceEngine,
      signal,
      onProgress: progress => setState({ status: 'running', progress }),
    }).catch((): SearchState => ({ status: 'failed' }));
    if (!signal.aborted) {
      setState(result);
    }
  };

  return {
    state,
    filter,
    suggestions,
    startSearch: (image, dish) => void startSearch(image, dish),
    changeFilter: changes => setFilter(current => ({ ...current, ...changes })),
    acceptSuggestions: () => {
      if (getState().status === 'candidates') {
        setState({ status: 'idle' });
        onAccept(suggestions);
      }
    },
    endSearch: () => {
      request.current?.abort();
      setState({ status: 'idle' });
    },
  };
};
