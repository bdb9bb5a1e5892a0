import { StyleSheet, View } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
  describeValue?: (value: number) => string;
  onChange: (value: number) => void;
};

const createStyles = ({ colors, radius, size, spacing }: Theme) =>
  StyleSheet.create({
    stepper: { gap: spacing.xs, padding: spacing.sm, paddingLeft: spacing.lg },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    label: { flexShrink: 1 },
    value: { minWidth: 60 },
    button: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
  });

export const Stepper = ({
  label,
  value,
  min,
  max,
  formatValue = String,
  describeValue = String,
  onChange,
}: StepperProps): ReactNode => {
  const styles = useStyles(createStyles);
  const { isStacked } = useBreakpoints();
  const buttonProps = {
    'aria-valuetext': describeValue(value),
    style: styles.button,
  };
  return (
    <View style={[styles.stepper, !isStacked && styles.row]}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.row}>
        <Touchable
          {...buttonProps}
          aria-label={`${label}: decrease`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        >
          <Icon glyph={Minus} />
        </Touchable>
        <AppText variant="figure" align="center" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <Touchable
          {...buttonProps}
          aria-label={`${label}: increase`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        >
          <Icon glyph={Plus} />
        </Touchable>
      </View>
    </View>
  );
};
