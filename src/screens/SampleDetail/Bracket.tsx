import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useStyles, useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const INSET_DP = 14;

/** The extent of the kept rows, in dp from the top of the table. */
type BracketProps = { top: number; bottom: number; label: string };

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bracket: {
      position: 'absolute',
      left: 9,
      width: 10,
      borderWidth: 3,
      borderRightWidth: 0,
      borderTopLeftRadius: 6,
      borderBottomLeftRadius: 6,
      borderColor: colors.accent,
    },
  });

export const Bracket = ({ top, bottom, label }: BracketProps): ReactNode => {
  const styles = useStyles(createStyles);
  const duration = useTheme().motionDurationMs;
  const extent = useAnimatedStyle(() => ({
    top: withTiming(top + INSET_DP, { duration }),
    height: withTiming(bottom - top - 2 * INSET_DP, { duration }),
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.bracket, extent]}
    />
  );
};
