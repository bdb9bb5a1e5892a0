import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Fill, JustifiedRow, Row } from '@/components/layout';
import type { DilutionDecision } from '@/domain/counting/types';
import { describePowerOfTen, formatPowerOfTen } from '@/domain/notation';
import { formatPlateCounts } from '@/domain/plate/plateText';
import type { Dilution } from '@/domain/sample/sample';
import { useBreakpoints } from '@/hooks/useBreakpoints';

type DecisionRowProps = { dilution: Dilution; decision: DilutionDecision };

const styles = StyleSheet.create({ name: { minWidth: 38 } });

export const DecisionRow = ({
  dilution,
  decision,
}: DecisionRowProps): ReactNode => {
  const { isNarrow } = useBreakpoints();
  const name = (
    <AppText
      aria-label={describePowerOfTen(dilution.exponent)}
      variant="emphasis"
      color={decision.isKept ? 'accent' : 'text'}
      style={styles.name}
    >
      {formatPowerOfTen(dilution.exponent)}
    </AppText>
  );
  const chip = decision.isKept ? (
    <Chip label="Kept" tone="accent" />
  ) : (
    <Chip label="Excluded" tone="neutral" />
  );
  const explanation = (
    <>
      <AppText>{formatPlateCounts(dilution.plates)}</AppText>
      {[decision.reason, ...decision.plateReasons].map(reason => (
        <AppText key={reason} variant="caption" color="textTertiary">
          {reason}
        </AppText>
      ))}
    </>
  );

  return isNarrow ? (
    <View accessible>
      <JustifiedRow>
        {name}
        {chip}
      </JustifiedRow>
      {explanation}
    </View>
  ) : (
    <Row accessible>
      {name}
      <Fill>{explanation}</Fill>
      {chip}
    </Row>
  );
};
