import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { FieldPair } from '@/components/FieldPair';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { type Limits, STANDARD_LIMITS } from '@/domain/limits';

import { useLimitsForm } from './useLimitsForm';

export const LimitsForm = (): ReactNode => {
  const form = useLimitsForm();
  const {
    fields,
    errors,
    limits,
    isUnchanged,
    offeredConfUpper,
    changeField,
    saveLimits,
  } = form;

  const renderField = (
    name: keyof Limits,
    group: string,
    label: string,
  ): ReactNode => (
    <TextField
      label={label}
      aria-label={`${label} ${group} limit`}
      inputMode="numeric"
      value={fields[name]}
      isInvalid={errors[name] !== undefined}
      onChangeText={text => changeField(name, text)}
    />
  );

  const renderPair = (
    group: string,
    lower: keyof Limits,
    upper: keyof Limits,
  ): ReactNode => (
    <>
      <FieldPair>
        {renderField(lower, group, 'Lower')}
        {renderField(upper, group, 'Upper')}
      </FieldPair>
      <FieldError message={errors[lower] ?? errors[upper]} />
    </>
  );

  return (
    <>
      <Section title="Countable limits">
        <Card>{renderPair('countable', 'lower', 'upper')}</Card>
      </Section>
      <Section title="Confidence limits">
        <Card>
          {renderPair('confidence', 'confLower', 'confUpper')}
          {offeredConfUpper !== null && (
            <Notice
              tone="accent"
              message={`In proportion to the new upper limit, the upper confidence limit would be ${offeredConfUpper}.`}
              action={{
                label: `Use ${offeredConfUpper}`,
                onPress: () =>
                  changeField('confUpper', String(offeredConfUpper)),
              }}
            />
          )}
          <AppText variant="caption" color="textTertiary">
            Used when one dilution is over range and the next is under.
          </AppText>
        </Card>
      </Section>
      <ButtonRow>
        <Button
          label="Reset to standard"
          variant="secondary"
          onPress={() => saveLimits(STANDARD_LIMITS)}
        />
        <Button
          label={form.wasSaved && isUnchanged ? 'Limits saved' : 'Save limits'}
          disabled={!limits || isUnchanged}
          onPress={() => limits && saveLimits(limits)}
        />
      </ButtonRow>
    </>
  );
};
