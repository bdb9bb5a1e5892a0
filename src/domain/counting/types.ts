import type { PlateCount } from '@/domain/plate/plate';

export type SeriesPlate = PlateCount & { id: string };

export type SeriesDilution = {
  id: string;
  exponent: number;
  plates: SeriesPlate[];
};

/** The part of a sample that the rule reads. */
export type DilutionSeries = {
  /** At most three decimals. */
  volumeMl: number;
  /** Least diluted first. */
  dilutions: SeriesDilution[];
};

export type NumericBranch =
  'weighted' | 'single-conf' | 'estimated' | 'less-than';

export type RepeatReason =
  'all-spreaders' | 'over-range' | 'confidence-failed' | 'inverted-series';

export type WarningCode =
  | 'replicate-mismatch'
  | 'dilution-mismatch'
  | 'low-sector-count'
  | 'very-low-count'
  | 'spreader-growth';

/** Doubtful input. A warning never changes the number. */
export type ResultWarning = { code: WarningCode; message: string };

/** `mantissa` × 10^`exponent`, with `mantissa` from 1.0 to 9.9. */
export type RoundedFigure = { mantissa: number; exponent: number };

export type NumericOutcome = RoundedFigure & {
  branch: NumericBranch;
  keptDilutionIds: string[];
  /** Unrounded CFU per mL or g; the bound for `less-than`. */
  value: number;
  estimated: boolean;
  /** ΣC */
  colonyCount: number;
  /** Usable plates in the kept dilutions. */
  plateCount: number;
  warnings: ResultWarning[];
};

export type RepeatOutcome = {
  branch: 'repeat';
  repeatReason: RepeatReason;
  keptDilutionIds: string[];
  value: null;
  estimated: false;
  warnings: ResultWarning[];
};

/** A result without its derivation. */
export type Outcome = NumericOutcome | RepeatOutcome;

export type Fraction = { numerator: string; denominator: string };

type StepFields = {
  title: string;
  /** With its values filled in; empty when the step calculates nothing. */
  formula: string;
  values: Record<string, number>;
  outcome: string;
};

export type CalculationStep = StepFields & {
  kind: 'calculation';
  /** The start of the equation: "N =" or "N <". */
  prefix: string;
  /** Equal fractions, from symbols to numbers. */
  fractions: Fraction[];
};

export type Step =
  | CalculationStep
  | (StepFields & { kind: 'selection' | 'confidence' | 'rounding' | 'repeat' });

/** Why a dilution was kept or excluded. */
export type DilutionDecision = {
  dilutionId: string;
  isKept: boolean;
  /** One or two words, for a table cell. */
  label: string;
  reason: string;
  /** One sentence per plate that is excluded for a reason of its own. */
  plateReasons: string[];
};

export type Result = Outcome & { decisions: DilutionDecision[]; steps: Step[] };
