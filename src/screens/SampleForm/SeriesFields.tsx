import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { describePowerOfTen, formatPowerOfTen } from '@/domain/notation';
import {
  getMaxExponent,
  MAX_DILUTION_COUNT,
  MAX_PLATES_PER_DILUTION,
  MIN_EXPONENT,
} from '@/domain/sample/setup';

import { Stepper } from './Stepper';
import type { SampleFormState } from './useSampleForm';

type SeriesFieldsProps = {
  form: SampleFormState;
  /** The first exponent of the sample being edited. */
  savedExponent?: number;
};

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 } });

export const SeriesFields = ({
  form: { fields, errors, changeFields },
  savedExponent = fields.firstExponent,
}: SeriesFieldsProps): ReactNode => (
  <Section title="Dilution series">
    <Card style={styles.card}>
      <Stepper
        label="First dilution"
        value={fields.firstExponent}
        min={MIN_EXPONENT}
        max={getMaxExponent(fields.unit)}
        formatValue={formatPowerOfTen}
        describeValue={describePowerOfTen}
        onChange={firstExponent => changeFields({ firstExponent })}
      />
      <Divider />
      <Stepper
        label="Dilution steps"
        value={fields.dilutionCount}
        min={1}
        max={MAX_DILUTION_COUNT}
        onChange={dilutionCount => changeFields({ dilutionCount })}
      />
      <Divider />
      <Stepper
        label="Plates per dilution"
        value={fields.platesPerDilution}
        min={1}
        max={MAX_PLATES_PER_DILUTION}
        onChange={platesPerDilution => changeFields({ platesPerDilution })}
      />
    </Card>
    <FieldError message={errors.firstExponent ?? errors.dilutionCount} />
    {savedExponent !== fields.firstExponent && (
      <Notice
        tone="warning"
        message={`This relabels every row: the counts at ${formatPowerOfTen(savedExponent)} become the counts at ${formatPowerOfTen(fields.firstExponent)}, and the result changes with them.`}
      />
    )}
  </Section>
);
