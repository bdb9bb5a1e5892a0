import type { ReactNode } from 'react';

import { TextField } from '@/components/TextField';

import type { ReadingEditor } from './useReadingEditor';

export const CountField = ({
  editor,
}: {
  editor: ReadingEditor;
}): ReactNode => (
  <TextField
    label={
      editor.reading.photoPath
        ? 'Typed count; the photo is evidence'
        : 'Colonies counted'
    }
    inputMode="numeric"
    placeholder="Type a count"
    value={editor.countText}
    error={editor.countError}
    onChangeText={editor.typeCount}
  />
);
