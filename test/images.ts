import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export const decodeImage = base64 => {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const size = { width: image.width(), height: image.height() };
  const pixels = Buffer.from(
    image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  );
  image.dispose();
  return { ...size, pixels };
};

export const isOpaque = ({ pixels }) =>
  pixels.every((value, index) => index % 4 !== 3 || value === 255);

/** The y coordinates of the rows with `runLength` adjacent pixels of `color` ("#rrggbb"). */
export const findRowsWithColor = (
  { pixels, width, height },
  color,
  runLength = 1,
) => {
  const rgba = Buffer.from(`${color.slice(1)}ff`.repeat(runLength), 'hex');
  return [...Array(height).keys()].filter(y =>
    pixels.subarray(y * width * 4, (y + 1) * width * 4).includes(rgba),
  );
};

/** Inserts an EXIF segment with `orientation` after a JPEG's start marker. */
export const setExifOrientation = (base64, orientation) => {
  const jpeg = Buffer.from(base64, 'base64');
  const header = 'ffe10022457869660000';
  const tiff = `4d4d002a000000080001011200030000000100${String(orientation).padStart(2, '0')}000000000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(header + tiff, 'hex'),
    jpeg.subarray(2),
  ]).toString('base64');
};
