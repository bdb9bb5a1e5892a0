import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

const createStyles = ({ colors, radius, size, spacing }: Theme) =>
  StyleSheet.create({
    // Scrolls to the screen's edges, under the page padding.
    scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
    row: { gap: spacing.sm, paddingHorizontal: spacing.screen },
    target: { minHeight: size.touchTarget, justifyContent: 'center' },
    chip: {
      minWidth: size.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
  });

export const ChoiceChips = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View
            style={[styles.chip, option.value === value && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={option.value === value ? 'accent' : 'text'}
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};
