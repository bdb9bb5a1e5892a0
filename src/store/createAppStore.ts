import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';
import { createKeyedQueue, type KeyedQueue } from '@/utils/keyedQueue';

import { draftsSlice } from './slices/draftsSlice';
import { samplesSlice } from './slices/samplesSlice';
import { settingsSlice } from './slices/settingsSlice';
import { writesSlice } from './slices/writesSlice';

const reducer = combineSlices(
  draftsSlice,
  samplesSlice,
  settingsSlice,
  writesSlice,
);

type ThunkServices = Services & { enqueue: KeyedQueue };

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppThunk<T> = ThunkAction<
  T,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const createAppStore = (services: Services): AppStore =>
  configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, enqueue: createKeyedQueue() } },
        // Both checks traverse every sample on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
