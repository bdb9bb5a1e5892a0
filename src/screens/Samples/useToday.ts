import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startOfToday } from 'date-fns/startOfToday';

const REFRESH_INTERVAL_MS = 60_000;

/** The start of the current day, in ms. It follows midnight on an open app. */
export const useToday = (): number => {
  const [todayMs, setTodayMs] = useState(() => startOfToday().getTime());

  useEffect(() => {
    const refreshToday = (): void => setTodayMs(startOfToday().getTime());
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return todayMs;
};
