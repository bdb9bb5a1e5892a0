import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

type EmptyDishProps = { size: number; children?: ReactNode };

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    dish: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.fieldBorder,
    },
  });

/** A dashed circle that stands for a plate with nothing to show. */
export const EmptyDish = ({ size, children }: EmptyDishProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.dish, { width: size, height: size }]}>{children}</View>
  );
};
