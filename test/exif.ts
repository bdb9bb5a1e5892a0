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
