import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadSettings } from '@/store/thunks/settings';

import { Notice } from './Notice';

export const UnreadableSettingsNotice = (): ReactNode => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.settings.status);
  return (
    status === 'unreadable' && (
      <Notice
        tone="warning"
        message="Couldn't read your settings, so the standard limits apply. Saving limits in Settings replaces the unreadable ones."
        action={{
          label: 'Read again',
          onPress: () => void dispatch(loadSettings()),
        }}
      />
    )
  );
};
