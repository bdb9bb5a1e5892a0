import { parseWholeNumber } from '@/utils/parseNumber';

import { MAX_RAW_COUNT, type Sector } from './plate';

/** Null for empty `text`, which means uncounted; undefined for invalid text. */
export const parseRawCount = (text: string): number | null | undefined => {
  if (text.trim() === '') {
    return null;
  }
  const rawCount = parseWholeNumber(text);
  return rawCount === null || rawCount > MAX_RAW_COUNT ? undefined : rawCount;
};

export const getCountError = (
  text: string,
  sector: Sector,
): string | undefined => {
  const rawCount = parseRawCount(text);
  if (rawCount === undefined) {
    return 'Enter a whole number from 0 to 9999, in digits only.';
  }
  if (rawCount === 0 && sector > 1) {
    return 'Only a whole plate can show no growth. Choose Whole, or count a larger sector.';
  }
  return undefined;
};
