import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { DialogContext, type ShowDialog } from '@/hooks/useDialog';

import { Dialog, type DialogProps } from './Dialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Fill } from './layout';

/**
 * Shows dialogs one at a time, over `children`. They are not native modals,
 * because iOS cannot present the camera while a modal is being dismissed.
 */
export const DialogProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const [queue, setQueue] = useState<DialogProps[]>([]);
  const [closeCount, setCloseCount] = useState(0);
  const [current] = queue;

  const showDialog = useCallback<ShowDialog>(
    request =>
      new Promise(resolve => {
        const dialog: DialogProps = {
          ...request,
          onClose: (actionIndex = -1) => {
            setQueue(dialogs => dialogs.filter(other => other !== dialog));
            setCloseCount(count => count + 1);
            resolve(request.actions?.[actionIndex]?.value);
          },
        };
        Keyboard.dismiss();
        setQueue(dialogs => [...dialogs, dialog]);
      }),
    [],
  );

  return (
    <DialogContext value={showDialog}>
      <Fill aria-hidden={current !== undefined} collapsable={false}>
        {children}
      </Fill>
      {current && <Dialog {...current} />}
      {closeCount > 0 && <DoubleTapGuard key={closeCount} />}
    </DialogContext>
  );
};
