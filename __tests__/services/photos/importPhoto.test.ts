import { getThumbnailPath } from '@/domain/plate/photoPaths';
import { renderImage } from '@/drawing/offscreen';
import { importPhoto } from '@/services/photos/importPhoto';

import { generatePlate } from '../../../dev/demo/generatePlate';
import { setExifOrientation } from '../../../test/exif';
import { createFakeFileStore } from '../../../test/fakes/fileStore';
import { decodeImage } from '../../../test/images';

/** A landscape photo with the dish left of the centre. */
const PHOTO = generatePlate({
  colonyCount: 0,
  size: { width: 800, height: 600 },
  dish: { x: 0.4, y: 0.5, radius: 0.33 },
}).base64;

const createBlankPng = size => renderImage(size, 'png', () => {}).base64;

const importBase64 = (base64, fileStore = createFakeFileStore()) =>
  importPhoto(fileStore, 'sample', `data:;base64,${base64}`);

it.each([
  { orientation: 1, width: 800, x: 0.4, y: 0.5 },
  { orientation: 3, width: 800, x: 0.6, y: 0.5 },
  { orientation: 6, width: 600, x: 0.5, y: 0.4 },
  { orientation: 8, width: 600, x: 0.5, y: 0.6 },
])(
  'finds the dish on the upright photo for EXIF orientation $orientation',
  async ({ orientation, width, x, y }) => {
    const { photo } = await importBase64(
      setExifOrientation(PHOTO, orientation),
    );

    expect(photo).toMatchObject({
      photoSize: { width },
      dish: { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) },
    });
  },
);

it('centres the outline on a PNG without a dish', async () => {
  const { photo } = await importBase64(
    createBlankPng({ width: 300, height: 300 }),
  );

  expect(photo.dish).toMatchObject({ x: 0.5, y: 0.5 });
});

it('writes a thumbnail of 144 pixels', async () => {
  const fileStore = createFakeFileStore();

  const { photo } = await importBase64(PHOTO, fileStore);

  const thumbnail = fileStore.files.get(getThumbnailPath(photo.photoPath));
  expect(decodeImage(thumbnail.toString('base64')).width).toBe(144);
});

it('shrinks a photo that exceeds the texture limit', async () => {
  const fileStore = createFakeFileStore();

  const { photo } = await importBase64(
    createBlankPng({ width: 6000, height: 200 }),
    fileStore,
  );

  expect(
    decodeImage(fileStore.files.get(photo.photoPath).toString('base64')).width,
  ).toBe(3000);
});

it('leaves no file when the photo does not decode', async () => {
  const fileStore = createFakeFileStore();

  const { status } = await importBase64(btoa('not a photo'), fileStore);

  expect([status, fileStore.files.size]).toEqual(['undecodable', 0]);
});

it('leaves no file when the thumbnail cannot be written', async () => {
  const fileStore = createFakeFileStore();
  jest.spyOn(fileStore, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  const { status } = await importBase64(PHOTO, fileStore);

  expect([status, fileStore.files.size]).toEqual(['save-failed', 0]);
});
