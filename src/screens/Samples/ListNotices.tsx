import { View } from 'react-native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { UnreadableSettingsNotice } from '@/components/UnreadableSettingsNotice';
import { useTheme } from '@/hooks/useTheme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSummaries, selectUnreadableCount } from '@/store/selectors';
import { retryLoad } from '@/store/thunks/startup';
import { formatQuantity } from '@/utils/text';

export const ListNotices = (): ReactNode => {
  const { spacing } = useTheme();
  const dispatch = useAppDispatch();
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const isPartial = useAppSelector(
    state =>
      state.samples.loadStatus === 'failed' &&
      selectSummaries(state).length > 0,
  );
  return (
    <View style={{ gap: spacing.sm }}>
      <UnreadableSettingsNotice />
      {isPartial && (
        <Notice
          tone="danger"
          message="Couldn't load your earlier samples."
          action={{
            label: 'Load again',
            onPress: () => void dispatch(retryLoad()),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatQuantity(unreadableCount, 'record')} couldn't be read: damaged, or saved by a newer version of Tenfold. Nothing was deleted.`}
        />
      )}
    </View>
  );
};
