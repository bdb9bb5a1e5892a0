import type { Outcome, Result } from '@/domain/counting/types';
import type { Limits } from '@/domain/limits';
import type { Plate } from '@/domain/plate/plate';

export const UNITS = ['mL', 'g'] as const;

export type Unit = (typeof UNITS)[number];

export type SampleStatus = 'incomplete' | 'reported' | 'repeat';

export type Dilution<P = Plate> = {
  id: string;
  /** The dilution factor is 10 to this power: 0 to −10. */
  exponent: number;
  order: number;
  plates: P[];
};

/** When a change was made (ISO 8601) and by whom; `initials` may be empty. */
export type Attribution = { time: string; initials: string };

/** One change. Values are stored as the text that the analyst saw. */
export type HistoryEntry = Attribution & {
  subject: string;
  previousValue: string;
  newValue: string;
};

export type Sample = {
  id: string;
  name: string;
  /** Empty when not given. */
  testName: string;
  /** Empty when not given. */
  note: string;
  unit: Unit;
  volumeMl: number;
  createdAt: string;
  updatedAt: string;
  limitsSnapshot: Limits;
  /** Least diluted first. */
  dilutions: Dilution[];
  /** Set by "Mark as checked"; cleared by any later entry in `history`. */
  review: Attribution | null;
  /** Append-only, oldest first. */
  history: HistoryEntry[];
  status: SampleStatus;
  /** Null while the series is incomplete. */
  result: Result | null;
};

export type PlateSummary = Omit<Plate, 'marks'>;

/** A sample without its marks, history and steps. It cannot be saved. */
export type SampleSummary = Omit<Sample, 'dilutions' | 'history' | 'result'> & {
  dilutions: Dilution<PlateSummary>[];
  result: Outcome | null;
};

const summarizeResult = ({ steps, decisions, ...outcome }: Result): Outcome =>
  outcome;

export const summarizeSample = (sample: Sample): SampleSummary => {
  const { history, dilutions, result, ...fields } = sample;
  return {
    ...fields,
    dilutions: dilutions.map(dilution => ({
      ...dilution,
      plates: dilution.plates.map(({ marks, ...plate }) => plate),
    })),
    result: result && summarizeResult(result),
  };
};
