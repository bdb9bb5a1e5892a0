import {
  type Assistance,
  getPlateFlag,
  getScaledCount,
  type PlateCount,
  type PlateFlag,
  type PlateReading,
} from './plate';

const FLAG_ABBREVIATIONS: Record<PlateFlag, string> = {
  tntc: 'TNTC',
  spreader: 'SPR',
};

export const FLAG_NAMES: Record<PlateFlag, string> = {
  tntc: 'Too many to count',
  spreader: 'Spreader',
};

/** "168", "42 × 4 = 168", "TNTC", "SPR" or "Not counted". */
export const formatPlateCount = (plate: PlateCount): string => {
  const flag = getPlateFlag(plate);
  if (flag) {
    return FLAG_ABBREVIATIONS[flag];
  }
  if (plate.rawCount === null) {
    return 'Not counted';
  }
  return plate.sector === 1
    ? String(plate.rawCount)
    : `${plate.rawCount} × ${plate.sector} = ${getScaledCount(plate)}`;
};

/** `formatPlateCount` without abbreviations, for a screen reader. */
export const describePlateCount = (plate: PlateCount): string => {
  const flag = getPlateFlag(plate);
  return flag ? FLAG_NAMES[flag] : formatPlateCount(plate);
};

/** "168, TNTC" */
export const formatPlateCounts = (plates: PlateCount[]): string =>
  plates.map(formatPlateCount).join(', ');

/** "120 suggested, 3 added, 5 removed" */
export const formatAssistance = (assistance: Assistance): string =>
  `${assistance.suggestedCount} suggested, ${assistance.addedCount} added, ${assistance.removedCount} removed`;

/** For a table cell: "168", "TNTC", "SPR" or "–". */
export const formatCellCount = (plate: PlateCount): string => {
  const flag = getPlateFlag(plate);
  return flag ? FLAG_ABBREVIATIONS[flag] : String(getScaledCount(plate) ?? '–');
};

/** "42 × 4" for a count made in a sector; otherwise empty. */
export const formatSectorNote = (plate: PlateCount): string =>
  plate.sector > 1 && getScaledCount(plate) !== null
    ? `${plate.rawCount} × ${plate.sector}`
    : '';

/** How the count was made; empty for a flagged or uncounted plate. */
export const formatCountMethod = (reading: PlateReading): string => {
  if (getScaledCount(reading) === null) {
    return '';
  }
  if (reading.assistance) {
    return `Assisted count: ${formatAssistance(reading.assistance)}`;
  }
  return reading.countMethod === 'typed' ? 'Typed count' : 'Counted by marks';
};
