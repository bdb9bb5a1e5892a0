import { StyleSheet } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  message: { flex: 1 },
});

export const FieldError = ({ message }: { message?: string }): ReactNode => {
  useAnnouncement(message);
  return message ? (
    <Row style={styles.row}>
      <Icon glyph={CircleAlert} color="danger" size={16} />
      <AppText
        role="alert"
        variant="label"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </Row>
  ) : null;
};
