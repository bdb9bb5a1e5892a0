export const SETTINGS_KEY = 'tenfold:settings';
export const SAMPLE_KEY_PREFIX = 'tenfold:sample:';
export const DRAFT_KEY_PREFIX = 'tenfold:draft:';

export const getSampleKey = (sampleId: string): string =>
  SAMPLE_KEY_PREFIX + sampleId;

export const getDraftKeyPrefix = (sampleId: string): string =>
  `${DRAFT_KEY_PREFIX}${sampleId}:`;

export const getDraftKey = (sampleId: string, plateId: string): string =>
  getDraftKeyPrefix(sampleId) + plateId;

/** Accepts a sample key or a draft key. */
export const getSampleIdOfKey = (key: string): string =>
  key.split(':')[2] ?? '';

export const filterKeys = (keys: string[], prefix: string): string[] =>
  keys.filter(key => key.startsWith(prefix));
