import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useBreakpoints } from '@/hooks/useBreakpoints';

import { AppText } from './AppText';

type TabHeaderProps = { title: string; subtitle: string; action?: ReactNode };

const styles = StyleSheet.create({
  header: { gap: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titles: { flexShrink: 1 },
});

export const TabHeader = ({
  title,
  subtitle,
  action,
}: TabHeaderProps): ReactNode => {
  const { isNarrow, isStacked } = useBreakpoints();
  return (
    <View style={[styles.header, !isStacked && styles.row]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant={isNarrow ? 'caption' : 'body'} color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
};
