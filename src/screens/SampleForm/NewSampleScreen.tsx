import type { ReactNode } from 'react';

import { createSample } from '@/domain/sample/edits';
import { hasOnlyTypedCounts } from '@/domain/sample/plates';
import {
  createDefaultSetup,
  getNextSetup,
  type SampleSetup,
} from '@/domain/sample/setup';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, selectSummary } from '@/store/selectors';
import { addSample } from '@/store/thunks/samples';
import type { RouteProps } from '@/types/navigation';

import { SampleForm } from './SampleForm';
import { useSampleForm } from './useSampleForm';

export const NewSampleScreen = ({
  navigation,
  route,
}: RouteProps<'NewSample'>): ReactNode => {
  const dispatch = useAppDispatch();
  const { limits } = useAppSelector(selectSettings);
  const previous = useAppSelector(
    state =>
      route.params && selectSummary(state, route.params.previousSampleId),
  );
  const form = useSampleForm(
    previous ? getNextSetup(previous) : createDefaultSetup(limits),
  );

  const submitSetup = (setup: SampleSetup): void => {
    // The second tap of a double tap arrives after the form has closed.
    if (!navigation.isFocused()) {
      return;
    }
    const sample = createSample(setup, new Date().toISOString());
    void dispatch(addSample(sample));
    form.disableLeaveGuard();

    // Back from the new sample leads to the list, not to the previous sample.
    const params = {
      sampleId: sample.id,
      opensKeypad: previous && hasOnlyTypedCounts(previous),
    };
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', key: navigation.getState().routes[0]?.key },
        { name: 'SampleDetail', params },
      ],
    });
  };

  return <SampleForm form={form} onSubmit={submitSetup} />;
};
