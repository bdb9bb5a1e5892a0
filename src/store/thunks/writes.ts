import { removePhotoFiles } from '@/services/photos/removePhotoFiles';
import type { Repositories } from '@/services/storage/types';
import type { AppThunk, RootState } from '@/store/createAppStore';
import {
  selectPhotoPaths,
  selectSettings,
  selectSummary,
} from '@/store/selectors';
import {
  changeApplied,
  type RecordChanges,
  type SampleChange,
} from '@/store/slices/changeApplied';
import {
  changeStored,
  SETTINGS_WRITE_KEY,
  writeFailed,
  writeSucceeded,
} from '@/store/slices/writesSlice';

/**
 * Resolves to whether storage acknowledged the write. It never rejects: a
 * failure stays in the store until `retryFailedWrites` or a later write succeeds.
 */
export type WriteThunk = AppThunk<Promise<boolean>>;

const listUsedPhotoPaths = (state: RootState, sampleId: string): string[] => {
  const summary = selectSummary(state, sampleId);
  return summary ? selectPhotoPaths(state, summary) : [];
};

const enqueueWrite =
  (key: string, write: () => Promise<void>): WriteThunk =>
  (dispatch, _getState, { enqueue }) =>
    enqueue(key, async () => {
      try {
        await write();
        dispatch(writeSucceeded(key));
        return true;
      } catch {
        dispatch(writeFailed(key));
        return false;
      }
    });

/** The sample goes first, so a draft is deleted only once its count is stored. */
const writeRecords = async (
  { sampleId, sample, drafts = {} }: SampleChange,
  { sampleRepository, draftRepository }: Repositories,
): Promise<void> => {
  if (sample === null) {
    return sampleRepository.delete(sampleId);
  }
  if (sample) {
    await sampleRepository.save(sample);
  }
  for (const [plateId, draft] of Object.entries(drafts)) {
    await (draft
      ? draftRepository.save(draft)
      : draftRepository.delete(sampleId, plateId));
  }
};

/** Writes the records, then removes the photos that they no longer use. */
const writePendingChange =
  (sampleId: string): WriteThunk =>
  (dispatch, getState, services) =>
    dispatch(
      enqueueWrite(sampleId, async () => {
        const change = getState().writes.pendingChanges[sampleId];
        if (!change) {
          return;
        }
        const usedPaths = listUsedPhotoPaths(getState(), sampleId);
        await writeRecords(change, services);
        // A change made during the write stays pending for its own write.
        if (getState().writes.pendingChanges[sampleId] === change) {
          dispatch(changeStored(sampleId));
        }
        await removePhotoFiles(
          services.fileStore,
          change.previousPhotoPaths.filter(path => !usedPaths.includes(path)),
        );
      }),
    );

/** Applies `changes` in memory at once, then writes them. */
export const commitChanges =
  (sampleId: string, changes: RecordChanges): WriteThunk =>
  (dispatch, getState) => {
    const previousPhotoPaths = listUsedPhotoPaths(getState(), sampleId);
    dispatch(changeApplied({ ...changes, sampleId, previousPhotoPaths }));
    return dispatch(writePendingChange(sampleId));
  };

export const writeSettings =
  (): WriteThunk =>
  (dispatch, getState, { settingsRepository }) =>
    dispatch(
      enqueueWrite(SETTINGS_WRITE_KEY, () =>
        settingsRepository.save(selectSettings(getState())),
      ),
    );

export const retryFailedWrites =
  (): WriteThunk => async (dispatch, getState) => {
    const results = await Promise.all(
      Object.keys(getState().writes.failedKeys).map(key =>
        dispatch(
          key === SETTINGS_WRITE_KEY
            ? writeSettings()
            : writePendingChange(key),
        ),
      ),
    );
    return results.every(Boolean);
  };
