import { Skia, type SkImage } from '@shopify/react-native-skia';

export const decodePlate = ({ base64 }: { base64: string }): SkImage => {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) {
    throw new Error('base64 does not decode to an image');
  }
  return image;
};
