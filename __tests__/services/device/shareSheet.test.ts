import Share from 'react-native-share';

import { deviceShareSheet } from '@/services/device/shareSheet';

import {
  files,
  resetFileSystem,
  writeFile,
} from '../../../test/fakes/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);
jest.mock('react-native-share', () => ({
  // The analyst dismisses the sheet.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false };
  }),
}));

const CARD = {
  name: 'Crème.png',
  mimeType: 'image/png',
  content: 'AAAA',
  encoding: 'base64',
};

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

it('resolves when the sheet is dismissed', async () => {
  await expect(deviceShareSheet.shareFiles([CARD])).resolves.toBeUndefined();
});

it('shares one file by its escaped cache URL and type', async () => {
  await deviceShareSheet.shareFiles([CARD]);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: expect.stringMatching(
      /^file:\/\/\/App%20Data\/Caches\/.*\/Cr%C3%A8me\.png$/,
    ),
    type: 'image/png',
  });
});

it('shares several files together', async () => {
  await deviceShareSheet.shareFiles([CARD, { ...CARD, name: 'plate.jpg' }]);

  expect(Share.open.mock.lastCall[0].urls).toHaveLength(2);
});

it('does not open the sheet when a write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(deviceShareSheet.shareFiles([CARD])).rejects.toThrow('ENOENT');

  expect(Share.open).not.toHaveBeenCalled();
});

it('removes earlier exports', async () => {
  await deviceShareSheet.shareFiles([CARD]);

  await deviceShareSheet.removeExports();

  expect(files.size).toBe(0);
});
