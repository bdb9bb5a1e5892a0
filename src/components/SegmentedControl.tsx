import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  spokenLabel?: string;
};

export type ChoiceProps<Value> = {
  /** The group's spoken name. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

const createStyles = ({ colors, radius, size }: Theme) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
    target: {
      flexGrow: 1,
      minHeight: size.touchTarget,
      marginVertical: -1,
      padding: 4,
    },
    equalWidth: { flexBasis: 0 },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      borderRadius: radius.control - 2,
      borderWidth: 1,
      borderColor: colors.inset,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
  });

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode => {
  const styles = useStyles(createStyles);
  const { isStacked } = useBreakpoints();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isStacked && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="emphasis"
                align="center"
                color={isSelected ? 'accent' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};
