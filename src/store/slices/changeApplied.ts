import { createAction } from '@reduxjs/toolkit';

import type { PlateDraft } from '@/domain/plate/plate';
import type { Sample } from '@/domain/sample/sample';

/** New values for the records of one sample. Null deletes a record. */
export type RecordChanges = {
  sample?: Sample | null;
  /** By plate id. */
  drafts?: Record<string, PlateDraft | null>;
};

export type SampleChange = RecordChanges & {
  sampleId: string;
  /** The photos that the sample and its drafts used before the change. */
  previousPhotoPaths: string[];
};

/** The change is in memory, and waits to be written. */
export const changeApplied = createAction<SampleChange>('changeApplied');
