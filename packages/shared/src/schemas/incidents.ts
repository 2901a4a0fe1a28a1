// Incident reports, their replies and their state history.

import { z } from 'zod';
import {
  createTextSchema,
  cursorSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  versionSchema,
} from './common';
import { directionSchema } from './lines';

export const INCIDENT_DESCRIPTION_LENGTH = { min: 10, max: 1000 } as const;
export const INCIDENT_REPLY_LENGTH = { min: 1, max: 1000 } as const;
export const MAX_INCIDENT_LINE_COUNT = 50;

export const incidentTypeSchema = z.enum([
  'delay',
  'missed_bus',
  'overcrowding',
  'air_conditioning',
  'driver',
  'cleanliness',
  'security',
  'accessibility',
]);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

export const incidentSeveritySchema = z.enum(['low', 'medium', 'high']);
export type IncidentSeverity = z.infer<typeof incidentSeveritySchema>;

/** The server's states. `pending_send` exists only in the app's outbox. */
const incidentStateSchema = z.enum(['open', 'in_review', 'answered', 'closed']);
export type IncidentState = z.infer<typeof incidentStateSchema>;

const authorRoleSchema = z.enum(['operator', 'passenger']);
export type AuthorRole = z.infer<typeof authorRoleSchema>;

export const incidentReplySchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  authorRole: authorRoleSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type IncidentReply = z.infer<typeof incidentReplySchema>;

export const incidentReplyListSchema = z.object({
  items: z.array(incidentReplySchema),
});

const incidentTimelineEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('state_change'),
    state: incidentStateSchema,
    authorRole: authorRoleSchema,
    createdAt: instantSchema,
  }),
  incidentReplySchema.extend({ kind: z.literal('reply') }),
]);
export type IncidentTimelineEntry = z.infer<typeof incidentTimelineEntrySchema>;

export const incidentTripSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  scheduledDeparture: instantSchema,
});
export type IncidentTrip = z.infer<typeof incidentTripSchema>;

/** Complete in lists and events too, so the app can open any of them offline. */
export const incidentSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  type: incidentTypeSchema,
  severity: incidentSeveritySchema,
  description: z.string(),
  lineIds: z.array(idSchema),
  /** In the order of `lineIds`, archived lines included. */
  lineCodes: z.array(z.string()),
  tripId: idSchema.nullable(),
  trip: incidentTripSchema.nullable(),
  occurredAt: instantSchema,
  state: incidentStateSchema,
  /** The passenger has not opened the operator's latest reply. */
  hasUnseenReply: z.boolean(),
  /** Oldest first. */
  timeline: z.array(incidentTimelineEntrySchema),
  createdAt: instantSchema,
  version: versionSchema,
});
export type Incident = z.infer<typeof incidentSchema>;

/** The counts cover all of the passenger's incidents, not only this page. */
export const incidentPageSchema = z.object({
  items: z.array(incidentSchema),
  nextCursor: cursorSchema,
  openCount: z.int().nonnegative(),
  unseenCount: z.int().nonnegative(),
});
export type IncidentPage = z.infer<typeof incidentPageSchema>;

export const createIncidentRequestSchema = z.object({
  /** An idempotency key: a replay returns the stored incident. */
  id: idSchema.optional(),
  type: incidentTypeSchema,
  severity: incidentSeveritySchema,
  description: createTextSchema(INCIDENT_DESCRIPTION_LENGTH),
  lineIds: z.array(idSchema).min(1).max(MAX_INCIDENT_LINE_COUNT),
  occurredAt: instantInputSchema.optional(),
  tripId: idSchema.optional(),
});
export type CreateIncidentRequest = z.infer<typeof createIncidentRequestSchema>;

export const createIncidentReplyRequestSchema = z.object({
  /** An idempotency key: a replay returns the stored reply. */
  id: idSchema.optional(),
  body: createTextSchema(INCIDENT_REPLY_LENGTH),
});
export type CreateIncidentReplyRequest = z.infer<
  typeof createIncidentReplyRequestSchema
>;

export const markIncidentSeenRequestSchema = z.object({
  /** The version on screen. A reply added after it stays unseen. */
  version: versionSchema,
});

export const staffIncidentSchema = incidentSchema.extend({
  passenger: z
    .object({
      name: z.string(),
      email: z.string(),
      phone: z.string().nullable(),
    })
    .nullable(),
  /** The incident is not closed, and the passenger wrote last. */
  isAwaitingReply: z.boolean(),
});
export type StaffIncident = z.infer<typeof staffIncidentSchema>;

export const staffIncidentPageSchema = z.object({
  items: z.array(staffIncidentSchema),
  nextCursor: cursorSchema,
});

export const staffIncidentQuerySchema = z.object({
  /** `open` selects the states open, in_review and answered. */
  filter: z.enum(['all', 'open', 'awaiting_reply']).default('all'),
  state: incidentStateSchema.optional(),
  severity: incidentSeveritySchema.optional(),
  lineId: idSchema.optional(),
  cursor: cursorSchema,
});
export type StaffIncidentQuery = z.infer<typeof staffIncidentQuerySchema>;

export const updateIncidentRequestSchema = z.object({
  /** Only creation sets `open`, and only an operator's reply `answered`. */
  state: incidentStateSchema.extract(['in_review', 'closed']),
});
export type UpdateIncidentRequest = z.infer<typeof updateIncidentRequestSchema>;
