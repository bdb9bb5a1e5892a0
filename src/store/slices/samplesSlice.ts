import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type Sample,
  type SampleSummary,
  summarizeSample,
} from '@/domain/sample/sample';
import type { SampleBatch } from '@/services/storage/types';

import { changeApplied } from './changeApplied';

/** The navigation stack shows at most two samples at once. */
const MAX_OPEN_SAMPLE_COUNT = 3;

export type LoadStatus = 'loading' | 'loaded' | 'failed';

type SamplesState = {
  loadStatus: LoadStatus;
  loadProgress: number;
  /** Newest first. */
  summaries: SampleSummary[];
  unreadableIds: string[];
  unreadableDraftOwnerIds: string[];
  /** Samples held with their marks, most recently used first. */
  openSamples: Sample[];
  /**
   * Samples opened, created or deleted since launch. Memory may be ahead of
   * storage for these, so loading and cleanup skip them.
   */
  activeIds: Record<string, true>;
};

const initialState: SamplesState = {
  loadStatus: 'loading',
  loadProgress: 0,
  summaries: [],
  unreadableIds: [],
  unreadableDraftOwnerIds: [],
  openSamples: [],
  activeIds: {},
};

const cacheSample = (state: SamplesState, sample: Sample): void => {
  const others = state.openSamples.filter(({ id }) => id !== sample.id);
  state.openSamples = [sample, ...others].slice(0, MAX_OPEN_SAMPLE_COUNT);
};

const upsertSummary = (state: SamplesState, summary: SampleSummary): void => {
  // Ids sort by time, so the search ends at the first sample that is not newer.
  const index = state.summaries.findIndex(({ id }) => id <= summary.id);
  if (index < 0) {
    state.summaries.push(summary);
  } else {
    const replacedCount = state.summaries[index]?.id === summary.id ? 1 : 0;
    state.summaries.splice(index, replacedCount, summary);
  }
};

const removeById = (samples: { id: string }[], sampleId: string): void => {
  const index = samples.findIndex(({ id }) => id === sampleId);
  if (index >= 0) {
    samples.splice(index, 1);
  }
};

export const samplesSlice = createSlice({
  name: 'samples',
  initialState,
  reducers: {
    loadRestarted: state => {
      state.loadStatus = 'loading';
    },
    batchLoaded: (state, { payload }: PayloadAction<SampleBatch>) => {
      state.summaries.push(...payload.summaries);
      state.unreadableIds.push(...payload.unreadableIds);
      state.unreadableDraftOwnerIds.push(...payload.unreadableDraftOwnerIds);
      state.loadProgress = payload.progress;
    },
    loadFinished: state => {
      state.loadStatus = 'loaded';
    },
    loadFailed: state => {
      state.loadStatus = 'failed';
    },
    sampleOpened: (state, { payload }: PayloadAction<Sample>) => {
      state.activeIds[payload.id] = true;
      cacheSample(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(changeApplied, (state, { payload }) => {
      state.activeIds[payload.sampleId] = true;
      if (payload.sample) {
        cacheSample(state, payload.sample);
        upsertSummary(state, summarizeSample(payload.sample));
      } else if (payload.sample === null) {
        removeById(state.openSamples, payload.sampleId);
        removeById(state.summaries, payload.sampleId);
      }
    });
  },
});

export const {
  loadRestarted,
  batchLoaded,
  loadFinished,
  loadFailed,
  sampleOpened,
} = samplesSlice.actions;
