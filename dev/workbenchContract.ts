// The paths and payloads that the workbench and the dev server share.

import { directionSchema, idSchema } from '@vaivem/shared';
import { z } from 'zod';

/** The API as the workbench's device reaches it; going offline cuts it. */
export const DEVICE_API_PATH = '/device-api';
/** The staff routes, with a staff key added to each request. */
export const STAFF_API_PATH = '/staff-api';

export const networkStateSchema = z.object({ isOnline: z.boolean() });

export const tripFilterSchema = z.object({
  direction: directionSchema,
  group: z.enum(['departures', 'running']),
  lineId: idSchema.optional(),
});
export type TripFilter = z.infer<typeof tripFilterSchema>;

export interface InboxMail {
  id: number;
  recipient: string;
  subject: string;
  sentAt: string | null;
  html: string;
  attachmentNames: string[];
}
