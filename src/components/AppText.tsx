import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import { getMaxFontScale, type TextVariant } from '@/theme/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for columns and changing counts. */
  isTabular?: boolean;
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode => {
  const { textStyles, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textStyles[variant].fontSize)}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};
