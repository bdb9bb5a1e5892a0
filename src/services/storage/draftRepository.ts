import { getDraftKey } from './keys';
import { serializeRecord } from './records';
import type { DraftRepository, KeyValueStore } from './types';

export const createDraftRepository = (
  store: KeyValueStore,
): DraftRepository => ({
  save: draft =>
    store.setItem(
      getDraftKey(draft.sampleId, draft.plateId),
      serializeRecord(draft),
    ),

  delete: (sampleId, plateId) =>
    store.removeMany([getDraftKey(sampleId, plateId)]),
});
