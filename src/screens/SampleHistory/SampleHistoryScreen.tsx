import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { JustifiedRow } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { type SampleProps, withSample } from '@/components/withSample';
import type { HistoryEntry } from '@/domain/sample/sample';
import { formatAttribution } from '@/domain/sample/sampleText';
import { formatDateAndTime } from '@/utils/dates';

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: 12 } });

const EntryCard = ({ entry }: { entry: HistoryEntry }): ReactNode => (
  <Card
    accessible
    aria-label={`${entry.subject} changed from ${entry.previousValue} to ${entry.newValue}. ${formatAttribution(entry)}`}
    style={styles.card}
  >
    <JustifiedRow>
      <AppText variant="label" color="textSecondary">
        {entry.subject}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {formatAttribution(entry)}
      </AppText>
    </JustifiedRow>
    <AppText color="textSecondary">
      {entry.previousValue} →{' '}
      <AppText variant="emphasis">{entry.newValue}</AppText>
    </AppText>
  </Card>
);

const SampleHistory = ({ sample }: SampleProps): ReactNode => (
  <Screen header={<ScreenHeader title="History" subtitle={sample.name} />}>
    <ScrollContent>
      <Section title="Newest first">
        {sample.history
          .map((entry, index) => <EntryCard key={index} entry={entry} />)
          .reverse()}
      </Section>
      <AppText variant="caption" color="textTertiary" align="center">
        Sample created {formatDateAndTime(sample.createdAt)}
      </AppText>
    </ScrollContent>
  </Screen>
);

export const SampleHistoryScreen = withSample(SampleHistory);
