import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ChoiceChips';
import { createSetupFields } from '@/domain/sample/setupFields';
import { useAppSelector } from '@/store/hooks';
import { selectRecentTests } from '@/store/selectors';

import type { SampleFormState } from './useSampleForm';

/** A chip copies the method of the latest sample of its test into the form. */
export const RecentTests = ({ form }: { form: SampleFormState }): ReactNode => {
  const methods = useAppSelector(selectRecentTests);

  const applyMethod = (testName: string): void => {
    const method = methods.find(other => other.testName === testName);
    if (method) {
      form.changeFields(createSetupFields({ ...form.fields, ...method }));
    }
  };

  return (
    methods.length > 0 && (
      <ChoiceChips
        label="Recent tests"
        options={methods.map(({ testName }) => ({
          value: testName,
          label: testName,
        }))}
        value={form.fields.testName}
        onChange={applyMethod}
      />
    )
  );
};
