import { formatLimits } from '@/domain/limits';
import { formatPlateName, formatPowerOfTen } from '@/domain/notation';
import { isPlateComplete } from '@/domain/plate/plate';
import { formatPlateCount } from '@/domain/plate/plateText';

import { listPlates } from './plates';
import type { Attribution, HistoryEntry, Sample } from './sample';
import { getSampleSetup, type SampleSetup } from './setup';

type Difference = Omit<HistoryEntry, keyof Attribution>;

const SETUP_FORMATTERS: Record<string, (setup: SampleSetup) => string> = {
  Name: setup => setup.name,
  Test: setup => setup.testName || 'Not given',
  'Result per': setup => setup.unit,
  'Volume per plate': setup => `${setup.volumeMl} mL`,
  'First dilution': setup => formatPowerOfTen(setup.firstExponent),
  'Dilution steps': setup => String(setup.dilutionCount),
  'Plates per dilution': setup => String(setup.platesPerDilution),
  Limits: setup => formatLimits(setup.limits),
};

const compareSetups = (previous: Sample, next: Sample): Difference[] =>
  Object.entries(SETUP_FORMATTERS).map(([subject, formatValue]) => ({
    subject,
    previousValue: formatValue(getSampleSetup(previous)),
    newValue: formatValue(getSampleSetup(next)),
  }));

const comparePlates = (previous: Sample, next: Sample): Difference[] => {
  const nextPlates = listPlates(next).map(({ plate }) => plate);
  return listPlates(previous).flatMap(({ plate, ...position }) => {
    const nextPlate = nextPlates.find(({ id }) => id === plate.id);
    if (!nextPlate && !isPlateComplete(plate)) {
      return [];
    }
    return {
      subject: formatPlateName(position),
      previousValue: formatPlateCount(plate),
      newValue: nextPlate ? formatPlateCount(nextPlate) : 'Removed',
    };
  });
};

/** One entry per changed count, flag, setup field or set of limits. */
export const listHistoryEntries = (
  previous: Sample,
  next: Sample,
  attribution: Attribution,
): HistoryEntry[] =>
  [...compareSetups(previous, next), ...comparePlates(previous, next)]
    .filter(({ previousValue, newValue }) => previousValue !== newValue)
    .map(difference => ({ ...attribution, ...difference }));
