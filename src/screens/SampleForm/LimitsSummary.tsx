import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { JustifiedRow } from '@/components/layout';
import { TextButton } from '@/components/TextButton';
import { areLimitsEqual, formatLimits } from '@/domain/limits';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

import type { SampleFormState } from './useSampleForm';

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  button: { marginVertical: -12 },
});

export const LimitsSummary = ({
  form,
}: {
  form: SampleFormState;
}): ReactNode => {
  const { limits } = useAppSelector(selectSettings);
  return (
    <JustifiedRow>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Limits {formatLimits(form.fields.limits)}
      </AppText>
      {!areLimitsEqual(form.fields.limits, limits) && (
        <TextButton
          label="Use Settings"
          aria-label={`Use Settings: ${formatLimits(limits)}`}
          onPress={() => form.changeFields({ limits })}
          style={styles.button}
        />
      )}
    </JustifiedRow>
  );
};
