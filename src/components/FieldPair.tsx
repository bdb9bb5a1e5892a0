import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/hooks/useBreakpoints';

import { Fill, Row } from './layout';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  stack: { gap: 12 },
});

/** Two fields in equal columns, or stacked when the text is large. */
export const FieldPair = ({ children }: { children: ReactNode }): ReactNode =>
  useBreakpoints().isStacked ? (
    <View style={styles.stack}>{children}</View>
  ) : (
    <Row style={styles.row}>
      {Children.map(children, child => (
        <Fill>{child}</Fill>
      ))}
    </Row>
  );
