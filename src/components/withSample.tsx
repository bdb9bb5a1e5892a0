import {
  type ComponentType,
  type FunctionComponent,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Sample } from '@/domain/sample/sample';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOpenSample } from '@/store/selectors';
import { openSample } from '@/store/thunks/samples';

import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StateMessage } from './StateMessage';

type SampleRoute<Params> = { route: { params: Params & { sampleId: string } } };

export type SampleProps = { sample: Sample };

/** Makes a screen that loads the route's sample, then renders `Content`. */
export const withSample = <Params extends object>(
  Content: ComponentType<Params & SampleProps>,
): FunctionComponent<SampleRoute<Params>> => {
  const SampleLoader = ({ route }: SampleRoute<Params>): ReactNode => {
    const { sampleId } = route.params;
    const dispatch = useAppDispatch();
    const sample = useAppSelector(state => selectOpenSample(state, sampleId));
    const [hasFailed, setHasFailed] = useState(false);
    const isLoading = !sample && !hasFailed;

    useEffect(() => {
      if (isLoading) {
        void dispatch(openSample(sampleId)).then(isOpen =>
          setHasFailed(!isOpen),
        );
      }
    }, [dispatch, isLoading, sampleId]);

    if (sample) {
      return <Content {...route.params} sample={sample} />;
    }
    return (
      <Screen header={<ScreenHeader title="" />}>
        {hasFailed && (
          <StateMessage
            icon={TriangleAlert}
            title="Couldn't open this sample"
            message="Its record has not been changed."
          >
            <Button label="Try again" onPress={() => setHasFailed(false)} />
          </StateMessage>
        )}
      </Screen>
    );
  };
  return SampleLoader;
};
