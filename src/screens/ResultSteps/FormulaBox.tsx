import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    box: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
  });

export const FormulaBox = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const styles = useStyles(createStyles);
  return <View style={styles.box}>{children}</View>;
};
