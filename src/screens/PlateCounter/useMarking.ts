import { useEffect, useState } from 'react';

import type { Point } from '@/domain/plate/geometry';
import {
  getPlateFlag,
  MAX_MARK_COUNT,
  type PlateReading,
} from '@/domain/plate/plate';
import { FLAG_NAMES } from '@/domain/plate/plateText';
import {
  addMark,
  addSuggestedMarks,
  clearMarks,
  convertToTypedCount,
  hasTypedCount,
  removeMark,
} from '@/domain/plate/readingEdits';
import { isInSector } from '@/domain/plate/sector';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { formatQuantity } from '@/utils/text';

import type { ReadingEditor } from './useReadingEditor';

const HINT_DURATION_MS = 4000;

export const MARK_LIMIT_MESSAGE =
  'A plate holds at most 1,500 marks. Count a sector, or choose Too many to count.';

export type Marking = {
  /** Why the last tap was refused, for a few seconds. */
  hint: string | undefined;
  areMarksHidden: boolean;
  toggleMarks: () => void;
  /** Removes the mark at `markIndex`, or adds one when that is −1. Returns false if refused. */
  applyTap: (point: Point, markIndex: number) => boolean;
  addSuggestions: (points: Point[]) => void;
  clearAllMarks: () => void;
  switchCountMethod: () => void;
};

const findRefusal = (
  reading: PlateReading,
  point: Point,
  isAddition: boolean,
): string | undefined => {
  const flag = getPlateFlag(reading);
  if (flag) {
    return `Turn off ${FLAG_NAMES[flag]} to change the marks.`;
  }
  if (!isInSector(point, reading)) {
    return 'Tap inside the sector. Only marks there count.';
  }
  return isAddition && reading.marks.length >= MAX_MARK_COUNT
    ? MARK_LIMIT_MESSAGE
    : undefined;
};

export const useMarking = ({
  getReading,
  editMarks,
}: ReadingEditor): Marking => {
  const { haptics } = useServices();
  const showDialog = useDialog();
  // An object, so that repeating a hint restarts its timer.
  const [hint, setHint] = useState<{ text: string }>();
  const [areMarksHidden, setAreMarksHidden] = useState(false);

  useEffect(() => {
    const timer =
      hint && setTimeout(() => setHint(undefined), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hint]);

  /** Applies `edit` at once, unless it would replace a typed count. */
  const editAfterConfirmation = async (
    edit: (reading: PlateReading) => PlateReading,
  ): Promise<void> => {
    const reading = getReading();
    const isConfirmed =
      !hasTypedCount(reading) ||
      (await showDialog({
        title: 'Count on the photo instead?',
        message: `Your marks replace the typed count of ${reading.rawCount}.`,
        actions: [{ label: 'Replace the count', value: true }],
      }));
    if (isConfirmed) {
      editMarks(edit);
    }
  };

  const applyTap = (point: Point, markIndex: number): boolean => {
    const refusal = areMarksHidden
      ? 'Show the marks to keep counting.'
      : findRefusal(getReading(), point, markIndex < 0);
    if (refusal) {
      haptics.playEffect('refused');
      setHint({ text: refusal });
      return false;
    }
    setHint(undefined);
    if (markIndex < 0) {
      haptics.playEffect('added');
      void editAfterConfirmation(reading => addMark(reading, point));
    } else {
      haptics.playEffect('removed');
      editMarks(reading => removeMark(reading, markIndex));
    }
    return true;
  };

  const switchToTyping = async (): Promise<void> => {
    const markCount = getReading().marks.length;
    const isConfirmed =
      markCount === 0 ||
      (await showDialog({
        title: 'Type the count instead?',
        message: `This removes ${formatQuantity(markCount, 'mark')}. The photo stays as evidence.`,
        actions: [
          { label: 'Remove the marks', value: true, variant: 'danger' },
        ],
      }));
    if (isConfirmed) {
      editMarks(convertToTypedCount);
    }
  };

  return {
    hint: hint?.text,
    areMarksHidden,
    toggleMarks: () => setAreMarksHidden(!areMarksHidden),
    applyTap,
    addSuggestions: points => {
      setAreMarksHidden(false);
      void editAfterConfirmation(reading => addSuggestedMarks(reading, points));
    },
    clearAllMarks: () => {
      editMarks(clearMarks);
      setHint({ text: 'Marks cleared. Undo brings them back.' });
    },
    switchCountMethod: () =>
      void (getReading().countMethod === 'typed'
        ? editAfterConfirmation(clearMarks)
        : switchToTyping()),
  };
};
