import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useTheme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasFailedWrite } from '@/store/selectors';
import { retryFailedWrites } from '@/store/thunks/writes';
import type { Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { TextButton } from './TextButton';

const MESSAGE =
  "Couldn't save your changes. Keep the app open and free some storage.";

const createStyles = ({ colors, contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    banner: { backgroundColor: colors.dangerTint },
    content: { ...contentColumn, paddingVertical: spacing.xs },
  });

export const WriteFailureBanner = (): ReactNode => {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  useAnnouncement(hasFailedWrite ? MESSAGE : undefined);
  if (!hasFailedWrite) {
    return null;
  }
  return (
    <View style={[styles.banner, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        <Icon glyph={TriangleAlert} color="danger" />
        <Fill>
          <AppText role="alert" variant="label">
            {MESSAGE}
          </AppText>
        </Fill>
        <TextButton
          label="Try again"
          color="danger"
          onPress={() => void dispatch(retryFailedWrites())}
        />
      </Row>
    </View>
  );
};
