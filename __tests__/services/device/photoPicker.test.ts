import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { devicePhotoPicker } from '@/services/device/photoPicker';

import { files, resetFileSystem } from '../../../test/fakes/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

it.each([
  [
    { assets: [{ uri: 'file:///tmp/a.jpg' }] },
    { status: 'picked', uri: 'file:///tmp/a.jpg' },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
  [
    { errorCode: 'others', errorMessage: 'Activity error' },
    { status: 'failed' },
  ],
  [{ assets: [] }, { status: 'failed' }],
])('converts the camera response %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual(expected);
});

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'does not launch the camera when the permission is %s',
  async (permission, status) => {
    request.mockResolvedValueOnce(permission);

    expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it.each(['ios', 'android'])(
  'requests the camera permission of %s',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    request.mockResolvedValueOnce('denied');

    await devicePhotoPicker.pickPhoto('camera');

    expect(request).toHaveBeenCalledWith(`${platform}.permission.CAMERA`);
  },
);

it('opens the library without a permission', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await devicePhotoPicker.pickPhoto('library');

  expect(request).not.toHaveBeenCalled();
});

it('asks for a re-encoded photo of at most 3,000 pixels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await devicePhotoPicker.pickPhoto('library');

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 3000,
    maxHeight: 3000,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
});

it("removes only the picker's temporary files", async () => {
  for (const name of [
    'rn_image_picker_lib_temp_1.jpg',
    'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpg',
    'other.jpg',
  ]) {
    files.set(`/App Data/tmp/${name}`, 'photo');
  }

  await devicePhotoPicker.removeTemporaryFiles();

  expect([...files.keys()]).toEqual(['/App Data/tmp/other.jpg']);
});
