import { useEffect, useRef } from 'react';

import { attachPhoto, detachPhoto } from '@/domain/plate/readingEdits';
import { useDialog } from '@/hooks/useDialog';
import { useLatestState } from '@/hooks/useLatestState';
import { useServices } from '@/hooks/useServices';
import {
  acquirePhoto,
  type PhotoFailure,
} from '@/services/photos/acquirePhoto';
import type { PhotoSource } from '@/services/types';
import { formatQuantity } from '@/utils/text';

import type { ReadingEditor } from './useReadingEditor';

export type PhotoStatus = 'idle' | 'acquiring' | PhotoFailure;

export type PhotoCommands = {
  status: PhotoStatus;
  addPhoto: (source: PhotoSource) => void;
  showPhotoMenu: () => void;
  /** Abandons a photo that is being acquired, or dismisses a failure. */
  resetStatus: () => void;
};

export const usePhotoCommands = (
  sampleId: string,
  editor: ReadingEditor,
): PhotoCommands => {
  const services = useServices();
  const showDialog = useDialog();
  const [status, setStatus, getStatus] = useLatestState(
    (): PhotoStatus => 'idle',
  );
  const request = useRef<AbortController>(null);

  useEffect(() => () => request.current?.abort(), []);

  const addPhoto = async (source: PhotoSource): Promise<void> => {
    // The picker holds one callback, so a second launch would lose the first.
    if (getStatus() === 'acquiring') {
      return;
    }
    setStatus('acquiring');
    request.current = new AbortController();
    const { signal } = request.current;
    // The system may kill the app while the camera is open.
    await editor.flushDraft();
    const result = await acquirePhoto(services, { sampleId, source, signal });
    if (signal.aborted) {
      return;
    }
    if (result.status === 'imported') {
      editor.editPhoto(reading => attachPhoto(reading, result.photo));
      setStatus('idle');
    } else {
      setStatus(result.status === 'cancelled' ? 'idle' : result.status);
    }
  };

  const confirmMarkLoss = async (
    isRemoval: boolean,
  ): Promise<boolean | undefined> => {
    const markCount = editor.getReading().marks.length;
    const verb = isRemoval ? 'Remove' : 'Replace';
    return (
      markCount === 0 ||
      showDialog({
        title: `${verb} the photo and its ${formatQuantity(markCount, 'mark')}?`,
        message: isRemoval
          ? 'The count stays, as a typed count.'
          : 'Counting starts again on the new photo.',
        actions: [{ label: verb, value: true, variant: 'danger' }],
      })
    );
  };

  const showPhotoMenu = async (): Promise<void> => {
    const choice = await showDialog({
      title: 'Plate photo',
      actions: [
        { label: 'Retake photo', value: 'camera' },
        {
          label: 'Choose another photo',
          value: 'library',
          variant: 'secondary',
        },
        { label: 'Remove photo', value: 'remove', variant: 'danger' },
      ],
    });
    if (!choice || !(await confirmMarkLoss(choice === 'remove'))) {
      return;
    }
    if (choice === 'remove') {
      editor.editPhoto(detachPhoto);
    } else {
      await addPhoto(choice);
    }
  };

  return {
    status,
    addPhoto: source => void addPhoto(source),
    showPhotoMenu: () => void showPhotoMenu(),
    resetStatus: () => {
      request.current?.abort();
      setStatus('idle');
    },
  };
};
