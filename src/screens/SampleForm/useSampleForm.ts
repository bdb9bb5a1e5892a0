import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { SampleSetup } from '@/domain/sample/setup';
import {
  createSetupFields,
  type SetupFields,
  validateSetupFields,
} from '@/domain/sample/setupFields';
import { useDialog } from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export type SampleFormState = {
  fields: SetupFields;
  errors: Partial<Record<keyof SetupFields, string>>;
  changeFields: (changes: Partial<SetupFields>) => void;
  /** Reveals every error. Returns the setup when there is none. */
  validateForm: () => SampleSetup | null;
  disableLeaveGuard: () => void;
};

/** Text such as "0," that more digits can still turn into a valid volume. */
const VOLUME_PREFIX_PATTERN = /^0?([.,]0?)?$/;

export const useSampleForm = (initialSetup: SampleSetup): SampleFormState => {
  const showDialog = useDialog();
  const [initialFields] = useState(() => createSetupFields(initialSetup));
  const [fields, setFields] = useState(initialFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { value, errors } = validateSetupFields(fields);

  const disableLeaveGuard = useLeaveGuard(
    !shallowEqual(fields, initialFields),
    () =>
      showDialog({
        title: 'Discard your changes?',
        message: "What you entered here hasn't been saved.",
        actions: [{ label: 'Discard', value: true, variant: 'danger' }],
        cancelLabel: 'Keep editing',
      }),
  );

  const showsNameError = wasSubmitted || fields.name.trim() !== '';
  const showsVolumeError =
    wasSubmitted || !VOLUME_PREFIX_PATTERN.test(fields.volumeMl);

  return {
    fields,
    errors: {
      ...errors,
      name: showsNameError ? errors.name : undefined,
      volumeMl: showsVolumeError ? errors.volumeMl : undefined,
    },
    changeFields: changes => setFields(current => ({ ...current, ...changes })),
    validateForm: () => {
      setWasSubmitted(true);
      return value;
    },
    disableLeaveGuard,
  };
};
