import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useStyles, useTheme } from '@/hooks/useTheme';
import { getMaxFontScale, type Theme } from '@/theme/theme';

export type TextBoxProps = TextInputProps & {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

const createStyles = ({ colors, radius, size, spacing, textStyles }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md + 2,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.inset,
    },
    focused: {
      borderColor: colors.accent,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 1px ${colors.danger}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.touchTarget - 2,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.body.fontSize,
    },
    multiline: {
      minHeight: 2 * size.touchTarget,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
    numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  });

export const TextBox = ({
  isInvalid = false,
  leading,
  trailing,
  ...inputProps
}: TextBoxProps): ReactNode => {
  const { colors, isDark, textStyles } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { inputMode, multiline } = inputProps;
  const isNumeric = inputMode === 'numeric' || inputMode === 'decimal';
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        // iOS number pads get a Done button only with a return key type.
        returnKeyType={multiline ? 'default' : 'done'}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectTextOnFocus={isNumeric}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={getMaxFontScale(textStyles.body.fontSize)}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isNumeric && styles.numeric,
        ]}
      />
      {trailing}
    </View>
  );
};
