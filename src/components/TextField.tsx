import type { ReactNode } from 'react';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps = TextBoxProps & { label: string; error?: string };

export const TextField = ({
  label,
  error,
  ...boxProps
}: TextFieldProps): ReactNode => (
  <Field label={label} error={error}>
    <TextBox aria-label={label} isInvalid={error !== undefined} {...boxProps} />
  </Field>
);
