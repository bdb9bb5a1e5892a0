import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/TextButton';
import { type SampleProps, withSample } from '@/components/withSample';
import { isPlateComplete } from '@/domain/plate/plate';
import { listPlatesOutside } from '@/domain/sample/plates';
import { getSampleSetup, type SampleSetup } from '@/domain/sample/setup';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';
import { useDialog } from '@/hooks/useDialog';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import { changeSetup, deleteSample } from '@/store/thunks/samples';
import { formatQuantity } from '@/utils/text';

import { SampleForm } from './SampleForm';
import { useSampleForm } from './useSampleForm';

const EditSample = ({ sample }: SampleProps): ReactNode => {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectDrafts);
  const showDialog = useDialog();
  const confirmDeletion = useConfirmDeletion(sample);
  const savedSetup = getSampleSetup(sample);
  const form = useSampleForm(savedSetup);

  const confirmPlateRemoval = async (
    setup: SampleSetup,
  ): Promise<boolean | undefined> => {
    const removedCount = listPlatesOutside(sample, setup).filter(
      plate => isPlateComplete(plate) || plate.photoPath || drafts[plate.id],
    ).length;
    return (
      removedCount === 0 ||
      showDialog({
        title: `Remove ${formatQuantity(removedCount, 'counted plate')}?`,
        message:
          'Counts and photos that no longer fit the series are removed. The rest are kept.',
        actions: [{ label: 'Remove', value: true, variant: 'danger' }],
      })
    );
  };

  const submitSetup = async (setup: SampleSetup): Promise<void> => {
    if (await confirmPlateRemoval(setup)) {
      void dispatch(changeSetup(sample.id, setup));
      form.disableLeaveGuard();
      navigation.popTo('SampleDetail', { sampleId: sample.id });
    }
  };

  const requestDeletion = async (): Promise<void> => {
    if (await confirmDeletion()) {
      form.disableLeaveGuard();
      navigation.popToTop();
      await dispatch(deleteSample(sample.id));
    }
  };

  return (
    <SampleForm
      form={form}
      savedSetup={savedSetup}
      onSubmit={setup => void submitSetup(setup)}
    >
      <TextButton
        label="Delete sample"
        icon={Trash}
        color="danger"
        onPress={() => void requestDeletion()}
      />
    </SampleForm>
  );
};

export const EditSampleScreen = withSample(EditSample);
