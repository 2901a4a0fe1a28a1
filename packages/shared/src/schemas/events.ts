// The WebSocket protocol. The client sends one `auth` message; every server
// frame is a JSON array of events, the first of which is `ready`.

import { z } from 'zod';
import { announcementSchema } from './announcements';
import { instantSchema } from './common';
import { incidentReplySchema, incidentSchema } from './incidents';
import { invoiceSchema } from './invoices';
import { lineSchema } from './lines';
import { tripSchema } from './trips';

/** The server sends `heartbeat` at this interval; the client sends no reply. */
export const HEARTBEAT_INTERVAL_MS = 15_000;

/** Close code for a missing, expired or revoked session. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const authMessageSchema = z.object({
  type: z.literal('auth'),
  token: z.string(),
});

const serverTimeSchema = z.object({ serverTime: instantSchema });

const accountResourceSchema = z.enum([
  'profile',
  'preferences',
  'favorites',
  'sessions',
  'announcementReads',
]);
export type AccountResource = z.infer<typeof accountResourceSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), data: serverTimeSchema }),
  z.object({ type: z.literal('heartbeat'), data: serverTimeSchema }),
  z.object({ type: z.literal('resync'), data: z.object({}) }),
  z.object({ type: z.literal('trip.updated'), data: tripSchema }),
  z.object({ type: z.literal('line.updated'), data: lineSchema }),
  z.object({
    type: z.literal('announcement.published'),
    data: announcementSchema,
  }),
  z.object({ type: z.literal('incident.updated'), data: incidentSchema }),
  z.object({ type: z.literal('incident.reply'), data: incidentReplySchema }),
  z.object({ type: z.literal('invoice.updated'), data: invoiceSchema }),
  z.object({
    type: z.literal('account.updated'),
    data: z.object({ resource: accountResourceSchema }),
  }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
