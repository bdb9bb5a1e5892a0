import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

import { SampleList } from './SampleList';
import { SamplesHeader } from './SamplesHeader';
import { useSampleSearch } from './useSampleSearch';

export const SamplesScreen = (): ReactNode => {
  const search = useSampleSearch();
  return (
    <Screen hasBottomInset={false} header={<SamplesHeader search={search} />}>
      <SampleList
        sections={search.sections}
        onClearSearch={search.clearSearch}
      />
    </Screen>
  );
};
