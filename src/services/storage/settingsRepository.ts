import { DEFAULT_SETTINGS } from '@/domain/settings';

import { SETTINGS_KEY } from './keys';
import { parseRecord, serializeRecord } from './records';
import { settingsSchema } from './schemas';
import type { KeyValueStore, SettingsRepository } from './types';

export const createSettingsRepository = (
  store: KeyValueStore,
): SettingsRepository => ({
  get: async () => {
    const json = await store.getItem(SETTINGS_KEY);
    if (json === null) {
      return DEFAULT_SETTINGS;
    }
    const settings = parseRecord(settingsSchema, json);
    if (!settings) {
      throw new Error(`The record at key ${SETTINGS_KEY} is unreadable`);
    }
    return settings;
  },

  save: settings => store.setItem(SETTINGS_KEY, serializeRecord(settings)),
});
