import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

type PhotoHintProps = { message: string; action?: ReactNode };

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    hint: {
      alignSelf: 'center',
      maxWidth: '94%',
      paddingHorizontal: spacing.md,
      borderRadius: radius.cell,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      pointerEvents: 'box-none',
    },
    // On Android, gestures pass through a view that has no background.
    action: { backgroundColor: colors.card },
    message: {
      flexShrink: 1,
      paddingVertical: spacing.sm,
      pointerEvents: 'none',
    },
  });

/** A message over the photo. Taps pass through it. */
export const PhotoHint = ({ message, action }: PhotoHintProps): ReactNode => {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <Row style={styles.hint}>
      <View style={styles.message}>
        <AppText variant="label">{message}</AppText>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
};
