import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type TextButtonProps = TouchableProps & {
  label: string;
  icon?: LucideIcon;
  color?: ColorRole;
};

const createStyles = ({ size, fonts }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: size.touchTarget,
      minWidth: size.touchTarget,
      maxWidth: '100%',
    },
    label: { flexShrink: 1, fontFamily: fonts.semiBold },
  });

export const TextButton = ({
  label,
  icon,
  color = 'accent',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon glyph={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};
