import { StyleSheet } from 'react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import type { SampleProps } from '@/components/withSample';
import {
  describeOutcome,
  formatLog10,
  formatUnit,
} from '@/domain/counting/resultText';
import type { Result, Step } from '@/domain/counting/types';

import { DecisionRow } from './DecisionRow';
import { Equation } from './Equation';
import { FormulaBox } from './FormulaBox';

type StepContentProps = SampleProps & { result: Result; step: Step };

const styles = StyleSheet.create({
  rounding: { flexWrap: 'wrap', columnGap: 8 },
});

const SelectionContent = ({
  sample,
  result,
  step,
}: StepContentProps): ReactNode => (
  <>
    {sample.dilutions.map((dilution, index) => {
      const decision = result.decisions[index];
      return (
        decision && (
          <DecisionRow
            key={dilution.id}
            dilution={dilution}
            decision={decision}
          />
        )
      );
    })}
    {result.estimated && (
      <AppText variant="label" color="textSecondary">
        {step.outcome}
      </AppText>
    )}
  </>
);

const RoundingContent = ({
  sample,
  result,
  step,
}: StepContentProps): ReactNode => {
  const log10 = formatLog10(result);
  return (
    <>
      <Row
        accessible
        aria-label={`${step.formula} rounds to ${describeOutcome(result, sample.unit)}`}
        style={styles.rounding}
      >
        <AppText color="textSecondary">{step.formula}</AppText>
        <Icon glyph={ArrowRight} color="textSecondary" size={16} />
        <AppText variant="heading" color="accent">
          {result.branch === 'less-than' && '< '}
          {step.outcome}
        </AppText>
        <AppText color="textSecondary">{formatUnit(sample.unit)}</AppText>
        {result.estimated && <Chip label="Estimated" tone="warning" />}
      </Row>
      {log10 !== null && (
        <AppText variant="label" color="textSecondary">
          log₁₀ of the result: {log10}
        </AppText>
      )}
    </>
  );
};

export const StepContent = (props: StepContentProps): ReactNode => {
  const { step } = props;
  switch (step.kind) {
    case 'selection':
      return <SelectionContent {...props} />;
    case 'calculation':
      return <Equation step={step} />;
    case 'rounding':
      return <RoundingContent {...props} />;
    case 'confidence':
    case 'repeat':
      return (
        <>
          {step.formula !== '' && (
            <FormulaBox>
              <AppText>{step.formula}</AppText>
            </FormulaBox>
          )}
          <AppText color="textSecondary">{step.outcome}</AppText>
        </>
      );
  }
};
