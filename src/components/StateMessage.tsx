import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

type StateMessageProps = {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.lg,
    },
    badge: {
      padding: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    texts: { maxWidth: 340, gap: spacing.xs },
    actions: { minWidth: 180, maxWidth: '100%' },
  });

/** Fills the space of content that is empty, missing or failed. */
export const StateMessage = ({
  icon,
  illustration,
  title,
  message,
  children,
}: StateMessageProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.badge}>
          <Icon glyph={icon} color="textSecondary" size={32} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};
