import { formatPlateName } from '@/domain/notation';
import { getScaledCount } from '@/domain/plate/plate';
import { formatAssistance } from '@/domain/plate/plateText';
import { formatDateAndTime } from '@/utils/dates';
import { joinWithDots } from '@/utils/text';

import { listPlates } from './plates';
import type { Attribution, SampleSummary } from './sample';

/** "AB · 8 Jan 2027, 14:05" */
export const formatAttribution = ({ initials, time }: Attribution): string =>
  joinWithDots(initials, formatDateAndTime(time));

/** The initials of everyone who counted a plate: "AB, CD". */
export const formatAnalysts = (sample: SampleSummary): string => {
  const initials = listPlates(sample).map(({ plate }) => plate.countedBy);
  return [...new Set(initials)].filter(Boolean).join(', ');
};

/** "10⁻² · Plate 1: 170 suggested, 3 added, 5 removed" per assisted count. */
export const listAssistedCounts = (sample: SampleSummary): string[] =>
  listPlates(sample).flatMap(entry =>
    entry.plate.assistance && getScaledCount(entry.plate) !== null
      ? `${formatPlateName(entry)}: ${formatAssistance(entry.plate.assistance)}`
      : [],
  );
