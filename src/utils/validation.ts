import type { z } from 'zod';

/** `value` is null exactly when `errors` has a message for some field. */
export type Validation<Value, Fields> = {
  value: Value | null;
  errors: Partial<Record<keyof Fields, string>>;
};

/** Parses form `fields`, keeping the first message for each invalid one. */
export const validateFields = <Value, Fields>(
  schema: z.ZodType<Value, Fields>,
  fields: Fields,
): Validation<Value, Fields> => {
  const { data, error } = schema.safeParse(fields);
  const errors: Validation<Value, Fields>['errors'] = {};
  for (const { path, message } of error?.issues ?? []) {
    errors[path[0] as keyof Fields] ??= message;
  }
  return { value: data ?? null, errors };
};
