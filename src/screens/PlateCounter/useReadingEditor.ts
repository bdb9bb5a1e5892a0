import { shallowEqual } from 'react-redux';

import { getCountError, parseRawCount } from '@/domain/plate/countField';
import {
  getPlateFlag,
  getPlateReading,
  type Plate,
  type PlateReading,
  setPlateFlag,
} from '@/domain/plate/plate';
import { restoreMarks, setTypedCount } from '@/domain/plate/readingEdits';
import { useDraftWriter } from '@/hooks/useDraftWriter';
import { useLatestState } from '@/hooks/useLatestState';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import { discardDraft, saveDraft, savePlate } from '@/store/thunks/samples';

type ReadingEdit = (reading: PlateReading) => PlateReading;

type EditorState = {
  reading: PlateReading;
  /** The manual entry field, exactly as typed. */
  countText: string;
  /** The reading before each mark edit, oldest first. */
  undoStack: PlateReading[];
};

/** A plate's unsaved reading. Every edit is also stored as the plate's draft. */
export type ReadingEditor = {
  reading: PlateReading;
  countText: string;
  countError: string | undefined;
  hasChanges: boolean;
  canUndo: boolean;
  /** Includes the edits that have not rendered yet. */
  getReading: () => PlateReading;
  editReading: (edit: ReadingEdit) => void;
  /** An edit that `undoMarkEdit` reverts. */
  editMarks: (edit: ReadingEdit) => void;
  /** An edit that ends the undo history and is stored at once. */
  editPhoto: (edit: ReadingEdit) => void;
  undoMarkEdit: () => void;
  typeCount: (text: string) => void;
  flushDraft: () => Promise<unknown>;
  saveReading: () => void;
  discardReading: () => void;
};

const formatRawCount = ({ rawCount }: PlateReading): string =>
  String(rawCount ?? '');

export const useReadingEditor = (
  sampleId: string,
  plate: Plate,
): ReadingEditor => {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const draftWriter = useDraftWriter();
  const plateId = plate.id;
  const savedReading = getPlateReading(plate);

  const [state, setState, getState] = useLatestState((): EditorState => {
    const reading =
      selectDrafts(store.getState())[plateId]?.reading ?? savedReading;
    return { reading, countText: formatRawCount(reading), undoStack: [] };
  });

  const applyEdit = (
    edit: ReadingEdit,
    changes?: Partial<EditorState>,
  ): void => {
    const current = getState();
    const reading = edit(current.reading);
    const countText =
      reading.rawCount === current.reading.rawCount
        ? current.countText
        : formatRawCount(reading);
    setState({ ...current, reading, countText, ...changes });
    draftWriter.scheduleWrite(
      shallowEqual(reading, savedReading)
        ? discardDraft(sampleId, plateId)
        : saveDraft({ sampleId, plateId, reading }),
    );
  };

  const { reading, countText } = state;
  const usesCountText =
    reading.countMethod === 'typed' && !getPlateFlag(reading);

  return {
    reading,
    countText,
    countError: usesCountText
      ? getCountError(countText, reading.sector)
      : undefined,
    hasChanges:
      !shallowEqual(reading, savedReading) ||
      countText !== formatRawCount(reading),
    canUndo: state.undoStack.length > 0,
    getReading: () => getState().reading,
    editReading: applyEdit,

    editMarks: edit => {
      const current = getState();
      applyEdit(edit, { undoStack: current.undoStack.concat(current.reading) });
    },

    editPhoto: edit => {
      applyEdit(edit, { undoStack: [] });
      void draftWriter.flushWrite();
    },

    undoMarkEdit: () => {
      const { undoStack } = getState();
      const previous = undoStack.at(-1);
      if (previous) {
        applyEdit(current => restoreMarks(current, previous), {
          undoStack: undoStack.slice(0, -1),
        });
      }
    },

    typeCount: text =>
      applyEdit(
        current =>
          setPlateFlag(
            setTypedCount(current, parseRawCount(text) ?? null),
            null,
          ),
        { countText: text, undoStack: [] },
      ),

    flushDraft: draftWriter.flushWrite,

    saveReading: () => {
      draftWriter.cancelWrite();
      void dispatch(
        savePlate({ sampleId, plateId, reading: getState().reading }),
      );
    },

    discardReading: () => {
      draftWriter.cancelWrite();
      void dispatch(discardDraft(sampleId, plateId));
    },
  };
};
