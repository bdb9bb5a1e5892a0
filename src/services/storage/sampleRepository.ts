import { type Sample, summarizeSample } from '@/domain/sample/sample';
import { splitIntoBatches } from '@/utils/batches';
import { createKeyedQueue } from '@/utils/keyedQueue';

import {
  DRAFT_KEY_PREFIX,
  filterKeys,
  getDraftKey,
  getDraftKeyPrefix,
  getSampleIdOfKey,
  getSampleKey,
  SAMPLE_KEY_PREFIX,
} from './keys';
import { parseRecord, readValues, serializeRecord } from './records';
import { draftSchema, sampleSchema } from './schemas';
import type { KeyValueStore, Repository, SampleBatch } from './types';

/** Small enough that parsing one batch does not delay a tap noticeably. */
const BATCH_SIZE = 25;

const parseSample = (
  sampleId: string,
  json: string | null | undefined,
): Sample | null => {
  const sample = parseRecord(sampleSchema, json);
  return sample?.id === sampleId ? sample : null;
};

const appendSample = (
  batch: SampleBatch,
  key: string,
  json?: string | null,
): void => {
  const sampleId = getSampleIdOfKey(key);
  const sample = parseSample(sampleId, json);
  if (sample) {
    batch.summaries.push(summarizeSample(sample));
  } else {
    batch.unreadableIds.push(sampleId);
  }
};

const appendDraft = (
  batch: SampleBatch,
  key: string,
  json?: string | null,
): void => {
  const draft = parseRecord(draftSchema, json);
  if (draft && getDraftKey(draft.sampleId, draft.plateId) === key) {
    batch.drafts.push(draft);
  } else {
    batch.unreadableDraftOwnerIds.push(getSampleIdOfKey(key));
  }
};

const readBatch = async (
  store: KeyValueStore,
  keys: string[],
  progress: number,
): Promise<SampleBatch> => {
  const values = await readValues(store, keys);
  const batch: SampleBatch = {
    summaries: [],
    unreadableIds: [],
    drafts: [],
    unreadableDraftOwnerIds: [],
    progress,
  };
  for (const key of keys) {
    const appendRecord = key.startsWith(DRAFT_KEY_PREFIX)
      ? appendDraft
      : appendSample;
    appendRecord(batch, key, values[key]);
  }
  return batch;
};

export const createSampleRepository = (store: KeyValueStore): Repository => {
  const enqueue = createKeyedQueue();
  const deletedIds = new Set<string>();

  return {
    list: async onBatch => {
      const keys = await store.getAllKeys();
      const batches = splitIntoBatches(
        [
          ...filterKeys(keys, DRAFT_KEY_PREFIX),
          ...filterKeys(keys, SAMPLE_KEY_PREFIX).sort().reverse(),
        ],
        BATCH_SIZE,
      );
      for (const [index, batchKeys] of batches.entries()) {
        onBatch(
          await readBatch(store, batchKeys, (index + 1) / batches.length),
        );
      }
    },

    get: sampleId =>
      enqueue(sampleId, async () =>
        parseSample(sampleId, await store.getItem(getSampleKey(sampleId))),
      ),

    save: sample =>
      enqueue(sample.id, async () => {
        if (!deletedIds.has(sample.id)) {
          await store.setItem(getSampleKey(sample.id), serializeRecord(sample));
        }
      }),

    delete: sampleId =>
      enqueue(sampleId, async () => {
        deletedIds.add(sampleId);
        const draftKeys = filterKeys(
          await store.getAllKeys(),
          getDraftKeyPrefix(sampleId),
        );
        await store.removeMany([getSampleKey(sampleId), ...draftKeys]);
      }),
  };
};
