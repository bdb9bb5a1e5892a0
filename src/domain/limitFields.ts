import { z } from 'zod';

import { parseWholeNumber } from '@/utils/parseNumber';
import { validateFields, type Validation } from '@/utils/validation';

import {
  findMisorderedLimits,
  type Limits,
  MAX_LIMIT,
  MIN_LIMIT,
  type OrderedLimit,
} from './limits';

/** The limits as typed. */
export type LimitFields = Record<keyof Limits, string>;

const RANGE_MESSAGE = 'Enter a limit from 1 to 10,000.';

const limitSchema = z
  .string()
  .transform(parseWholeNumber)
  .pipe(
    z
      .number('Enter a whole number, in digits only.')
      .min(MIN_LIMIT, RANGE_MESSAGE)
      .max(MAX_LIMIT, RANGE_MESSAGE),
  );

const getOrderMessage = (field: OrderedLimit, limits: Limits): string => {
  switch (field) {
    case 'lower':
      return `Lower must be less than upper (${limits.upper}).`;
    case 'confLower':
      return `Lower can't be above the countable lower limit (${limits.lower}).`;
    case 'confUpper':
      return `Upper can't be below the countable upper limit (${limits.upper}).`;
  }
};

const limitFieldsSchema = z
  .object({
    lower: limitSchema,
    upper: limitSchema,
    confLower: limitSchema,
    confUpper: limitSchema,
  })
  .superRefine((limits, context) => {
    for (const field of findMisorderedLimits(limits)) {
      const message = getOrderMessage(field, limits);
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export const createLimitFields = (limits: Limits): LimitFields => ({
  lower: String(limits.lower),
  upper: String(limits.upper),
  confLower: String(limits.confLower),
  confUpper: String(limits.confUpper),
});

export const validateLimitFields = (
  fields: LimitFields,
): Validation<Limits, LimitFields> => validateFields(limitFieldsSchema, fields);
