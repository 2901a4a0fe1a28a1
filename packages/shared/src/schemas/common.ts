// Primitives and envelopes that every resource schema is built from.

import { z } from 'zod';
import { countCharacters } from '../rules/text';

/** Response header that holds the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const CONTROL_CHARACTER = /\p{Control}/u;
const SUPPORTED_YEAR = /^2\d{3}-/;
const YEAR_RANGE_MESSAGE = 'The year must be from 2000 to 2999.';

interface LengthRange {
  min?: number;
  max: number;
}

/** Trimmed free text. Length is counted in code points, as PostgreSQL does. */
export function createTextSchema({ min = 1, max }: LengthRange): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => !UNSTORABLE_CHARACTER.test(text), {
      message: 'Must not contain NUL or unpaired surrogate characters.',
      abort: true,
    })
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length < min) {
        context.addIssue({
          code: 'too_small',
          origin: 'string',
          minimum: min,
          message:
            min === 1
              ? 'Must not be empty.'
              : `Must have at least ${min} characters.`,
        });
      }
      if (length > max) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: max,
          message: `Must have at most ${max} characters.`,
        });
      }
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text without line breaks or other control characters. */
export function createSingleLineSchema(range: LengthRange): z.ZodString {
  return createTextSchema(range).refine(
    text => !CONTROL_CHARACTER.test(text),
    'Must not contain line breaks or control characters.'
  );
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const versionSchema = z.int32().positive();

export const instantSchema = z.iso.datetime({ offset: true });

/** An instant from a client, converted to UTC before its range is checked. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => new Date(text).toISOString())
  .refine(text => SUPPORTED_YEAR.test(text), YEAR_RANGE_MESSAGE);

export const dateSchema = z.iso
  .date()
  .refine(text => SUPPORTED_YEAR.test(text), YEAR_RANGE_MESSAGE);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const languageSchema = z.enum(['en', 'pt-BR']);
export type Language = z.infer<typeof languageSchema>;

export const cursorSchema = z.string().max(200).optional();
export const cursorQuerySchema = z.object({ cursor: cursorSchema });

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Dotted field path to message. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
