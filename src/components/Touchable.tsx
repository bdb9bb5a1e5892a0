import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A control that dims while pressed or disabled. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactNode => {
  const { opacity } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        pressableProps.disabled && { opacity: opacity.disabled },
      ]}
      {...pressableProps}
    />
  );
};
