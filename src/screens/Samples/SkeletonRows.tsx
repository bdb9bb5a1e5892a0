import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Fill } from '@/components/layout';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const ROW_COUNT = 5;

const createStyles = ({ colors, radius, spacing }: Theme) => {
  const shape = { borderRadius: radius.pill, backgroundColor: colors.hairline };
  return StyleSheet.create({
    list: { gap: spacing.sm, paddingTop: spacing.md },
    heading: { ...shape, width: 56, height: 10 },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingVertical: 14,
    },
    thumbnail: { ...shape, width: 44, height: 44 },
    name: { ...shape, width: '80%', height: 14, marginBottom: spacing.sm },
    subtitle: { ...shape, width: '55%', height: 10 },
    result: { ...shape, width: 72, height: 18 },
  });
};

export const SkeletonRows = (): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-busy aria-label="Loading samples" style={styles.list}>
      <View style={styles.heading} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.thumbnail} />
          <Fill>
            <View style={styles.name} />
            <View style={styles.subtitle} />
          </Fill>
          <View style={styles.result} />
        </Card>
      ))}
    </View>
  );
};
