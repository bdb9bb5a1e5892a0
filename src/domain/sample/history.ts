import { formatLimits } from '@/domain/limits';
import { formatPlateName, formatPowerOfTen } from '@/domain/notation';
import { isPlateComplete, type Plate } from '@/domain/plate/plate';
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

const comparePhotos = (
  plateName: string,
  previous: Plate,
  next: Plate,
): Difference[] => {
  if (!isPlateComplete(previous) || previous.photoPath === next.photoPath) {
    return [];
  }
  return [
    {
      subject: plateName,
      previousValue: previous.photoPath ? 'Photo' : 'No photo',
      newValue: next.photoPath ? 'New photo' : 'No photo',
    },
  ];
};

const comparePlates = (previous: Sample, next: Sample): Difference[] => {
  const nextPlates = listPlates(next).map(({ plate }) => plate);
  return listPlates(previous).flatMap(({ plate, ...position }) => {
    const subject = formatPlateName(position);
    const previousValue = formatPlateCount(plate);
    const nextPlate = nextPlates.find(({ id }) => id === plate.id);
    if (!nextPlate) {
      return isPlateComplete(plate)
        ? { subject, previousValue, newValue: 'Removed' }
        : [];
    }
    return [
      { subject, previousValue, newValue: formatPlateCount(nextPlate) },
      ...comparePhotos(subject, plate, nextPlate),
    ];
  });
};

/** One entry per changed count, flag, counted plate's photo or setup field. */
export const listHistoryEntries = (
  previous: Sample,
  next: Sample,
  attribution: Attribution,
): HistoryEntry[] =>
  [...compareSetups(previous, next), ...comparePlates(previous, next)]
    .filter(({ previousValue, newValue }) => previousValue !== newValue)
    .map(difference => ({ ...attribution, ...difference }));
