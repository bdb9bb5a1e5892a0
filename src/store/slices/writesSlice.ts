import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeApplied, type SampleChange } from './changeApplied';

/** A write is keyed by its sample's id, or by this. */
export const SETTINGS_WRITE_KEY = 'settings';

type WritesState = {
  /** Everything that storage still lacks, merged into one change per sample. */
  pendingChanges: Record<string, SampleChange>;
  /** The keys whose latest write failed. */
  failedKeys: Record<string, true>;
};

const initialState: WritesState = { pendingChanges: {}, failedKeys: {} };

const mergeChanges = (
  earlier: SampleChange,
  later: SampleChange,
): SampleChange => ({
  ...earlier,
  ...later,
  drafts: { ...earlier.drafts, ...later.drafts },
  previousPhotoPaths: [
    ...new Set([...earlier.previousPhotoPaths, ...later.previousPhotoPaths]),
  ],
});

export const writesSlice = createSlice({
  name: 'writes',
  initialState,
  reducers: {
    changeStored: (state, { payload: sampleId }: PayloadAction<string>) => {
      delete state.pendingChanges[sampleId];
    },
    writeSucceeded: (state, { payload: key }: PayloadAction<string>) => {
      delete state.failedKeys[key];
    },
    writeFailed: (state, { payload: key }: PayloadAction<string>) => {
      state.failedKeys[key] = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(changeApplied, (state, { payload }) => {
      const earlier = state.pendingChanges[payload.sampleId];
      state.pendingChanges[payload.sampleId] = earlier
        ? mergeChanges(earlier, payload)
        : payload;
    });
  },
});

export const { changeStored, writeSucceeded, writeFailed } =
  writesSlice.actions;
