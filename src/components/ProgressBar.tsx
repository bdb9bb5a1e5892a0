import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

/** `progress` is from 0 to 1; `label` is spoken, not shown. */
type ProgressBarProps = { label: string; progress: number };

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.hairline,
    },
    bar: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
  });

export const ProgressBar = ({
  label,
  progress,
}: ProgressBarProps): ReactNode => {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
};
