import { z } from 'zod';

import type { KeyValueStore } from './types';

/** See docs/stored-format.md before changing this or any schema. */
const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

export const serializeRecord = (value: object): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });

/** Returns null when `json` is missing, corrupt or of another version. */
export const parseRecord = <T>(
  schema: z.ZodType<T>,
  json: string | null | undefined,
): T | null => {
  try {
    const record: unknown = JSON.parse(json ?? '');
    versionSchema.parse(record);
    return schema.parse(record);
  } catch {
    return null;
  }
};

/**
 * Reads `keys` in one query. One bad row fails the whole query on Android, so
 * a failure is retried per key; a key that fails again has the value null.
 */
export const readValues = async (
  store: KeyValueStore,
  keys: string[],
): Promise<Record<string, string | null>> => {
  try {
    return await store.getMany(keys);
  } catch {
    const values: Record<string, string | null> = {};
    for (const key of keys) {
      values[key] = await store.getItem(key).catch(() => null);
    }
    return values;
  }
};
