import { type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FieldPair } from '@/components/FieldPair';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { UnreadableSettingsNotice } from '@/components/UnreadableSettingsNotice';
import { UNITS } from '@/domain/sample/sample';
import type { SampleSetup } from '@/domain/sample/setup';

import { LimitsSummary } from './LimitsSummary';
import { RecentTests } from './RecentTests';
import { SeriesFields } from './SeriesFields';
import { SeriesPreview } from './SeriesPreview';
import type { SampleFormState } from './useSampleForm';

const UNIT_OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }));

type SampleFormProps = {
  form: SampleFormState;
  /** The setup of the sample being edited; absent for a new sample. */
  savedSetup?: SampleSetup;
  onSubmit: (setup: SampleSetup) => void;
  /** Shown after the last field. */
  children?: ReactNode;
};

export const SampleForm = ({
  form,
  savedSetup,
  onSubmit,
  children,
}: SampleFormProps): ReactNode => {
  const { fields, errors, changeFields } = form;
  const scrollView = useRef<ScrollView>(null);
  const seriesTop = useRef(0);

  const submitForm = (): void => {
    const setup = form.validateForm();
    if (setup) {
      onSubmit(setup);
    } else if (errors.note) {
      scrollView.current?.scrollToEnd();
    } else {
      const hasSeriesError = errors.firstExponent ?? errors.dilutionCount;
      scrollView.current?.scrollTo({
        y: hasSeriesError ? seriesTop.current : 0,
      });
    }
  };

  return (
    <Screen
      header={
        <ScreenHeader title={savedSetup ? 'Edit sample' : 'New sample'} />
      }
      footer={
        <>
          <LimitsSummary form={form} />
          <Button
            label={savedSetup ? 'Save changes' : 'Create sample'}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent ref={scrollView}>
        <UnreadableSettingsNotice />
        <TextField
          label="Name"
          placeholder="Product or batch"
          autoCorrect={false}
          value={fields.name}
          error={errors.name}
          onChangeText={name => changeFields({ name })}
        />
        <View>
          <TextField
            label="Test (optional)"
            placeholder="e.g. Aerobic count"
            value={fields.testName}
            error={errors.testName}
            onChangeText={testName => changeFields({ testName })}
          />
          {!savedSetup && <RecentTests form={form} />}
        </View>
        <FieldPair>
          <Field label="Result per">
            <SegmentedControl
              label="Result per"
              options={UNIT_OPTIONS}
              value={fields.unit}
              onChange={unit => changeFields({ unit })}
            />
          </Field>
          <TextField
            label="Volume per plate"
            inputMode="decimal"
            value={fields.volumeMl}
            error={errors.volumeMl}
            onChangeText={volumeMl => changeFields({ volumeMl })}
            trailing={
              <AppText variant="label" color="textSecondary">
                mL
              </AppText>
            }
          />
        </FieldPair>
        <View
          onLayout={event => {
            seriesTop.current = event.nativeEvent.layout.y;
          }}
        >
          <SeriesFields form={form} savedExponent={savedSetup?.firstExponent} />
        </View>
        <SeriesPreview fields={fields} />
        <TextField
          multiline
          label="Note (optional)"
          value={fields.note}
          error={errors.note}
          onChangeText={note => changeFields({ note })}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
};
