import { v4 as createRandomId, v7 as createOrderedId } from 'uuid';

import { calculateResult } from '@/domain/counting/calculateResult';
import type { Result } from '@/domain/counting/types';
import {
  EMPTY_READING,
  isPlateComplete,
  type Plate,
  type PlateReading,
} from '@/domain/plate/plate';
import { formatPlateCount } from '@/domain/plate/plateText';

import { listHistoryEntries } from './history';
import type { Attribution, Dilution, Sample, SampleStatus } from './sample';
import type { SampleSetup } from './setup';

type SampleInput = Omit<Sample, 'result' | 'status'>;

const NOT_COUNTED = { countedAt: null, countedBy: '' };

const getStatus = (result: Result | null): SampleStatus => {
  if (!result) {
    return 'incomplete';
  }
  return result.branch === 'repeat' ? 'repeat' : 'reported';
};

/** The only source of a sample's `result` and `status`. */
export const deriveResult = (sample: SampleInput): Sample => {
  const result = calculateResult(sample, sample.limitsSnapshot);
  return { ...sample, result, status: getStatus(result) };
};

/** Every edit ends here, so the history, review and result cannot go stale. */
const reviseSample = (
  sample: Sample,
  fields: Partial<SampleInput>,
  attribution: Attribution,
): Sample => {
  const next = { ...sample, ...fields };
  const entries = listHistoryEntries(sample, next, attribution);
  return deriveResult({
    ...next,
    history: [...next.history, ...entries],
    review: entries.length > 0 ? null : next.review,
    updatedAt: attribution.time,
  });
};

const createPlate = (): Plate => ({
  id: createRandomId(),
  ...EMPTY_READING,
  ...NOT_COUNTED,
});

/** Existing plates keep their row and column, whatever the row's exponent. */
const resizeSeries = (existing: Dilution[], setup: SampleSetup): Dilution[] =>
  Array.from({ length: setup.dilutionCount }, (_, order) => ({
    id: existing[order]?.id ?? createRandomId(),
    exponent: setup.firstExponent - order,
    order,
    plates: Array.from(
      { length: setup.platesPerDilution },
      (_, plateIndex) => existing[order]?.plates[plateIndex] ?? createPlate(),
    ),
  }));

const convertSetup = (setup: SampleSetup, existing: Dilution[]) => ({
  name: setup.name,
  testName: setup.testName,
  note: setup.note,
  unit: setup.unit,
  volumeMl: setup.volumeMl,
  limitsSnapshot: setup.limits,
  dilutions: resizeSeries(existing, setup),
});

/** The id sorts by `createdAt`, so storage keys alone give the list order. */
export const createSample = (setup: SampleSetup, createdAt: string): Sample =>
  deriveResult({
    id: createOrderedId({ msecs: Date.parse(createdAt) }),
    ...convertSetup(setup, []),
    createdAt,
    updatedAt: createdAt,
    review: null,
    history: [],
  });

export const applySetup = (
  sample: Sample,
  setup: SampleSetup,
  attribution: Attribution,
): Sample =>
  reviseSample(sample, convertSetup(setup, sample.dilutions), attribution);

const updatePlate = (
  plate: Plate,
  reading: PlateReading,
  { time, initials }: Attribution,
): Plate => {
  const updated = { ...plate, ...reading };
  if (!isPlateComplete(reading)) {
    return { ...updated, ...NOT_COUNTED };
  }
  return formatPlateCount(reading) === formatPlateCount(plate)
    ? updated
    : { ...updated, countedAt: time, countedBy: initials };
};

export const applyReading = (
  sample: Sample,
  plateId: string,
  reading: PlateReading,
  attribution: Attribution,
): Sample => {
  const dilutions = sample.dilutions.map(dilution => ({
    ...dilution,
    plates: dilution.plates.map(plate =>
      plate.id === plateId ? updatePlate(plate, reading, attribution) : plate,
    ),
  }));
  return reviseSample(sample, { dilutions }, attribution);
};

/** The history keeps the review after a later change has cleared it. */
export const applyReview = (sample: Sample, review: Attribution): Sample => {
  const history = sample.history.concat({
    ...review,
    subject: 'Result',
    previousValue: 'Not checked',
    newValue: 'Checked',
  });
  return reviseSample(sample, { review, history }, review);
};
