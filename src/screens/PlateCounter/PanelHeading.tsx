import { View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

type PanelHeadingProps = { title: string; message: string };

export const PanelHeading = ({
  title,
  message,
}: PanelHeadingProps): ReactNode => {
  const { spacing } = useTheme();
  useAnnouncement(title);
  return (
    <View
      accessible
      style={{ paddingTop: spacing.sm, paddingBottom: spacing.xs }}
    >
      <AppText variant="heading" isTabular>
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
};
