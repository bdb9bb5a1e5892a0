import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createRandomId } from 'uuid';

import type { ExportFile, ShareSheet } from '@/services/types';

import { convertPathToUri, removeIfPresent } from './fileSystem';

/** The library's Android file provider covers the cache, not the documents. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Several files are always a report card with its plate photos. */
const getMimeType = (files: ExportFile[]): string | undefined =>
  files.length > 1 ? 'image/*' : files[0]?.mimeType;

export const deviceShareSheet: ShareSheet = {
  shareFiles: async files => {
    // A receiving app may read its file late, so no share overwrites another.
    const directory = `${EXPORT_DIRECTORY}/${createRandomId()}`;
    await mkdir(directory);
    const urls: string[] = [];
    for (const { name, content, encoding } of files) {
      await writeFile(`${directory}/${name}`, content, encoding);
      urls.push(convertPathToUri(`${directory}/${name}`));
    }
    await Share.open({
      // On Android, `urls` lists only the apps that accept several files.
      ...(urls.length > 1 ? { urls } : { url: urls[0] }),
      type: getMimeType(files),
      failOnCancel: false,
    });
  },

  removeExports: () => removeIfPresent(EXPORT_DIRECTORY),
};
