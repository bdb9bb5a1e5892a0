import { useEffect, useEffectEvent } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  getPlateFlag,
  getPlateReading,
  getScaledCount,
  isPlateComplete,
  MAX_RAW_COUNT,
  type PlateDraft,
  type PlateFlag,
  type PlateReading,
  setPlateFlag,
} from '@/domain/plate/plate';
import {
  hasMarkedCount,
  hasTypedCount,
  setWholePlateCount,
} from '@/domain/plate/readingEdits';
import {
  findNextPlate,
  getPlate,
  listIncompletePlates,
  listPlates,
} from '@/domain/sample/plates';
import type { Sample } from '@/domain/sample/sample';
import { useDialog } from '@/hooks/useDialog';
import { useDraftWriter } from '@/hooks/useDraftWriter';
import { useLatestState } from '@/hooks/useLatestState';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import { saveDraft, savePlate } from '@/store/thunks/samples';

export type KeypadKey = number | PlateFlag | 'backspace' | 'next';

/** `reading` is `initialReading` until a key changes it. */
type Entry = PlateDraft & { initialReading: PlateReading };

export type KeypadEntry = {
  /** The current plate and what it reads so far; null while the keypad is closed. */
  entry: PlateDraft | null;
  openKeypad: () => void;
  closeKeypad: () => void;
  selectPlate: (plateId: string) => void;
  pressKey: (key: KeypadKey) => void;
};

const isEdited = (entry: Entry): boolean =>
  entry.reading !== entry.initialReading;

/** The first digit replaces the plate's count; backspace edits it or clears its flag. */
const applyKey = (
  entry: Entry,
  key: Exclude<KeypadKey, 'next'>,
): PlateReading => {
  const count = getScaledCount(entry.reading) ?? 0;
  if (key === 'backspace') {
    return getPlateFlag(entry.reading)
      ? setPlateFlag(entry.reading, null)
      : setWholePlateCount(entry.reading, Math.floor(count / 10) || null);
  }
  if (typeof key === 'number') {
    const newCount = (isEdited(entry) ? count * 10 : 0) + key;
    return newCount > MAX_RAW_COUNT
      ? entry.reading
      : setWholePlateCount(entry.reading, newCount);
  }
  return setPlateFlag(entry.initialReading, key);
};

export const useKeypadEntry = (
  sample: Sample,
  isInitiallyOpen: boolean,
): KeypadEntry => {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectDrafts);
  const showDialog = useDialog();
  const draftWriter = useDraftWriter();
  const firstPlateId = (
    listIncompletePlates(sample)[0] ?? listPlates(sample)[0]
  )?.plate.id;

  const createEntry = (plateId: string | undefined): Entry | null => {
    if (!plateId) {
      return null;
    }
    const draft = drafts[plateId];
    const reading =
      draft?.reading ?? getPlateReading(getPlate(sample, plateId).plate);
    return {
      sampleId: sample.id,
      plateId,
      reading,
      initialReading: reading,
    };
  };

  const [entry, setEntry, getEntry] = useLatestState(() =>
    isInitiallyOpen ? createEntry(firstPlateId) : null,
  );

  const saveEntry = (current: Entry): void => {
    draftWriter.cancelWrite();
    void dispatch(savePlate(current));
  };

  /** Saves what was typed, then moves to `plateId` or closes the keypad. */
  const moveToPlate = (plateId?: string): void => {
    const current = getEntry();
    if (current?.plateId === plateId) {
      return;
    }
    if (current && isEdited(current)) {
      saveEntry(current);
    }
    setEntry(createEntry(plateId));
  };

  const confirmReplacement = (): Promise<boolean | undefined> =>
    showDialog({
      title: 'Replace the count made on the photo?',
      message: 'Its marks will no longer count. The photo stays.',
      actions: [{ label: 'Replace', value: true, variant: 'danger' }],
    });

  const pressKey = async (key: KeypadKey): Promise<void> => {
    const current = getEntry();
    if (!current) {
      return;
    }
    const { sampleId, plateId } = current;
    const { plate } = getPlate(sample, plateId);
    if (key === 'next') {
      // Next confirms a typed draft, but never in place of a saved count.
      if (
        !isEdited(current) &&
        hasTypedCount(current.reading) &&
        !isPlateComplete(plate)
      ) {
        saveEntry(current);
      }
    } else {
      const replacesMarks =
        !isEdited(current) && [plate, current.reading].some(hasMarkedCount);
      if (replacesMarks && !(await confirmReplacement())) {
        return;
      }
      const reading = applyKey(current, key);
      setEntry({ ...current, reading });
      draftWriter.scheduleWrite(saveDraft({ sampleId, plateId, reading }));
    }
    if (typeof key !== 'number' && key !== 'backspace') {
      moveToPlate(findNextPlate(sample, plateId)?.plate.id);
    }
  };

  const handleKey = useLatestCallback((key: KeypadKey) => void pressKey(key));

  const handleRemoval = useEffectEvent(() => moveToPlate());
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleRemoval()),
    [navigation],
  );

  return {
    entry,
    openKeypad: () => moveToPlate(firstPlateId),
    closeKeypad: () => moveToPlate(),
    selectPlate: moveToPlate,
    pressKey: handleKey,
  };
};
