// Staff requests that edit lines and trips.

import { z } from 'zod';
import {
  createSingleLineSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from './common';
import { announcementContentSchema } from './announcements';
import { directionSchema, lineStatusSchema } from './lines';
import { tripStatusSchema } from './trips';

export const MAX_STOPS_PER_TRIP = 500;
export const MAX_OFFSET_MINUTES = 24 * 60;
export const MAX_DELAY_MINUTES = 24 * 60;

export const lineCodeSchema = createSingleLineSchema({ max: 80 });
export const lineCodeParamsSchema = z.object({ code: lineCodeSchema });

const stopInputSchema = z.object({
  name: createSingleLineSchema({ max: 200 }),
  street: createSingleLineSchema({ min: 0, max: 200 }),
  district: createSingleLineSchema({ min: 0, max: 100 }).nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  offsetMinutes: z.int().min(0).max(MAX_OFFSET_MINUTES),
});

const stopInputListSchema = z.array(stopInputSchema).max(MAX_STOPS_PER_TRIP);

export const saveLineRequestSchema = z.object({
  name: createSingleLineSchema({ max: 200 }),
  destination: createSingleLineSchema({ max: 200 }),
  itinerarySummary: createSingleLineSchema({ min: 0, max: 500 }),
  stops: z.object({
    outbound: stopInputListSchema,
    return: stopInputListSchema,
  }),
});
export type SaveLineRequest = z.infer<typeof saveLineRequestSchema>;

export const updateLineStatusRequestSchema = z.object({
  status: lineStatusSchema,
  statusNote: createSingleLineSchema({ min: 0, max: 300 }).nullish(),
});
export type UpdateLineStatusRequest = z.infer<
  typeof updateLineStatusRequestSchema
>;

export const createTripRequestSchema = z.object({
  lineId: idSchema,
  direction: directionSchema,
  scheduledDeparture: instantSchema,
});
export type CreateTripRequest = z.infer<typeof createTripRequestSchema>;

export const updateTripRequestSchema = z.strictObject({
  delayMinutes: z.int().min(0).max(MAX_DELAY_MINUTES).optional(),
  status: tripStatusSchema.optional(),
  lastStopSequence: z.int().min(1).max(MAX_STOPS_PER_TRIP).nullish(),
  version: versionSchema.optional(),
  /** Published for the trip's line in the same transaction. */
  announcement: announcementContentSchema.optional(),
});
export type UpdateTripRequest = z.infer<typeof updateTripRequestSchema>;
