import { createSlice } from '@reduxjs/toolkit';

import type { PlateDraft } from '@/domain/plate/plate';

import { changeApplied } from './changeApplied';
import { batchLoaded } from './samplesSlice';

/** By plate id. */
const initialState: Record<string, PlateDraft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(batchLoaded, (state, { payload }) => {
      for (const draft of payload.drafts) {
        state[draft.plateId] = draft;
      }
    });
    builder.addCase(changeApplied, (state, { payload }) => {
      for (const [plateId, draft] of Object.entries(payload.drafts ?? {})) {
        if (draft) {
          state[plateId] = draft;
        } else {
          delete state[plateId];
        }
      }
    });
  },
});
