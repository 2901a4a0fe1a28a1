// The staff routes' requests and responses for lines, services and trips.

import { z } from 'zod';
import {
  createSingleLineSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  versionSchema,
} from './common';
import { announcementContentSchema } from './announcements';
import {
  directionSchema,
  lineSchema,
  lineStatusSchema,
  stopSchema,
} from './lines';
import { tripSchema, tripStatusSchema } from './trips';

export const MAX_STOPS_PER_TRIP = 500;
export const MAX_OFFSET_MINUTES = 24 * 60;
export const MAX_DELAY_MINUTES = 24 * 60;
export const MAX_CODE_LENGTH = 80;
/** For a line's name and destination, and a stop's name and street. */
export const MAX_NAME_LENGTH = 200;
export const MAX_DISTRICT_LENGTH = 100;
const MAX_DEPARTURES_PER_LINE = 5000;

export const lineCodeSchema = createSingleLineSchema({ max: MAX_CODE_LENGTH });
export const lineCodeParamsSchema = z.object({ code: lineCodeSchema });

const stopInputSchema = z.object({
  /** Keeps a stop's identity when both its name and its position change. */
  id: idSchema.optional(),
  name: createSingleLineSchema({ max: MAX_NAME_LENGTH }),
  street: createSingleLineSchema({ min: 0, max: MAX_NAME_LENGTH }),
  district: createSingleLineSchema({
    min: 0,
    max: MAX_DISTRICT_LENGTH,
  }).nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  offsetMinutes: z.int().min(0).max(MAX_OFFSET_MINUTES),
});

const stopInputListSchema = z
  .array(stopInputSchema)
  .max(MAX_STOPS_PER_TRIP)
  .superRefine((stops, context) => {
    stops.forEach((stop, index) => {
      const previousOffset = stops[index - 1]?.offsetMinutes ?? 0;
      if (stop.offsetMinutes >= previousOffset) return;
      context.addIssue({
        code: 'custom',
        path: [index, 'offsetMinutes'],
        message: `Must be at least the previous stop's ${previousOffset}.`,
      });
    });
  });

export const saveLineRequestSchema = z.object({
  name: createSingleLineSchema({ max: MAX_NAME_LENGTH }),
  destination: createSingleLineSchema({ max: MAX_NAME_LENGTH }),
  itinerarySummary: createSingleLineSchema({ min: 0, max: 500 }),
  stops: z.object({
    outbound: stopInputListSchema,
    return: stopInputListSchema,
  }),
});
export type SaveLineRequest = z.infer<typeof saveLineRequestSchema>;

export const lineDetailSchema = lineSchema.extend({
  stops: z.record(directionSchema, z.array(stopSchema)),
});
export type LineDetail = z.infer<typeof lineDetailSchema>;

export const updateLineStatusRequestSchema = z.object({
  status: lineStatusSchema,
  statusNote: createSingleLineSchema({ min: 0, max: 300 }).nullish(),
  /**
   * Cancels the trips that have not started, up to and including this service
   * date. Returning the line to `normal` restores them.
   */
  cancelTripsThrough: dateSchema.optional(),
});
export type UpdateLineStatusRequest = z.infer<
  typeof updateLineStatusRequestSchema
>;

const departureTimeSchema = z
  .string()
  .regex(
    /^([0-3]\d|4[0-7]):[0-5]\d(:[0-5]\d)?$/,
    'Must be HH:MM or HH:MM:SS before 48:00; 24:20 is 00:20 on the next day.'
  );

const dateListSchema = z.array(dateSchema).max(1000).default([]);

const weeklyServiceSchema = z
  .object({
    direction: directionSchema,
    /** ISO weekdays: 1 is Monday, 7 is Sunday. */
    weekdays: z.array(z.int().min(1).max(7)).max(7),
    startDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
    addedDates: dateListSchema,
    removedDates: dateListSchema,
    departures: z.array(departureTimeSchema).min(1).max(1000),
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    { path: ['endDate'], message: 'Must not be before startDate.' }
  );
export type WeeklyService = z.infer<typeof weeklyServiceSchema>;

export const saveServicesRequestSchema = z.object({
  items: z
    .array(weeklyServiceSchema)
    .max(100)
    .refine(
      services =>
        services.flatMap(service => service.departures).length <=
        MAX_DEPARTURES_PER_LINE,
      `Must have at most ${MAX_DEPARTURES_PER_LINE} departures in total.`
    ),
});

// An imported feed can exceed the request's limits on dates and times.
export const serviceListSchema = z.object({
  items: z.array(
    z.object({
      direction: directionSchema,
      weekdays: z.array(z.int()),
      startDate: z.iso.date().nullable(),
      endDate: z.iso.date().nullable(),
      addedDates: z.array(z.iso.date()),
      removedDates: z.array(z.iso.date()),
      departures: z.array(z.string()),
    })
  ),
});

export const dayWithoutServiceSchema = z.object({
  date: dateSchema,
  /** Null when the day applies to every line. */
  lineCode: lineCodeSchema.nullable(),
});
export type DayWithoutService = z.infer<typeof dayWithoutServiceSchema>;

export const tripSearchQuerySchema = z.object({
  lineCode: lineCodeSchema,
  /** The day of the scheduled departure in the operator's zone; today if absent. */
  date: dateSchema.optional(),
  direction: directionSchema.optional(),
});
export type TripSearchQuery = z.infer<typeof tripSearchQuerySchema>;

export const tripListSchema = z.object({ items: z.array(tripSchema) });

export const createTripRequestSchema = z.object({
  lineId: idSchema,
  direction: directionSchema,
  scheduledDeparture: instantInputSchema,
  /** Published for the line in the same transaction. */
  announcement: announcementContentSchema.optional(),
});
export type CreateTripRequest = z.infer<typeof createTripRequestSchema>;

export const updateTripRequestSchema = z.strictObject({
  delayMinutes: z
    .int()
    .min(0)
    .max(MAX_DELAY_MINUTES, `Must be at most ${MAX_DELAY_MINUTES} (24 hours).`)
    .optional(),
  /** Any status other than `cancelled` also restores a cancelled trip. */
  status: tripStatusSchema.optional(),
  lastStopSequence: z.int().min(1).max(MAX_STOPS_PER_TRIP).nullish(),
  version: versionSchema.optional(),
  /** Published for the trip's line in the same transaction. */
  announcement: announcementContentSchema.optional(),
});
export type UpdateTripRequest = z.infer<typeof updateTripRequestSchema>;
