import { ScrollView, StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const createStyles = ({ colors, contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      flexGrow: 0,
      flexShrink: 0,
      maxHeight: '65%',
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    content: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs },
  });

/** Controls at the bottom edge of a `Screen`. They scroll when text is large. */
export const DockedPanel = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
};
