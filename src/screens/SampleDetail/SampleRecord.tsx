import { StyleSheet } from 'react-native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import type { SampleProps } from '@/components/withSample';
import { areLimitsEqual, formatLimits } from '@/domain/limits';
import { getSampleSetup } from '@/domain/sample/setup';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { changeSetup } from '@/store/thunks/samples';
import { formatQuantity } from '@/utils/text';

const styles = StyleSheet.create({
  historyButton: { alignSelf: 'flex-start', marginVertical: -12 },
});

/** What a reviewer reads after the counts: warnings, limits, note and history. */
export const SampleRecord = ({ sample }: SampleProps): ReactNode => {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const { limits } = useAppSelector(selectSettings);
  const params = { sampleId: sample.id };

  const applyCurrentLimits = (): void =>
    void dispatch(
      changeSetup(sample.id, { ...getSampleSetup(sample), limits }),
    );

  return (
    <>
      {sample.result?.warnings.map(({ code, message }) => (
        <Touchable
          key={code}
          aria-label={`Warning: ${message}`}
          onPress={() => navigation.navigate('ResultSteps', params)}
        >
          <Notice tone="warning" message={message} />
        </Touchable>
      ))}
      {!areLimitsEqual(sample.limitsSnapshot, limits) && (
        <Notice
          tone="accent"
          message={`Sample: ${formatLimits(sample.limitsSnapshot)}\nSettings: ${formatLimits(limits)}`}
          action={{
            label: 'Apply current limits',
            onPress: applyCurrentLimits,
          }}
        />
      )}
      {sample.note !== '' && (
        <Section title="Note">
          <AppText>{sample.note}</AppText>
        </Section>
      )}
      {sample.history.length > 0 && (
        <TextButton
          icon={History}
          label={`History · ${formatQuantity(sample.history.length, 'entry', 'entries')}`}
          onPress={() => navigation.navigate('SampleHistory', params)}
          style={styles.historyButton}
        />
      )}
    </>
  );
};
