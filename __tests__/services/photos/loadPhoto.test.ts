import { Skia } from '@shopify/react-native-skia';

import { loadPhoto } from '@/services/photos/loadPhoto';

import { createFakeFileStore } from '../../../test/fakes/fileStore';

jest.useFakeTimers();

// As on Android, when the file cannot be opened.
jest.spyOn(Skia.Data, 'fromURI').mockReturnValue(new Promise(() => {}));

it('resolves to null at once for a missing file', async () => {
  expect(await loadPhoto(createFakeFileStore(), 'photos/a.jpg')).toBeNull();
});

it('resolves to null when the read never settles', async () => {
  const fileStore = createFakeFileStore();
  await fileStore.writeBase64('photos/a.jpg', '');

  const loading = loadPhoto(fileStore, 'photos/a.jpg');
  await jest.runAllTimersAsync();

  expect(await loading).toBeNull();
});
