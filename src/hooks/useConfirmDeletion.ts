import type { SampleSummary } from '@/domain/sample/sample';

import { useDialog } from './useDialog';

export const useConfirmDeletion = (
  sample: SampleSummary,
): (() => Promise<boolean | undefined>) => {
  const showDialog = useDialog();
  return () =>
    showDialog({
      title: `Delete “${sample.name}”?`,
      message:
        "Its counts, photos and history are removed. This can't be undone.",
      actions: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
};
