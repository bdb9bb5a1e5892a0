import type { ExportFile, ShareSheet } from '@/services/types';

import { throwIfActive } from '../faults';

const createBlob = async ({
  content,
  encoding,
  mimeType,
}: ExportFile): Promise<Blob> =>
  encoding === 'utf8'
    ? new Blob([content], { type: mimeType })
    : (await fetch(`data:${mimeType};base64,${content}`)).blob();

/** Downloads the files. */
export const browserShareSheet: ShareSheet = {
  shareFiles: async files => {
    throwIfActive('storageFull');
    for (const file of files) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await createBlob(file));
      link.download = file.name;
      link.click();
    }
  },
  removeExports: () => Promise.resolve(),
};
