import { type Limits, STANDARD_LIMITS } from './limits';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MAX_INITIALS_LENGTH = 6;

export type Appearance = (typeof APPEARANCES)[number];

export type Settings = {
  limits: Limits;
  appearance: Appearance;
  /** Empty when not given. */
  initials: string;
};

export const DEFAULT_SETTINGS: Settings = {
  limits: STANDARD_LIMITS,
  appearance: 'system',
  initials: '',
};
