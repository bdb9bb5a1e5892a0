import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { PlateDraft } from '@/domain/plate/plate';
import { listPlates } from '@/domain/sample/plates';
import type { Sample, SampleSummary } from '@/domain/sample/sample';
import { indexSample, listRecentTests } from '@/domain/sample/search';
import type { Settings } from '@/domain/settings';

import type { RootState } from './createAppStore';

const getIndexedSample = weakMapMemoize(indexSample);

export const selectSettings = (state: RootState): Settings =>
  state.settings.values;

export const selectSummaries = (state: RootState): SampleSummary[] =>
  state.samples.summaries;

export const selectSampleIndex = createSelector(selectSummaries, summaries =>
  summaries.map(summary => getIndexedSample(summary)),
);

export const selectRecentTests = createSelector(
  selectSampleIndex,
  listRecentTests,
);

export const selectSummary = (
  state: RootState,
  sampleId: string,
): SampleSummary | undefined =>
  state.samples.summaries.find(({ id }) => id === sampleId);

export const selectOpenSample = (
  state: RootState,
  sampleId: string,
): Sample | undefined =>
  state.samples.openSamples.find(({ id }) => id === sampleId);

export const selectDrafts = (state: RootState): Record<string, PlateDraft> =>
  state.drafts;

export const selectSampleDrafts = (
  state: RootState,
  sampleId: string,
): PlateDraft[] =>
  Object.values(selectDrafts(state)).filter(
    draft => draft.sampleId === sampleId,
  );

/** The photos that `sample` and its drafts use. */
export const selectPhotoPaths = (
  state: RootState,
  sample: SampleSummary,
): string[] =>
  [
    ...listPlates(sample).map(({ plate }) => plate),
    ...selectSampleDrafts(state, sample.id).map(({ reading }) => reading),
  ].flatMap(({ photoPath }) => photoPath ?? []);

export const selectUnreadableCount = (state: RootState): number =>
  state.samples.unreadableIds.length +
  state.samples.unreadableDraftOwnerIds.length;

export const selectHasFailedWrite = (state: RootState): boolean =>
  Object.keys(state.writes.failedKeys).length > 0;
