import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DishGlyph } from '@/components/DishGlyph';
import { Row } from '@/components/layout';
import { StateMessage } from '@/components/StateMessage';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryLoad } from '@/store/thunks/startup';

import { SkeletonRows } from './SkeletonRows';

const ILLUSTRATION_COLONY_COUNTS = [64, 18, 4];

type ListPlaceholderProps = { hasSamples: boolean; onClearSearch: () => void };

/** Explains why the list has no rows. */
export const ListPlaceholder = ({
  hasSamples,
  onClearSearch,
}: ListPlaceholderProps): ReactNode => {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.samples.loadStatus);

  if (loadStatus === 'loading') {
    return <SkeletonRows />;
  }
  if (hasSamples) {
    return (
      <StateMessage
        icon={SearchX}
        title="No matches"
        message="No sample fits this search and filter."
      >
        <Button
          label="Show all samples"
          variant="secondary"
          onPress={onClearSearch}
        />
      </StateMessage>
    );
  }
  if (loadStatus === 'failed') {
    return (
      <StateMessage
        icon={TriangleAlert}
        title="Couldn't load your samples"
        message="Nothing has been changed or deleted."
      >
        <Button label="Try again" onPress={() => void dispatch(retryLoad())} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      illustration={
        <Row>
          {ILLUSTRATION_COLONY_COUNTS.map(count => (
            <DishGlyph key={count} size={74} colonyCount={count} />
          ))}
        </Row>
      }
      title="No samples yet"
      message="Count a dilution series and get one result, with every step shown."
    >
      <Button
        label="New sample"
        icon={Plus}
        onPress={() => navigation.navigate('NewSample')}
      />
    </StateMessage>
  );
};
