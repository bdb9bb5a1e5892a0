import { listPlates } from '@/domain/sample/plates';
import type { Sample } from '@/domain/sample/sample';
import { loadDrawingFonts } from '@/drawing/fonts';
import type { EncodedImage } from '@/drawing/offscreen';
import { renderPlatePage } from '@/drawing/report/platePage';
import { loadPhoto } from '@/services/photos/loadPhoto';
import type { ExportFile, FileStore } from '@/services/types';
import { formatSortableDate } from '@/utils/dates';
import { createFileName } from '@/utils/fileName';

export type PlateFiles = { files: ExportFile[]; missingCount: number };

const getNameParts = (sample: Sample): string[] => [
  sample.name,
  formatSortableDate(sample.createdAt),
];

export const createCardFile = (
  sample: Sample,
  card: EncodedImage,
): ExportFile => ({
  name: createFileName(getNameParts(sample), 'png'),
  mimeType: 'image/png',
  content: card.base64,
  encoding: 'base64',
});

/** One image per photographed plate. Only one photo is decoded at a time. */
export const createPlateFiles = async (
  sample: Sample,
  fileStore: FileStore,
): Promise<PlateFiles> => {
  const fonts = await loadDrawingFonts();
  const result: PlateFiles = { files: [], missingCount: 0 };
  for (const entry of listPlates(sample)) {
    if (!entry.plate.photoPath) {
      continue;
    }
    const image = await loadPhoto(fileStore, entry.plate.photoPath);
    if (!image) {
      result.missingCount++;
      continue;
    }
    try {
      const plateName = `1e${entry.exponent} plate ${entry.plateIndex + 1}`;
      result.files.push({
        name: createFileName([...getNameParts(sample), plateName], 'jpg'),
        mimeType: 'image/jpeg',
        content: renderPlatePage(sample.name, entry, image, fonts).base64,
        encoding: 'base64',
      });
    } finally {
      image.dispose();
    }
  }
  return result;
};
