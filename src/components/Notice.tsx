import { StyleSheet, View } from 'react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { TONE_ROLES } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill } from './layout';
import { TextButton } from './TextButton';

type NoticeProps = {
  tone: 'accent' | 'warning' | 'danger';
  message: string;
  action?: { label: string; onPress: () => void };
};

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.cell,
    },
    action: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  });

export const Notice = ({ tone, message, action }: NoticeProps): ReactNode => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONE_ROLES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon
        glyph={tone === 'accent' ? Info : TriangleAlert}
        color={foreground}
        size={18}
      />
      <Fill>
        <AppText variant="label" color={action ? 'text' : foreground}>
          {message}
        </AppText>
        {action && (
          <TextButton {...action} color={foreground} style={styles.action} />
        )}
      </Fill>
    </View>
  );
};
