// The operator's name and UTC offsets. The server sends offsets because old
// phones carry outdated time zone data.

import { z } from 'zod';
import { instantSchema } from './common';

const utcOffsetSchema = z.object({
  startsAt: instantSchema,
  offsetMinutes: z.int(),
});
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

export const operatorSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  /** Ascending by `startsAt`. The first entry also covers earlier instants. */
  utcOffsets: z.array(utcOffsetSchema).min(1),
});
export type Operator = z.infer<typeof operatorSchema>;
