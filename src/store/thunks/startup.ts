import {
  getOwnerSampleId,
  listPhotoFiles,
  PHOTO_DIRECTORY,
} from '@/domain/plate/photoPaths';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectPhotoPaths } from '@/store/selectors';
import { draftsLoaded } from '@/store/slices/draftsSlice';
import {
  batchLoaded,
  loadFailed,
  loadFinished,
  loadStarted,
} from '@/store/slices/samplesSlice';

import { loadSettings } from './settings';

/** Files that no record uses, and that no unreadable or active record might. */
const findOrphanedFiles = (state: RootState, paths: string[]): string[] => {
  const { summaries, unreadableIds, activeIds } = state.samples;
  const protectedIds = new Set([
    ...unreadableIds,
    ...state.drafts.unreadableSampleIds,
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

/** Loads the drafts first, so that no plate can open without its draft. */
export const loadSamples =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { draftRepository, sampleRepository }) => {
    dispatch(loadStarted());
    try {
      const list = await draftRepository.list();
      const { activeIds } = getState().samples;
      const drafts = list.drafts.filter(({ sampleId }) => !activeIds[sampleId]);
      dispatch(draftsLoaded({ ...list, drafts }));
      await sampleRepository.list(batch => dispatch(batchLoaded(batch)));
    } catch {
      dispatch(loadFailed());
      return;
    }
    dispatch(loadFinished());
    await dispatch(removeOrphanedFiles());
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
