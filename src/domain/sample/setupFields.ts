import { z } from 'zod';

import type { Limits } from '@/domain/limits';
import { formatPowerOfTen } from '@/domain/notation';
import { parseDecimal } from '@/utils/parseNumber';
import { collapseWhitespace } from '@/utils/text';
import { validateFields, type Validation } from '@/utils/validation';

import { UNITS } from './sample';
import {
  getMaxExponent,
  MAX_VOLUME_ML,
  MIN_EXPONENT,
  MIN_VOLUME_ML,
  type SampleSetup,
} from './setup';

const MAX_NAME_LENGTH = 80;
const MAX_TEST_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 1000;
/** Bounds the height of the report card. */
const MAX_NOTE_LINE_COUNT = 20;
const VOLUME_RANGE_MESSAGE = `Enter a volume from ${MIN_VOLUME_ML} to ${MAX_VOLUME_ML} mL.`;

/** A setup as typed. */
export type SetupFields = Omit<SampleSetup, 'volumeMl'> & { volumeMl: string };

const limitLength = (schema: z.ZodString, maxLength: number): z.ZodString =>
  schema.max(maxLength, `Use at most ${maxLength} characters.`);

const lineSchema = z.string().overwrite(collapseWhitespace);

const volumeSchema = z
  .number('Enter the volume as a number, such as 1 or 0.1.')
  .min(MIN_VOLUME_ML, VOLUME_RANGE_MESSAGE)
  .max(MAX_VOLUME_ML, VOLUME_RANGE_MESSAGE)
  .refine(
    volumeMl => Number(volumeMl.toFixed(3)) === volumeMl,
    'Use at most three decimals.',
  );

const setupFieldsSchema = z
  .object({
    name: limitLength(lineSchema, MAX_NAME_LENGTH).min(
      1,
      'Enter a name for the sample.',
    ),
    testName: limitLength(lineSchema, MAX_TEST_NAME_LENGTH),
    note: limitLength(z.string().trim(), MAX_NOTE_LENGTH).refine(
      note => note.split('\n').length <= MAX_NOTE_LINE_COUNT,
      `Use at most ${MAX_NOTE_LINE_COUNT} lines.`,
    ),
    unit: z.enum(UNITS),
    volumeMl: z.string().transform(parseDecimal).pipe(volumeSchema),
    firstExponent: z.int(),
    dilutionCount: z.int(),
    platesPerDilution: z.int(),
    limits: z.custom<Limits>(),
  })
  .refine(setup => setup.firstExponent <= getMaxExponent(setup.unit), {
    path: ['firstExponent'],
    error: `A sample in grams can't be plated undiluted. Start at ${formatPowerOfTen(-1)}.`,
    when: () => true,
  })
  .refine(
    setup => setup.firstExponent - setup.dilutionCount + 1 >= MIN_EXPONENT,
    {
      path: ['dilutionCount'],
      error: `The series can't go past ${formatPowerOfTen(MIN_EXPONENT)}. Use fewer steps or start earlier.`,
      when: () => true,
    },
  );

export const createSetupFields = (setup: SampleSetup): SetupFields => ({
  ...setup,
  volumeMl: Number.isInteger(setup.volumeMl)
    ? setup.volumeMl.toFixed(1)
    : String(setup.volumeMl),
});

export const validateSetupFields = (
  fields: SetupFields,
): Validation<SampleSetup, SetupFields> =>
  validateFields(setupFieldsSchema, fields);
