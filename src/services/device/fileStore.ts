import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileStore } from '@/services/types';

import { convertPathToUri, removeIfPresent } from './fileSystem';

/**
 * Keeps room for counts once photos no longer fit, and allows for the reserved
 * blocks that Android reports as free.
 */
const MIN_FREE_BYTES = 100_000_000;

const resolvePath = (path: string): string => {
  if (path.split('/').some(segment => /^\.*$/.test(segment))) {
    throw new Error(`path "${path}" is not inside the document directory`);
  }
  return `${DocumentDirectoryPath}/${path}`;
};

const createFile = async (
  path: string,
  write: (absolutePath: string) => Promise<void>,
): Promise<void> => {
  const absolutePath = resolvePath(path);
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTES) {
    throw new Error(`freeSpace ${freeSpace} is below ${MIN_FREE_BYTES} bytes`);
  }
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  try {
    await write(absolutePath);
  } catch (cause) {
    await removeIfPresent(absolutePath);
    throw cause;
  }
};

export const deviceFileStore: FileStore = {
  // The library strips "file://" but does not decode the rest.
  copyIn: (sourceUri, path) =>
    createFile(path, absolutePath =>
      copyFile(
        sourceUri.startsWith('file:')
          ? decodeURIComponent(sourceUri)
          : sourceUri,
        absolutePath,
      ),
    ),

  writeBase64: (path, base64) =>
    createFile(path, absolutePath => writeFile(absolutePath, base64, 'base64')),

  exists: async path => exists(resolvePath(path)),

  remove: async path => removeIfPresent(resolvePath(path)),

  list: async directory => {
    const absolutePath = resolvePath(directory);
    const names = (await exists(absolutePath))
      ? await readdir(absolutePath)
      : [];
    return names.map(name => `${directory}/${name}`);
  },

  getUri: path => convertPathToUri(resolvePath(path)),
};
