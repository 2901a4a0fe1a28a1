// Trips as the board, a line's schedule and the trip detail return them.

import { z } from 'zod';
import { cursorSchema, idSchema, instantSchema, versionSchema } from './common';
import { directionSchema, stopLocationSchema, stopSchema } from './lines';

export const tripProgressSchema = z.enum([
  'scheduled',
  'boarding',
  'departed',
  'in_transit',
  'completed',
]);
export type TripProgress = z.infer<typeof tripProgressSchema>;

export const tripStatusSchema = z.enum([
  ...tripProgressSchema.options,
  'delayed',
  'cancelled',
]);
export type TripStatus = z.infer<typeof tripStatusSchema>;

export const tripSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  lineCode: z.string(),
  direction: directionSchema,
  destination: z.string(),
  scheduledDeparture: instantSchema,
  estimatedDeparture: instantSchema,
  delayMinutes: z.int().nonnegative(),
  status: tripStatusSchema,
  progress: tripProgressSchema,
  lastStopSequence: z.int().positive().nullable(),
  stopPatternId: idSchema,
  version: versionSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const tripDetailSchema = tripSchema.extend({
  stops: z.array(stopSchema),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

export const boardSchema = z.object({
  items: z.array(tripSchema),
  /** The first trip after the window that is not cancelled or suspended. */
  nextDeparture: tripSchema.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

/** An immutable stop order with offsets, shared by the trips that run it. */
const stopPatternSchema = z.object({
  id: idSchema,
  /** Indexes into the `stops` of the same response, in route order. */
  stopIndexes: z.array(z.int()),
  offsetMinutes: z.array(z.int()),
});

/**
 * One page of a line's trips in one direction, by scheduled departure. It
 * starts with the trips whose last stop was due at most 30 minutes ago.
 */
export const lineTripPageSchema = z.object({
  items: z.array(tripSchema),
  nextCursor: cursorSchema,
  stopPatterns: z.array(stopPatternSchema),
  stops: z.array(stopLocationSchema),
});
export type LineTripPage = z.infer<typeof lineTripPageSchema>;
