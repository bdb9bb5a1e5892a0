import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlateDraft } from '@/domain/plate/plate';
import type { DraftList } from '@/services/storage/types';

import { changeApplied } from './changeApplied';

type DraftsState = {
  byPlateId: Record<string, PlateDraft>;
  unreadableSampleIds: string[];
};

const initialState: DraftsState = { byPlateId: {}, unreadableSampleIds: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (state, { payload }: PayloadAction<DraftList>) => {
      for (const draft of payload.drafts) {
        state.byPlateId[draft.plateId] = draft;
      }
      state.unreadableSampleIds = payload.unreadableSampleIds;
    },
  },
  extraReducers: builder => {
    builder.addCase(changeApplied, (state, { payload }) => {
      for (const [plateId, draft] of Object.entries(payload.drafts ?? {})) {
        if (draft) {
          state.byPlateId[plateId] = draft;
        } else {
          delete state.byPlateId[plateId];
        }
      }
    });
  },
});

export const { draftsLoaded } = draftsSlice.actions;
