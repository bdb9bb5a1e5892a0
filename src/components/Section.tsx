import { View } from 'react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type SectionProps = { title: string; children: ReactNode };

export const Section = ({ title, children }: SectionProps): ReactNode => {
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.sm }}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
};
