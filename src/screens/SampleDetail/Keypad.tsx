import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Delete from 'lucide-react-native/icons/delete';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import type { KeypadKey } from './useKeypadEntry';

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
/** Keys keep their size, as on the system keyboard. */
const MAX_LABEL_SCALE = 1.1;

type KeypadProps = { onPress: (key: KeypadKey) => void };

const createStyles = ({ colors, fonts, radius }: Theme) =>
  StyleSheet.create({
    keypad: { flexDirection: 'row', margin: -3 },
    digits: { flex: 2.6, flexDirection: 'row', flexWrap: 'wrap' },
    commands: { flex: 1 },
    // The gaps are inside the touch targets, so no tap falls between two keys.
    target: { height: '25%', padding: 3 },
    digitTarget: { width: '33.3%' },
    zeroTarget: { width: '66.6%' },
    nextTarget: { height: '50%' },
    face: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    digitFace: {
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
    flagFace: { backgroundColor: colors.warningTint },
    nextFace: { backgroundColor: colors.accent },
    digitLabel: { fontFamily: fonts.medium, fontSize: 24 },
  });

export const Keypad = memo(({ onPress }: KeypadProps): ReactNode => {
  const styles = useStyles(createStyles);
  const { isShort, isNarrow } = useBreakpoints();

  const renderKey = (
    key: KeypadKey,
    content: ReactNode,
    faceStyle: ViewStyle,
    targetStyle?: StyleProp<ViewStyle>,
  ): ReactNode => (
    <Touchable
      key={key}
      aria-label={key === 'backspace' ? 'Backspace' : undefined}
      onPress={() => onPress(key)}
      style={[styles.target, targetStyle]}
    >
      <View style={[styles.face, faceStyle]}>{content}</View>
    </Touchable>
  );

  const renderDigit = (digit: number, targetStyle: ViewStyle): ReactNode =>
    renderKey(
      digit,
      <AppText
        variant="title"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.digitLabel}
      >
        {digit}
      </AppText>,
      styles.digitFace,
      targetStyle,
    );

  const renderLabel = (label: string, color: ColorRole): ReactNode => (
    <AppText
      variant={isNarrow ? 'label' : 'emphasis'}
      color={color}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </AppText>
  );

  return (
    <View
      testID="keypad"
      style={[styles.keypad, { height: isShort ? 196 : 240 }]}
    >
      <View style={styles.digits}>
        {DIGITS.map(digit => renderDigit(digit, styles.digitTarget))}
        {renderDigit(0, styles.zeroTarget)}
        {renderKey(
          'backspace',
          <Icon glyph={Delete} size={24} />,
          styles.digitFace,
          styles.digitTarget,
        )}
      </View>
      <View style={styles.commands}>
        {renderKey('tntc', renderLabel('TNTC', 'warning'), styles.flagFace)}
        {renderKey(
          'spreader',
          renderLabel('Spreader', 'warning'),
          styles.flagFace,
        )}
        {renderKey(
          'next',
          renderLabel('Next', 'textOnFill'),
          styles.nextFace,
          styles.nextTarget,
        )}
      </View>
    </View>
  );
});
