import type { Limits } from '@/domain/limits';

import type { SampleSummary, Unit } from './sample';

export const MIN_VOLUME_ML = 0.01;
export const MAX_VOLUME_ML = 10;
export const MIN_EXPONENT = -10;
export const MAX_DILUTION_COUNT = 8;
export const MAX_PLATES_PER_DILUTION = 3;

/** How a sample is plated and judged. Samples of one test share it. */
export type TestMethod = {
  testName: string;
  unit: Unit;
  volumeMl: number;
  firstExponent: number;
  dilutionCount: number;
  platesPerDilution: number;
  limits: Limits;
};

/** Everything that the sample form sets. */
export type SampleSetup = TestMethod & { name: string; note: string };

/** Only a liquid can be plated undiluted. */
export const getMaxExponent = (unit: Unit): number => (unit === 'mL' ? 0 : -1);

export const createDefaultSetup = (limits: Limits): SampleSetup => ({
  name: '',
  note: '',
  testName: '',
  unit: 'mL',
  volumeMl: 1,
  firstExponent: -1,
  dilutionCount: 3,
  platesPerDilution: 2,
  limits,
});

export const getTestMethod = (sample: SampleSummary): TestMethod => {
  const [firstDilution] = sample.dilutions;
  if (!firstDilution) {
    throw new Error(`Sample ${sample.id} has no dilutions`);
  }
  return {
    testName: sample.testName,
    unit: sample.unit,
    volumeMl: sample.volumeMl,
    firstExponent: firstDilution.exponent,
    dilutionCount: sample.dilutions.length,
    platesPerDilution: firstDilution.plates.length,
    limits: sample.limitsSnapshot,
  };
};

export const getSampleSetup = (sample: SampleSummary): SampleSetup => ({
  ...getTestMethod(sample),
  name: sample.name,
  note: sample.note,
});

/** "Tank 09" gives "Tank 10"; "Milk" gives "Milk 2". */
export const incrementName = (name: string): string =>
  /\d$/.test(name)
    ? name.replace(/\d+$/, digits =>
        String(BigInt(digits) + 1n).padStart(digits.length, '0'),
      )
    : `${name} 2`;

export const getNextSetup = (sample: SampleSummary): SampleSetup => ({
  ...getTestMethod(sample),
  name: incrementName(sample.name),
  note: '',
});
