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
