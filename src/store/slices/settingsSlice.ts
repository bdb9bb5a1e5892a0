import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

type SettingsState = {
  /** While `unreadable`, the defaults apply and the record is not written. */
  status: 'loading' | 'loaded' | 'unreadable';
  values: Settings;
};

const initialState: SettingsState = {
  status: 'loading',
  values: DEFAULT_SETTINGS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (state, { payload }: PayloadAction<Settings>) => {
      state.status = 'loaded';
      state.values = payload;
    },
    settingsLoadFailed: state => {
      state.status = 'unreadable';
    },
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state.values, payload);
      // Saving limits is the analyst's decision to replace an unreadable record.
      if (payload.limits) {
        state.status = 'loaded';
      }
    },
  },
});

export const { settingsLoaded, settingsLoadFailed, settingsChanged } =
  settingsSlice.actions;
