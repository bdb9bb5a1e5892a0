import { View } from 'react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

type FieldProps = { label: string; error?: string; children: ReactNode };

/** The control in `children` must carry the same label for screen readers. */
export const Field = ({ label, error, children }: FieldProps): ReactNode => {
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.xs }}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
};
