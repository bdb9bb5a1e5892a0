import { memo, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { DaySection } from '@/domain/sample/search';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSummaries } from '@/store/selectors';
import type { Theme } from '@/theme/theme';
import { formatDayHeading } from '@/utils/dates';

import { ListNotices } from './ListNotices';
import { ListPlaceholder } from './ListPlaceholder';
import { SampleRow } from './SampleRow';
import { useToday } from './useToday';

/** In screen heights. The default of 21 keeps about 200 swipeable rows mounted. */
const WINDOW_SIZE = 5;

type SampleListProps = { sections: DaySection[]; onClearSearch: () => void };

const createStyles = ({ contentColumn, spacing }: Theme) =>
  StyleSheet.create({
    content: { ...contentColumn, flexGrow: 1, paddingBottom: spacing.sm },
    dayHeading: { paddingVertical: spacing.sm },
  });

export const SampleList = memo(
  ({ sections, onClearSearch }: SampleListProps): ReactNode => {
    const styles = useStyles(createStyles);
    const todayMs = useToday();
    const hasSamples = useAppSelector(
      state => selectSummaries(state).length > 0,
    );
    return (
      <SectionList
        sections={sections}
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
            onClearSearch={onClearSearch}
          />
        }
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  },
);
