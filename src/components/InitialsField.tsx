import type { ReactNode } from 'react';

import { MAX_INITIALS_LENGTH } from '@/domain/settings';

import { TextField } from './TextField';

type InitialsFieldProps = {
  label: string;
  value: string;
  error?: string;
  onChange: (initials: string) => void;
};

export const InitialsField = ({
  onChange,
  ...fieldProps
}: InitialsFieldProps): ReactNode => (
  <TextField
    autoCapitalize="characters"
    autoCorrect={false}
    maxLength={MAX_INITIALS_LENGTH}
    onChangeText={text => onChange(text.replace(/\s/g, ''))}
    {...fieldProps}
  />
);
