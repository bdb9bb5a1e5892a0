import { SectionList, StyleSheet } from 'react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSummaries } from '@/store/selectors';
import type { Theme } from '@/theme/theme';
import { formatDayHeading } from '@/utils/dates';

import { ListNotices } from './ListNotices';
import { ListPlaceholder } from './ListPlaceholder';
import { SampleRow } from './SampleRow';
import { SamplesHeader } from './SamplesHeader';
import { useSampleSearch } from './useSampleSearch';
import { useToday } from './useToday';

/** In screen heights. The default of 21 keeps about 200 swipeable rows mounted. */
const WINDOW_SIZE = 5;

const createStyles = ({ contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    content: { ...contentColumn, flexGrow: 1, paddingBottom: spacing.sm },
    dayHeading: { paddingVertical: spacing.sm },
  });

export const SamplesScreen = (): ReactNode => {
  const styles = useStyles(createStyles);
  const search = useSampleSearch();
  const todayMs = useToday();
  const hasSamples = useAppSelector(state => selectSummaries(state).length > 0);
  return (
    <Screen hasBottomInset={false} header={<SamplesHeader search={search} />}>
      <SectionList
        sections={search.sections}
        renderItem={({ item }) => <SampleRow sample={item} />}
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.dayHeading}
          >
            {formatDayHeading(section.time, todayMs)}
          </AppText>
        )}
        ListHeaderComponent={ListNotices}
        ListEmptyComponent={
          <ListPlaceholder
            hasSamples={hasSamples}
            onClearSearch={search.clearSearch}
          />
        }
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};
