import type { PlateDraft } from '@/domain/plate/plate';
import type { Sample, SampleSummary } from '@/domain/sample/sample';
import type { Settings } from '@/domain/settings';

/** The part of AsyncStorage that the repositories use. Each call is atomic. */
export type KeyValueStore = {
  getAllKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setItem: (key: string, value: string) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
};

export type SampleBatch = {
  summaries: SampleSummary[];
  /** Samples whose record is corrupt, newer than this app, or failed to read. */
  unreadableIds: string[];
  drafts: PlateDraft[];
  /** The sample of each unreadable draft. */
  unreadableDraftOwnerIds: string[];
  /** The fraction of all records read so far. */
  progress: number;
};

/** Calls for one sample take effect in the order that they are made. */
export type Repository = {
  /**
   * Reads every draft, so that no plate can open without its own, and then every
   * sample, newest first. Rejects only before the first batch.
   */
  list: (onBatch: (batch: SampleBatch) => void) => Promise<void>;
  /** Resolves to null when the record is missing or unreadable. */
  get: (sampleId: string) => Promise<Sample | null>;
  /** Does nothing after `delete` has been called for the sample. */
  save: (sample: Sample) => Promise<void>;
  /** Also deletes the sample's drafts. */
  delete: (sampleId: string) => Promise<void>;
};

export type DraftRepository = {
  save: (draft: PlateDraft) => Promise<void>;
  delete: (sampleId: string, plateId: string) => Promise<void>;
};

export type SettingsRepository = {
  /** Resolves to the defaults when none are stored; rejects when unreadable. */
  get: () => Promise<Settings>;
  save: (settings: Settings) => Promise<void>;
};

export type Repositories = {
  sampleRepository: Repository;
  draftRepository: DraftRepository;
  settingsRepository: SettingsRepository;
};
