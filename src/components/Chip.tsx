import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles, useTheme } from '@/hooks/useTheme';
import { type Tone, TONE_ROLES } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';

type ChipProps = { label: string; tone: Tone };

const createStyles = ({ radius }: Theme) =>
  StyleSheet.create({
    chip: {
      paddingHorizontal: 7,
      paddingVertical: 3,
      borderRadius: radius.pill,
      borderWidth: 1,
    },
    label: { letterSpacing: 0.6 },
  });

export const Chip = ({ label, tone }: ChipProps): ReactNode => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONE_ROLES[tone];
  const borderColor = colors[tone === 'neutral' ? 'hairline' : background];
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors[background], borderColor },
      ]}
    >
      <AppText variant="overline" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};
