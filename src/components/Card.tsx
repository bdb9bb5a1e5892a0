import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
  });

export const Card = ({ style, ...viewProps }: ViewProps): ReactNode => {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};
