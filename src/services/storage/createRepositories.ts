import { createDraftRepository } from './draftRepository';
import { createSampleRepository } from './sampleRepository';
import { createSettingsRepository } from './settingsRepository';
import type { KeyValueStore, Repositories } from './types';

export const createRepositories = (store: KeyValueStore): Repositories => ({
  sampleRepository: createSampleRepository(store),
  draftRepository: createDraftRepository(store),
  settingsRepository: createSettingsRepository(store),
});
