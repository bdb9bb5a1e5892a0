import {
  DRAFT_KEY_PREFIX,
  getDraftKey,
  getSampleIdOfKey,
  listKeys,
} from './keys';
import { parseRecord, readValues, serializeRecord } from './records';
import { draftSchema } from './schemas';
import type { DraftList, DraftRepository, KeyValueStore } from './types';

export const createDraftRepository = (
  store: KeyValueStore,
): DraftRepository => ({
  list: async () => {
    const keys = await listKeys(store, DRAFT_KEY_PREFIX);
    const values = await readValues(store, keys);
    const list: DraftList = { drafts: [], unreadableSampleIds: [] };
    for (const key of keys) {
      const draft = parseRecord(draftSchema, values[key]);
      if (draft && getDraftKey(draft.sampleId, draft.plateId) === key) {
        list.drafts.push(draft);
      } else {
        list.unreadableSampleIds.push(getSampleIdOfKey(key));
      }
    }
    return list;
  },

  save: draft =>
    store.setItem(
      getDraftKey(draft.sampleId, draft.plateId),
      serializeRecord(draft),
    ),

  delete: (sampleId, plateId) =>
    store.removeMany([getDraftKey(sampleId, plateId)]),
});
