import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AppDispatch } from '@/store/createAppStore';
import { useAppDispatch } from '@/store/hooks';
import type { WriteThunk } from '@/store/thunks/writes';

const WRITE_INTERVAL_MS = 500;

export type DraftWriter = {
  /** Dispatches `write` within the interval, unless a later one replaces it. */
  scheduleWrite: (write: WriteThunk) => void;
  /** Dispatches the scheduled write now; resolves when all writes have ended. */
  flushWrite: () => Promise<unknown>;
  cancelWrite: () => void;
};

/** A throttle, not a debounce: steady tapping must not postpone the write. */
const createDraftWriter = (dispatch: AppDispatch): DraftWriter => {
  let scheduledWrite: WriteThunk | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();

  const cancelWrite = (): void => {
    clearTimeout(timer);
    timer = undefined;
    scheduledWrite = undefined;
  };

  const flushWrite = (): Promise<unknown> => {
    if (scheduledWrite) {
      lastWrite = dispatch(scheduledWrite);
    }
    cancelWrite();
    return lastWrite;
  };

  const scheduleWrite = (write: WriteThunk): void => {
    scheduledWrite = write;
    timer ??= setTimeout(() => void flushWrite(), WRITE_INTERVAL_MS);
  };

  return { scheduleWrite, flushWrite, cancelWrite };
};

/** Also flushes when the app leaves the foreground, and on unmount. */
export const useDraftWriter = (): DraftWriter => {
  const dispatch = useAppDispatch();
  const [writer] = useState(() => createDraftWriter(dispatch));

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void writer.flushWrite(),
    );
    return () => {
      subscription.remove();
      void writer.flushWrite();
    };
  }, [writer]);

  return writer;
};
