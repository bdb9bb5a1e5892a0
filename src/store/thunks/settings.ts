import type { Settings } from '@/domain/settings';
import type { AppThunk } from '@/store/createAppStore';
import {
  settingsChanged,
  settingsLoaded,
  settingsLoadFailed,
} from '@/store/slices/settingsSlice';

import { writeSettings, type WriteThunk } from './writes';

export const loadSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { settingsRepository }) => {
    try {
      dispatch(settingsLoaded(await settingsRepository.get()));
    } catch {
      dispatch(settingsLoadFailed());
    }
  };

export const changeSettings =
  (changes: Partial<Settings>): WriteThunk =>
  async (dispatch, getState) => {
    dispatch(settingsChanged(changes));
    return getState().settings.status === 'loaded' && dispatch(writeSettings());
  };
