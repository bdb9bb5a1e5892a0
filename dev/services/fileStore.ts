import type { FileStore } from '@/services/types';

import { throwIfActive } from '../faults';

const CACHE_NAME = 'tenfold-files';
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export const removeAllFiles = (): Promise<boolean> => caches.delete(CACHE_NAME);

/** Keeps files in the browser's cache storage, where they survive a reload. */
export const createBrowserFileStore = async (): Promise<FileStore> => {
  const cache = await caches.open(CACHE_NAME);
  const objectUrls = new Map<string, string>();

  const indexFile = async (path: string): Promise<void> => {
    const response = await cache.match(`/${path}`);
    if (response) {
      objectUrls.set(path, URL.createObjectURL(await response.blob()));
    }
  };

  const copyIn = async (sourceUri: string, path: string): Promise<void> => {
    throwIfActive('storageFull');
    await cache.put(`/${path}`, await fetch(sourceUri));
    await indexFile(path);
  };

  const requests = await cache.keys();
  await Promise.all(
    requests.map(({ url }) => indexFile(new URL(url).pathname.slice(1))),
  );

  return {
    copyIn,
    writeBase64: (path, base64) =>
      copyIn(`data:image/jpeg;base64,${base64}`, path),
    exists: path => Promise.resolve(objectUrls.has(path)),
    remove: async path => {
      objectUrls.delete(path);
      await cache.delete(`/${path}`);
    },
    list: directory =>
      Promise.resolve(
        [...objectUrls.keys()].filter(path => path.startsWith(`${directory}/`)),
      ),
    getUri: path => objectUrls.get(path) ?? MISSING_FILE_URI,
  };
};
