import type { PlateDraft } from '@/domain/plate/plate';
import { applyReading, applyReview, applySetup } from '@/domain/sample/edits';
import { listPlatesOutside } from '@/domain/sample/plates';
import type { Attribution, Sample } from '@/domain/sample/sample';
import type { SampleSetup } from '@/domain/sample/setup';
import type { AppThunk, RootState } from '@/store/createAppStore';
import {
  selectOpenSample,
  selectSampleDrafts,
  selectSettings,
  selectSummary,
} from '@/store/selectors';
import { sampleOpened } from '@/store/slices/samplesSlice';

import { commitChanges, type WriteThunk } from './writes';

const getOpenSample = (state: RootState, sampleId: string): Sample => {
  const sample = selectOpenSample(state, sampleId);
  if (!sample) {
    throw new Error(`Sample ${sampleId} was edited before openSample resolved`);
  }
  return sample;
};

const createAttribution = (state: RootState): Attribution => ({
  time: new Date().toISOString(),
  initials: selectSettings(state).initials,
});

const createDraftDeletions = (plateIds: string[]): Record<string, null> =>
  Object.fromEntries(plateIds.map(plateId => [plateId, null]));

/** Loads a sample with its marks, for editing. Resolves to whether it is open. */
export const openSample =
  (sampleId: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { enqueue, sampleRepository }) =>
    // In the write queue, so that storage cannot change during the read.
    enqueue(sampleId, async () => {
      const stored = await sampleRepository.get(sampleId).catch(() => null);
      const { sample = stored } =
        getState().writes.pendingChanges[sampleId] ?? {};
      if (sample) {
        dispatch(sampleOpened(sample));
      }
      return sample !== null;
    });

export const addSample = (sample: Sample): WriteThunk =>
  commitChanges(sample.id, { sample });

export const changeSetup =
  (sampleId: string, setup: SampleSetup): WriteThunk =>
  (dispatch, getState) => {
    const sample = getOpenSample(getState(), sampleId);
    const removedPlates = listPlatesOutside(sample, setup);
    return dispatch(
      commitChanges(sampleId, {
        sample: applySetup(sample, setup, createAttribution(getState())),
        drafts: createDraftDeletions(removedPlates.map(({ id }) => id)),
      }),
    );
  };

/** Makes `reading` the plate's saved count, and deletes the plate's draft. */
export const savePlate =
  ({ sampleId, plateId, reading }: PlateDraft): WriteThunk =>
  (dispatch, getState) => {
    const sample = getOpenSample(getState(), sampleId);
    const attribution = createAttribution(getState());
    return dispatch(
      commitChanges(sampleId, {
        sample: applyReading(sample, plateId, reading, attribution),
        drafts: createDraftDeletions([plateId]),
      }),
    );
  };

export const reviewSample =
  (sampleId: string, initials: string): WriteThunk =>
  (dispatch, getState) => {
    const review = { ...createAttribution(getState()), initials };
    const sample = applyReview(getOpenSample(getState(), sampleId), review);
    return dispatch(commitChanges(sampleId, { sample }));
  };

export const deleteSample =
  (sampleId: string): WriteThunk =>
  (dispatch, getState) => {
    const drafts = selectSampleDrafts(getState(), sampleId);
    return dispatch(
      commitChanges(sampleId, {
        sample: null,
        drafts: createDraftDeletions(drafts.map(({ plateId }) => plateId)),
      }),
    );
  };

/** Does nothing when the draft's sample has been deleted. */
export const saveDraft =
  (draft: PlateDraft): WriteThunk =>
  async (dispatch, getState) =>
    selectSummary(getState(), draft.sampleId) !== undefined &&
    dispatch(
      commitChanges(draft.sampleId, { drafts: { [draft.plateId]: draft } }),
    );

export const discardDraft = (sampleId: string, plateId: string): WriteThunk =>
  commitChanges(sampleId, { drafts: createDraftDeletions([plateId]) });
