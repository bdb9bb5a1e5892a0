import { subHours } from 'date-fns/subHours';

import { STANDARD_LIMITS } from '@/domain/limits';
import {
  EMPTY_READING,
  type PlateFlag,
  type PlateReading,
  setPlateFlag,
} from '@/domain/plate/plate';
import {
  addMark,
  attachPhoto,
  setTypedCount,
} from '@/domain/plate/readingEdits';
import { applyReading, createSample } from '@/domain/sample/edits';
import { listPlates } from '@/domain/sample/plates';
import { createDefaultSetup, type SampleSetup } from '@/domain/sample/setup';
import { importPhoto } from '@/services/photos/importPhoto';
import type { FileStore, Services } from '@/services/types';

import { generatePlate } from './generatePlate';

type DemoCount = number | PlateFlag;

type DemoSample = Partial<SampleSetup> & {
  ageHours: number;
  /** In reading order. Later plates stay uncounted. */
  counts: DemoCount[];
  isTyped?: boolean;
};

const PHOTO_SIZE = { width: 900, height: 900 };
const FLAG_COLONY_COUNTS = { tntc: 1400, spreader: 3 };
const AEROBIC = { testName: 'Aerobic count' };
const COLIFORMS = {
  testName: 'Coliforms',
  limits: { lower: 10, upper: 150, confLower: 8, confUpper: 167 },
};

// prettier-ignore
const DEMO_SAMPLES: DemoSample[] = [
  { name: 'Raw milk, tank 4', ...AEROBIC, ageHours: 0, dilutionCount: 4, counts: ['tntc', 'tntc', 168, 215, 14, 25, 2, 'spreader'] },
  { name: 'Minced beef 0107', ...AEROBIC, ageHours: 0.1, unit: 'g', counts: [96, 88, 9, 12] },
  { name: 'Rinse water B', ...COLIFORMS, ageHours: 0.2, firstExponent: 0, dilutionCount: 2, platesPerDilution: 1, counts: ['tntc', 5] },
  { name: 'Milk powder L-221', ...AEROBIC, ageHours: 24, unit: 'g', dilutionCount: 1, counts: [4, 2] },
  { name: 'Pasteurised milk', ...COLIFORMS, ageHours: 24.1, dilutionCount: 1, counts: [0, 0] },
  { name: 'Soft cheese 18', testName: 'Yeasts', ageHours: 24.2, unit: 'g', isTyped: true, note: 'Rind removed. Incubated 5 days at 25 °C.', counts: ['tntc', 'tntc', 118, 57, 9, 7] },
  { name: 'Cooked ham 31', ...AEROBIC, ageHours: 72, unit: 'g', isTyped: true, dilutionCount: 2, platesPerDilution: 1, counts: [320, 9] },
];

const createTypedReading = (count: DemoCount): PlateReading =>
  typeof count === 'number'
    ? setTypedCount(EMPTY_READING, count)
    : setPlateFlag(EMPTY_READING, count);

const createMarkedReading = async (
  fileStore: FileStore,
  sampleId: string,
  count: DemoCount,
  seed: number,
): Promise<PlateReading> => {
  const { uri, colonies } = generatePlate({
    colonyCount: typeof count === 'number' ? count : FLAG_COLONY_COUNTS[count],
    hasSpreader: count === 'spreader',
    size: PHOTO_SIZE,
    seed,
  });
  const result = await importPhoto(fileStore, sampleId, uri);
  if (result.status !== 'imported') {
    throw new Error(`importPhoto returned the status ${result.status}`);
  }
  const reading = attachPhoto(EMPTY_READING, result.photo);
  return typeof count === 'number'
    ? { ...colonies.reduce(addMark, reading), rawCount: count }
    : setPlateFlag(reading, count);
};

/** Stores one sample for each kind of result. */
export const storeDemoSamples = async ({
  fileStore,
  sampleRepository,
}: Services): Promise<void> => {
  for (const { ageHours, counts, isTyped, ...setup } of DEMO_SAMPLES) {
    const time = subHours(new Date(), ageHours).toISOString();
    let sample = createSample(
      { ...createDefaultSetup(STANDARD_LIMITS), ...setup },
      time,
    );
    for (const [index, { plate }] of listPlates(sample).entries()) {
      const count = counts[index];
      if (count !== undefined) {
        const reading = isTyped
          ? createTypedReading(count)
          : await createMarkedReading(fileStore, sample.id, count, index + 1);
        sample = applyReading(sample, plate.id, reading, {
          time,
          initials: 'MK',
        });
      }
    }
    await sampleRepository.save(sample);
  }
};
