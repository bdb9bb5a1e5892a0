import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import type { DialogRequest } from '@/hooks/useDialog';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';

export type DialogProps = DialogRequest<unknown> & {
  /** Called without an index on cancel. */
  onClose: (actionIndex?: number) => void;
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    scrim: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 360,
      maxHeight: '90%',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
    content: { gap: spacing.sm, padding: spacing.screen },
    actions: { gap: spacing.sm, marginTop: spacing.md },
  });

export const Dialog = ({
  title,
  message,
  actions = [],
  cancelLabel = 'Cancel',
  onClose,
}: DialogProps): ReactNode => {
  const styles = useStyles(createStyles);
  const cancelDialog = (): void => onClose();
  useAnnouncement(title);
  useBackButton(true, cancelDialog);
  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        aria-hidden
        onPress={cancelDialog}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        <View style={styles.actions}>
          {actions.map(({ label, variant }, index) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => onClose(index)}
            />
          ))}
          <Button label={cancelLabel} variant="inset" onPress={cancelDialog} />
        </View>
      </ScrollView>
    </View>
  );
};
