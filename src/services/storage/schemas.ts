import { z } from 'zod';

import { findMisorderedLimits, MAX_LIMIT, MIN_LIMIT } from '@/domain/limits';
import {
  type ColonyMark,
  MAX_RAW_COUNT,
  type PlateDraft,
  SECTORS,
} from '@/domain/plate/plate';
import { deriveResult } from '@/domain/sample/edits';
import { type Sample, UNITS } from '@/domain/sample/sample';
import {
  MAX_DILUTION_COUNT,
  MAX_PLATES_PER_DILUTION,
  MAX_VOLUME_ML,
  MIN_EXPONENT,
  MIN_VOLUME_ML,
} from '@/domain/sample/setup';
import { APPEARANCES, type Settings } from '@/domain/settings';

const timeSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();
const limitSchema = z.int().min(MIN_LIMIT).max(MAX_LIMIT);

const limitsSchema = z
  .object({
    lower: limitSchema,
    upper: limitSchema,
    confLower: limitSchema,
    confUpper: limitSchema,
  })
  .refine(limits => findMisorderedLimits(limits).length === 0);

const isMark = (mark: Partial<ColonyMark> | null): boolean =>
  typeof mark?.x === 'number' && typeof mark.y === 'number';

// Marks are most of a record; a zod object per mark would dominate load time.
const marksSchema = z.custom<ColonyMark[]>(
  marks => Array.isArray(marks) && marks.every(isMark),
);

const readingSchema = z.object({
  rawCount: countSchema.max(MAX_RAW_COUNT).nullable(),
  sector: z.literal(SECTORS),
  tntc: z.boolean(),
  spreader: z.boolean(),
  countMethod: z.enum(['typed', 'marked']),
  photoPath: z
    .string()
    .regex(/^photos\/\w[\w.-]*$/)
    .nullable(),
  photoSize: z
    .object({ width: z.int().positive(), height: z.int().positive() })
    .nullable(),
  dish: z
    .object({ x: z.number(), y: z.number(), radius: z.number().positive() })
    .nullable(),
  sectorRotationDegrees: z.number(),
  marks: marksSchema,
  assistance: z
    .object({
      suggestedCount: countSchema,
      addedCount: countSchema,
      removedCount: countSchema,
    })
    .nullable(),
});

const plateSchema = readingSchema
  .extend({
    id: z.string(),
    countedAt: timeSchema.nullable(),
    countedBy: z.string(),
  })
  .refine(plate => !(plate.tntc && plate.spreader));

const dilutionSchema = z.object({
  id: z.string(),
  exponent: z.int().min(MIN_EXPONENT).max(0),
  order: countSchema,
  plates: z.array(plateSchema).min(1).max(MAX_PLATES_PER_DILUTION),
});

const isTenfoldSeries = (dilutions: { exponent: number }[]): boolean =>
  dilutions.every(
    ({ exponent }, index) => exponent + index === dilutions[0]?.exponent,
  );

const attributionSchema = z.object({ time: timeSchema, initials: z.string() });

/** `result` and `status` are recalculated, so they always match the counts. */
export const sampleSchema: z.ZodType<Sample> = z
  .object({
    id: z.string(),
    name: z.string().min(1),
    testName: z.string(),
    note: z.string(),
    unit: z.enum(UNITS),
    volumeMl: z.number().min(MIN_VOLUME_ML).max(MAX_VOLUME_ML),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    limitsSnapshot: limitsSchema,
    dilutions: z
      .array(dilutionSchema)
      .min(1)
      .max(MAX_DILUTION_COUNT)
      .refine(isTenfoldSeries),
    review: attributionSchema.nullable(),
    history: z.array(
      attributionSchema.extend({
        subject: z.string(),
        previousValue: z.string(),
        newValue: z.string(),
      }),
    ),
  })
  .transform(deriveResult);

export const draftSchema: z.ZodType<PlateDraft> = z.object({
  sampleId: z.string(),
  plateId: z.string(),
  reading: readingSchema,
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  limits: limitsSchema,
  appearance: z.enum(APPEARANCES),
  initials: z.string(),
});
