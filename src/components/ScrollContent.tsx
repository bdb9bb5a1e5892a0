import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import type { ReactNode, Ref } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

type ScrollContentProps = ScrollViewProps & { ref?: Ref<ScrollView> };

const createStyles = ({ contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      ...contentColumn,
      flexGrow: 1,
      gap: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
  });

/** The scrolling body of a `Screen`. */
export const ScrollContent = (props: ScrollContentProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};
