import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Fill, Row } from '@/components/layout';
import type { CalculationStep } from '@/domain/counting/types';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import { FormulaBox } from './FormulaBox';

const PREFIX_WIDTH_DP = 30;

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    line: { columnGap: spacing.sm },
    terms: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    fraction: { maxWidth: '100%', gap: 2 },
    bar: { height: 1, backgroundColor: colors.text },
  });

export const Equation = ({ step }: { step: CalculationStep }): ReactNode => {
  const styles = useStyles(createStyles);
  const { fontScale } = useBreakpoints();
  return (
    <FormulaBox>
      {step.fractions.map(({ numerator, denominator }, index) => (
        <Row key={index} style={styles.line}>
          <AppText align="right" style={{ width: PREFIX_WIDTH_DP * fontScale }}>
            {index === 0 ? step.prefix : '='}
          </AppText>
          <Fill style={styles.terms}>
            <View
              accessible
              aria-label={`${numerator} divided by ${denominator}`}
              style={styles.fraction}
            >
              <AppText align="center">{numerator}</AppText>
              <View style={styles.bar} />
              <AppText align="center">{denominator}</AppText>
            </View>
            {index === step.fractions.length - 1 && (
              <AppText>
                ={' '}
                <AppText variant="emphasis" color="accent">
                  {step.outcome}
                </AppText>
              </AppText>
            )}
          </Fill>
        </Row>
      ))}
    </FormulaBox>
  );
};
