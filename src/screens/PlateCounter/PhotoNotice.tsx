import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useServices } from '@/hooks/useServices';
import type { PhotoFailure } from '@/services/photos/acquirePhoto';

import type { PhotoCommands } from './usePhotoCommands';

const FAILURE_MESSAGES: Record<PhotoFailure, string> = {
  denied:
    'Tenfold needs the camera to photograph a plate, and access is turned off. You can still choose a photo or type the count.',
  unavailable:
    'This device has no camera that Tenfold can use. Choose a photo or type the count.',
  failed: "Couldn't get the photo. Try again, or type the count.",
  undecodable:
    "That file isn't a photo that Tenfold can open. Choose a JPEG or PNG.",
  'save-failed':
    "Couldn't save photo. The phone's storage may be full. Your count is kept.",
};

export const PhotoNotice = ({ photo }: { photo: PhotoCommands }): ReactNode => {
  const { systemSettings } = useServices();
  const { status, resetStatus } = photo;
  if (status === 'idle') {
    return null;
  }
  if (status === 'acquiring') {
    return (
      <Notice
        tone="accent"
        message="Getting the photo…"
        action={{ label: 'Cancel', onPress: resetStatus }}
      />
    );
  }

  const openSettings = (): void => {
    resetStatus();
    void systemSettings.openSettings();
  };

  return (
    <Notice
      tone="danger"
      message={FAILURE_MESSAGES[status]}
      action={
        status === 'denied'
          ? { label: 'Open settings', onPress: openSettings }
          : { label: 'Dismiss', onPress: resetStatus }
      }
    />
  );
};
