import type { PlatePosition } from '@/domain/notation';
import { isPlateComplete } from '@/domain/plate/plate';
import { formatQuantity } from '@/utils/text';

import type { Dilution, PlateSummary } from './sample';

export type PositionedPlate<P = PlateSummary> = PlatePosition & { plate: P };

export type PlateProgress = { completeCount: number; totalCount: number };

type Series<P> = { dilutions: Dilution<P>[] };

/** Lists every plate in reading order: least diluted first. */
export const listPlates = <P>(series: Series<P>): PositionedPlate<P>[] =>
  series.dilutions.flatMap(({ exponent, plates }) =>
    plates.map((plate, plateIndex) => ({ plate, exponent, plateIndex })),
  );

/** Throws when `series` has no plate with `plateId`. */
export const getPlate = <P extends PlateSummary>(
  series: Series<P>,
  plateId: string,
): PositionedPlate<P> => {
  const match = listPlates(series).find(({ plate }) => plate.id === plateId);
  if (!match) {
    throw new Error(`No plate has plateId ${plateId}`);
  }
  return match;
};

/** The plate after `plateId` in reading order; undefined after the last. */
export const findNextPlate = <P extends PlateSummary>(
  series: Series<P>,
  plateId: string,
): PositionedPlate<P> | undefined => {
  const plates = listPlates(series);
  return plates[plates.findIndex(({ plate }) => plate.id === plateId) + 1];
};

export const listIncompletePlates = <P extends PlateSummary>(
  series: Series<P>,
): PositionedPlate<P>[] =>
  listPlates(series).filter(({ plate }) => !isPlateComplete(plate));

/** The plates that a series of the given size has no row or column for. */
export const listPlatesOutside = <P>(
  series: Series<P>,
  size: { dilutionCount: number; platesPerDilution: number },
): P[] =>
  series.dilutions.flatMap(({ plates }, index) =>
    index < size.dilutionCount ? plates.slice(size.platesPerDilution) : plates,
  );

export const getPlateProgress = (
  series: Series<PlateSummary>,
): PlateProgress => {
  const totalCount = listPlates(series).length;
  const completeCount = totalCount - listIncompletePlates(series).length;
  return { completeCount, totalCount };
};

/** "4 of 6 plates" */
export const formatPlateProgress = (series: Series<PlateSummary>): string => {
  const { completeCount, totalCount } = getPlateProgress(series);
  return `${completeCount} of ${formatQuantity(totalCount, 'plate')}`;
};

/** True when some plate has been read, and none was counted on a photo. */
export const hasOnlyTypedCounts = (series: Series<PlateSummary>): boolean =>
  getPlateProgress(series).completeCount > 0 &&
  listPlates(series).every(({ plate }) => plate.countMethod === 'typed');
