// Incident reports, their replies and their state history.

import { z } from 'zod';
import {
  createTextSchema,
  cursorSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from './common';

export const INCIDENT_DESCRIPTION_LENGTH = { min: 10, max: 1000 } as const;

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
export const incidentStateSchema = z.enum([
  'open',
  'in_review',
  'answered',
  'closed',
]);
export type IncidentState = z.infer<typeof incidentStateSchema>;

export const incidentSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  type: incidentTypeSchema,
  severity: incidentSeveritySchema,
  description: z.string(),
  lineIds: z.array(idSchema),
  tripId: idSchema.nullable(),
  occurredAt: instantSchema,
  state: incidentStateSchema,
  createdAt: instantSchema,
  version: versionSchema,
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentPageSchema = z.object({
  items: z.array(incidentSchema),
  nextCursor: cursorSchema,
});

export const incidentReplySchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  authorRole: z.enum(['operator', 'passenger']),
  body: z.string(),
  createdAt: instantSchema,
});
export type IncidentReply = z.infer<typeof incidentReplySchema>;

export const createIncidentRequestSchema = z.object({
  id: idSchema.optional(),
  type: incidentTypeSchema,
  severity: incidentSeveritySchema,
  description: createTextSchema(INCIDENT_DESCRIPTION_LENGTH),
  lineIds: z.array(idSchema).min(1).max(50),
  occurredAt: instantSchema.optional(),
  tripId: idSchema.optional(),
});
export type CreateIncidentRequest = z.infer<typeof createIncidentRequestSchema>;
