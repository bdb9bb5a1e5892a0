import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ReactNode } from 'react';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
    justified: { flexWrap: 'wrap', justifyContent: 'space-between' },
    fill: { flex: 1 },
  });

export const Row = ({ style, ...viewProps }: ViewProps): ReactNode => {
  const styles = useStyles(createStyles);
  return <View style={[styles.row, style]} {...viewProps} />;
};

/** Puts its children at opposite ends, on separate lines if they do not fit. */
export const JustifiedRow = ({ style, ...viewProps }: ViewProps): ReactNode => {
  const styles = useStyles(createStyles);
  return <Row style={[styles.justified, style]} {...viewProps} />;
};

/** Takes the space that its siblings leave. */
export const Fill = ({ style, ...viewProps }: ViewProps): ReactNode => {
  const styles = useStyles(createStyles);
  return <View style={[styles.fill, style]} {...viewProps} />;
};
