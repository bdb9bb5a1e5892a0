import { isPlateComplete, type PlateReading } from '@/domain/plate/plate';
import { findNextPlate } from '@/domain/sample/plates';
import type { Sample } from '@/domain/sample/sample';
import {
  type DialogAction,
  type DialogRequest,
  useDialog,
} from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { ReadingEditor } from './useReadingEditor';

export type SaveCommands = {
  saveAndClose: () => void;
  /** Undefined on the last plate. */
  saveAndAdvance: (() => void) | undefined;
};

const UNCOUNTED_ACTION: DialogAction<null> = {
  label: 'Still to be counted',
  value: null,
};

/** Each action's value is the `rawCount` to save. */
const createNoMarksRequest = ({
  sector,
}: PlateReading): DialogRequest<0 | null> =>
  sector === 1
    ? {
        title: 'No colonies are marked',
        message:
          'Does the plate have no colonies, or is it still to be counted?',
        actions: [
          UNCOUNTED_ACTION,
          { label: 'No colonies', value: 0, variant: 'secondary' },
        ],
      }
    : {
        title: 'No colonies are marked in the sector',
        message:
          'Only a whole plate can show no growth. To record that, choose Whole.',
        actions: [UNCOUNTED_ACTION],
      };

export const useSaveCommands = (
  sample: Sample,
  plateId: string,
  editor: ReadingEditor,
): SaveCommands => {
  const navigation = useStackNavigation();
  const showDialog = useDialog();
  const nextPlate = findNextPlate(sample, plateId)?.plate;

  const saveIfValid = async (): Promise<boolean> => {
    if (editor.countError) {
      await showDialog({
        title: 'Check the count',
        message: editor.countError,
        cancelLabel: 'OK',
      });
      return false;
    }
    const reading = editor.getReading();
    if (reading.countMethod === 'marked' && !isPlateComplete(reading)) {
      const rawCount = await showDialog(createNoMarksRequest(reading));
      if (rawCount === undefined) {
        return false;
      }
      editor.editReading(current => ({ ...current, rawCount }));
    }
    editor.saveReading();
    return true;
  };

  const disableLeaveGuard = useLeaveGuard(editor.hasChanges, async () => {
    const choice = await showDialog({
      title: 'Save this plate?',
      message: "Your changes don't enter the result until you save them.",
      actions: [
        { label: 'Save', value: 'save' },
        { label: 'Discard', value: 'discard', variant: 'danger' },
      ],
      cancelLabel: 'Keep counting',
    });
    if (choice === 'discard') {
      editor.discardReading();
      return true;
    }
    return choice === 'save' && saveIfValid();
  });

  const saveAndClose = async (): Promise<void> => {
    if (await saveIfValid()) {
      disableLeaveGuard();
      navigation.popTo('SampleDetail', { sampleId: sample.id });
    }
  };

  const saveAndOpen = async (nextPlateId: string): Promise<void> => {
    if (await saveIfValid()) {
      navigation.setParams({ plateId: nextPlateId });
    }
  };

  return {
    saveAndClose: () => void saveAndClose(),
    saveAndAdvance: nextPlate && (() => void saveAndOpen(nextPlate.id)),
  };
};
