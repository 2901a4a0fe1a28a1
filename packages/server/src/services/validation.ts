// Validates input from a route or a command against its shared schema.

import type { z } from 'zod';
import { InvalidInputError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** `inputName` names the field when the input as a whole is invalid. */
export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  inputName: string
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(
    0,
    MAX_REPORTED_ISSUE_COUNT
  )) {
    fields[path.join('.') || inputName] ??= message.endsWith('.')
      ? message
      : `${message}.`;
  }
  throw InvalidInputError.fromFields(fields);
}
