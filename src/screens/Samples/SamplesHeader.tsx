import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { TabHeader } from '@/components/TabHeader';
import type { SampleSummary } from '@/domain/sample/sample';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSummaries } from '@/store/selectors';
import { formatQuantity, joinWithDots } from '@/utils/text';

import { SearchControls } from './SearchControls';
import { useCsvExport } from './useCsvExport';
import { useFocusedSelector } from './useFocusedSelector';
import type { SampleSearch } from './useSampleSearch';

const formatTotals = (samples: SampleSummary[]): string => {
  const incompleteCount = samples.filter(
    ({ status }) => status === 'incomplete',
  ).length;
  return joinWithDots(
    formatQuantity(samples.length, 'sample'),
    incompleteCount > 0 && `${incompleteCount}\u00a0to\u00a0finish`,
  );
};

export const SamplesHeader = ({
  search,
}: {
  search: SampleSearch;
}): ReactNode => {
  const { spacing } = useTheme();
  const navigation = useStackNavigation();
  const samples = useFocusedSelector(selectSummaries);
  const loadStatus = useAppSelector(state => state.samples.loadStatus);
  const loadProgress = useAppSelector(state => state.samples.loadProgress);
  const csvExport = useCsvExport(search);
  const isLoading = loadStatus === 'loading';
  const hasRows = isLoading || samples.length > 0;
  const progress = isLoading ? loadProgress : csvExport.progress;

  const getSubtitle = (): string => {
    if (isLoading) {
      return csvExport.isRequested ? 'Loading to export…' : 'Loading…';
    }
    if (csvExport.progress !== null) {
      return 'Exporting…';
    }
    return hasRows ? formatTotals(samples) : 'Plate counts in CFU';
  };

  return (
    <View style={{ gap: spacing.md }}>
      <TabHeader
        title="Samples"
        subtitle={getSubtitle()}
        action={
          // The empty state has a "New sample" button of its own.
          (hasRows || loadStatus === 'failed') && (
            <Button
              label="New sample"
              icon={Plus}
              onPress={() => navigation.navigate('NewSample')}
            />
          )
        }
      />
      {hasRows && (
        <SearchControls search={search} onExport={csvExport.startExport} />
      )}
      {progress ? (
        <ProgressBar label={getSubtitle()} progress={progress} />
      ) : null}
    </View>
  );
};
