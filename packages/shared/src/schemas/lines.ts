// Lines, their stops, and the passenger's starred lines.

import { z } from 'zod';
import { idSchema, instantSchema, versionSchema } from './common';

export const directionSchema = z.enum(['outbound', 'return']);
export type Direction = z.infer<typeof directionSchema>;

export const directionQuerySchema = z.object({
  direction: directionSchema.default('outbound'),
});

export const lineStatusSchema = z.enum([
  'normal',
  'delayed',
  'suspended',
  'altered',
]);
export type LineStatus = z.infer<typeof lineStatusSchema>;

export const lineSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  destination: z.string(),
  itinerarySummary: z.string(),
  status: lineStatusSchema,
  statusNote: z.string().nullable(),
  districts: z.array(z.string()),
  /** Output of `buildSearchTerms` for the line and all of its stops. */
  searchTerms: z.string(),
  version: versionSchema,
});
export type Line = z.infer<typeof lineSchema>;

export const lineListSchema = z.object({ items: z.array(lineSchema) });

/** The fields of a stop that are the same on every trip that serves it. */
export const stopLocationSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  name: z.string(),
  street: z.string(),
  district: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export const stopSchema = stopLocationSchema.extend({
  sequence: z.int().positive(),
  offsetMinutes: z.int().nonnegative(),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopListSchema = z.object({ items: z.array(stopSchema) });

export const favoriteLineSchema = z.object({
  userId: idSchema,
  lineId: idSchema,
  createdAt: instantSchema,
});
export type FavoriteLine = z.infer<typeof favoriteLineSchema>;

export const favoriteListSchema = z.object({
  items: z.array(favoriteLineSchema),
});
