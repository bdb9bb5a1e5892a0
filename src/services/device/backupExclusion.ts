import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';

import { PHOTO_DIRECTORY } from '@/domain/plate/photoPaths';

/**
 * Excludes the photos and AsyncStorage's database from iCloud backup. iOS only:
 * Android's manifest excludes them there.
 */
export const excludeDataFromBackup = async (): Promise<void> => {
  const directories = [
    `${DocumentDirectoryPath}/${PHOTO_DIRECTORY}`,
    `${LibraryDirectoryPath}/Application Support`,
  ];
  await Promise.all(
    directories.map(directory =>
      mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
};
