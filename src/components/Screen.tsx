import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import type { ReactNode } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { Fill } from './layout';

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when a tab bar or a `DockedPanel` covers the bottom inset. */
  hasBottomInset?: boolean;
  children?: ReactNode;
};

const createStyles = ({ colors, contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    header: { ...contentColumn, paddingVertical: spacing.sm },
    footer: {
      ...contentColumn,
      gap: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  });

export const Screen = ({
  header,
  footer,
  hasBottomInset = true,
  children,
}: ScreenProps): ReactNode => {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    // Android does not resize an edge-to-edge window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={styles.screen}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Fill
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
        }}
      >
        {header && <View style={styles.header}>{header}</View>}
        <Fill>{children}</Fill>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Fill>
    </KeyboardAvoidingView>
  );
};
