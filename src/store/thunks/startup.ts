import {
  getOwnerSampleId,
  listPhotoFiles,
  PHOTO_DIRECTORY,
} from '@/domain/plate/photoPaths';
import type { SampleBatch } from '@/services/storage/types';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectPhotoPaths } from '@/store/selectors';
import {
  batchLoaded,
  loadFailed,
  loadFinished,
  loadRestarted,
} from '@/store/slices/samplesSlice';

import { loadSettings } from './settings';

/** Files that no record uses, and that no unreadable or active record might. */
const findOrphanedFiles = (state: RootState, paths: string[]): string[] => {
  const { summaries, unreadableIds, activeIds } = state.samples;
  const protectedIds = new Set([
    ...unreadableIds,
    ...state.samples.unreadableDraftOwnerIds,
    ...Object.keys(activeIds),
  ]);
  const usedPaths = new Set(
    summaries
      .flatMap(summary => selectPhotoPaths(state, summary))
      .flatMap(listPhotoFiles),
  );
  return paths.filter(
    path => !usedPaths.has(path) && !protectedIds.has(getOwnerSampleId(path)),
  );
};

/** Requires every record to be loaded. The next launch retries any failure. */
const removeOrphanedFiles =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { fileStore }) => {
    const paths = await fileStore.list(PHOTO_DIRECTORY).catch(() => []);
    await Promise.allSettled(
      findOrphanedFiles(getState(), paths).map(path => fileStore.remove(path)),
    );
  };

const omitActiveSamples = (
  batch: SampleBatch,
  { samples: { activeIds } }: RootState,
): SampleBatch => ({
  ...batch,
  summaries: batch.summaries.filter(({ id }) => !activeIds[id]),
  drafts: batch.drafts.filter(({ sampleId }) => !activeIds[sampleId]),
});

export const loadSamples =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { sampleRepository }) => {
    try {
      await sampleRepository.list(batch =>
        dispatch(batchLoaded(omitActiveSamples(batch, getState()))),
      );
    } catch {
      dispatch(loadFailed());
      return;
    }
    dispatch(loadFinished());
    await dispatch(removeOrphanedFiles());
  };

/** Does nothing unless the last load failed, so a double tap loads once. */
export const retryLoad =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (getState().samples.loadStatus === 'failed') {
      dispatch(loadRestarted());
      await dispatch(loadSamples());
    }
  };

/** Loads every record, and removes the temporary files of earlier launches. */
export const startApp =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { photoPicker, shareSheet }) =>
    Promise.allSettled([
      dispatch(loadSettings()),
      dispatch(loadSamples()),
      photoPicker.removeTemporaryFiles(),
      shareSheet.removeExports(),
    ]);
