import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

// Every `time` is an ISO 8601 string, formatted in the phone's time zone.

/** "8 Jan" */
export const formatShortDate = (time: string): string => format(time, 'd MMM');

/** "8 Jan 2027" */
export const formatDate = (time: string): string => format(time, 'd MMM yyyy');

/** "8 Jan 2027, 14:05" */
export const formatDateAndTime = (time: string): string =>
  format(time, 'd MMM yyyy, HH:mm');

/** "2027-01-08" */
export const formatSortableDate = (time: string): string =>
  lightFormat(time, 'yyyy-MM-dd');

/** "2027-01-08 14:05" */
export const formatSortableTime = (time: string): string =>
  lightFormat(time, 'yyyy-MM-dd HH:mm');

/** 0 for today, 1 for yesterday. */
export const getAgeInDays = (time: string, nowMs: number): number =>
  differenceInCalendarDays(nowMs, time);

/** "Today", "Yesterday" or "Wed 6 Jan 2027". */
export const formatDayHeading = (time: string, nowMs: number): string =>
  ['Today', 'Yesterday'][getAgeInDays(time, nowMs)] ??
  format(time, 'EEE d MMM yyyy');
