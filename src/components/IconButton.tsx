import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'style'> & {
  /** Spoken, not shown. */
  label: string;
  icon: LucideIcon;
  isActive?: boolean;
};

const createStyles = ({ colors, radius, size }: Theme) =>
  StyleSheet.create({
    button: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  });

export const IconButton = ({
  label,
  icon,
  isActive = false,
  ...touchableProps
}: IconButtonProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isActive && styles.active]}
      {...touchableProps}
    >
      <Icon glyph={icon} color={isActive ? 'accent' : 'text'} />
    </Touchable>
  );
};
