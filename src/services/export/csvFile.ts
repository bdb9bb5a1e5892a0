import { formatCsvHeader, formatCsvRows } from '@/domain/export/sampleCsv';
import type { SampleSummary } from '@/domain/sample/sample';
import type { ExportFile } from '@/services/types';
import { yieldToEventLoop } from '@/utils/async';
import { splitIntoBatches } from '@/utils/batches';
import { formatSortableDate } from '@/utils/dates';
import { createFileName } from '@/utils/fileName';

const BATCH_SIZE = 250;

/** Calls `onProgress` with the fraction of `samples` formatted so far. */
export const createCsvFile = async (
  samples: SampleSummary[],
  onProgress: (progress: number) => void,
): Promise<ExportFile> => {
  const batches = splitIntoBatches(samples, BATCH_SIZE);
  const chunks = [formatCsvHeader()];
  for (const [index, batch] of batches.entries()) {
    chunks.push(formatCsvRows(batch));
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
  const today = formatSortableDate(new Date().toISOString());
  return {
    name: createFileName(['Tenfold samples', today], 'csv'),
    mimeType: 'text/csv',
    content: chunks.join(''),
    encoding: 'utf8',
  };
};
