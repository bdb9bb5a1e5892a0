import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    item: { flexGrow: 1, maxWidth: '100%' },
  });

/** Shares a row between controls, and wraps those that do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.item}>{child}</View>,
      )}
    </View>
  );
};
