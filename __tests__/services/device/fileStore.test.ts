import { excludeDataFromBackup } from '@/services/device/backupExclusion';
import { deviceFileStore } from '@/services/device/fileStore';

import {
  files,
  getFSInfo,
  mkdir,
  resetFileSystem,
  writeFile,
} from '../../../test/fakes/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);

const SOURCE_URI = 'file:///App%20Data/tmp/picked.jpg';

beforeEach(() => {
  resetFileSystem();
  files.set('/App Data/tmp/picked.jpg', 'photo');
});

it('copies from a percent-encoded URI into a new directory', async () => {
  await deviceFileStore.copyIn(SOURCE_URI, 'photos/a.jpg');

  expect(await deviceFileStore.list('photos')).toEqual(['photos/a.jpg']);
});

it('rejects a copy when free space is low', async () => {
  getFSInfo.mockResolvedValueOnce({ freeSpace: 20_000_000 });

  await expect(
    deviceFileStore.copyIn(SOURCE_URI, 'photos/a.jpg'),
  ).rejects.toThrow('freeSpace');
});

it('removes the partial file of a failed copy', async () => {
  writeFile.mockImplementationOnce(async path => {
    files.set(path, 'pho');
    throw new Error('ENOSPC');
  });

  await expect(
    deviceFileStore.copyIn(SOURCE_URI, 'photos/a.jpg'),
  ).rejects.toThrow('ENOSPC');

  expect(await deviceFileStore.exists('photos/a.jpg')).toBe(false);
});

it('resolves when removing a missing file', async () => {
  await expect(deviceFileStore.remove('photos/a.jpg')).resolves.toBeUndefined();
});

it.each(['', '.', 'photos/', 'photos/../..'])(
  'refuses to remove "%s"',
  async path => {
    await expect(deviceFileStore.remove(path)).rejects.toThrow(
      'not inside the document directory',
    );
  },
);

it('lists nothing for a missing directory', async () => {
  expect(await deviceFileStore.list('photos')).toEqual([]);
});

it('gives an escaped file URI', () => {
  expect(deviceFileStore.getUri('photos/a.jpg')).toBe(
    'file:///App%20Data/Documents/photos/a.jpg',
  );
});

it.each([
  '/App Data/Documents/photos',
  '/App Data/Library/Application Support',
])('excludes %s from backup', async directory => {
  await excludeDataFromBackup();

  expect(mkdir).toHaveBeenCalledWith(directory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
