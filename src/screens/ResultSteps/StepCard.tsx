import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Fill, Row } from '@/components/layout';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

type StepCardProps = { number: number; title: string; children: ReactNode };

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 26,
      padding: spacing.xs,
      borderRadius: 6,
      backgroundColor: colors.accentTint,
    },
  });

export const StepCard = ({
  number,
  title,
  children,
}: StepCardProps): ReactNode => {
  const styles = useStyles(createStyles);
  return (
    <Card>
      <Row>
        <View style={styles.badge}>
          <AppText variant="label" color="accent" align="center">
            {number}
          </AppText>
        </View>
        <Fill>
          <AppText role="heading" variant="emphasis">
            {title}
          </AppText>
        </Fill>
      </Row>
      {children}
    </Card>
  );
};
