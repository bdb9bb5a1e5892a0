import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** `unlink` rejects for a missing path, and removes a directory recursively. */
export const removeIfPresent = async (absolutePath: string): Promise<void> => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};

export const convertPathToUri = (absolutePath: string): string =>
  `file://${encodeURI(absolutePath)}`;
