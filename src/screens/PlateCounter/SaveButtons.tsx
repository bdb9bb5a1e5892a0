import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import type { SaveCommands } from './useSaveCommands';

export const SaveButtons = ({
  saveAndAdvance,
  saveAndClose,
}: SaveCommands): ReactNode => (
  <ButtonRow>
    {saveAndAdvance && (
      <Button
        label="Save and next plate"
        variant="inset"
        onPress={saveAndAdvance}
      />
    )}
    <Button label="Save" onPress={saveAndClose} />
  </ButtonRow>
);
