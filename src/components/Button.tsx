import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useStyles, useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_ROLES = {
  primary: { fill: 'accent', border: 'accent', label: 'textOnFill' },
  secondary: { fill: 'card', border: 'hairline', label: 'text' },
  /** A secondary button on a card. */
  inset: { fill: 'inset', border: 'hairline', label: 'text' },
  danger: { fill: 'danger', border: 'danger', label: 'textOnFill' },
} satisfies Record<string, Record<string, ColorRole>>;

type ButtonProps = TouchableProps & {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_ROLES;
  isBusy?: boolean;
};

const createStyles = ({ spacing, radius, size }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    label: { flexShrink: 1 },
  });

export const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const roles = VARIANT_ROLES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        {
          backgroundColor: colors[roles.fill],
          borderColor: colors[roles.border],
        },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[roles.label]} />}
      {!isBusy && icon && <Icon glyph={icon} color={roles.label} />}
      <AppText
        variant="emphasis"
        color={roles.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};
