// The passenger's profile, preferences and push token.

import { z } from 'zod';
import { normalizePhone } from '../rules/phone';
import {
  createSingleLineSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from './common';
import { stopLocationSchema } from './lines';

const chosenStopSchema = stopLocationSchema.extend({
  /** True once the timetable no longer has the stop. */
  isArchived: z.boolean(),
});
export type ChosenStop = z.infer<typeof chosenStopSchema>;

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  /** Empty until profile setup. */
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language: languageSchema,
  boardingStopId: idSchema.nullable(),
  boardingStop: chosenStopSchema.nullable(),
  returnBoardingStopId: idSchema.nullable(),
  returnBoardingStop: chosenStopSchema.nullable(),
  addressStreet: z.string(),
  addressNumber: z.string(),
  addressDistrict: z.string(),
  addressCity: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = normalizePhone(text);
    if (phone !== null) return phone;
    context.addIssue('Must be a phone number with its area code.');
    return z.NEVER;
  });

export const MAX_USER_NAME_LENGTH = 120;

export const personalDataSchema = z.object({
  name: createSingleLineSchema({ max: MAX_USER_NAME_LENGTH }),
  phone: phoneSchema,
});

export const boardingAddressSchema = z.object({
  addressStreet: createSingleLineSchema({ min: 0, max: 200 }),
  addressNumber: createSingleLineSchema({ min: 0, max: 20 }),
  addressDistrict: createSingleLineSchema({ min: 0, max: 100 }),
  addressCity: createSingleLineSchema({ min: 0, max: 100 }),
  boardingStopId: idSchema.nullable(),
  returnBoardingStopId: idSchema.nullable(),
});

export const updateUserRequestSchema = z
  .object({
    ...personalDataSchema.shape,
    ...boardingAddressSchema.shape,
    language: languageSchema,
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const preferencesSchema = z.object({
  userId: idSchema,
  pushDelay: z.boolean(),
  pushRouteChange: z.boolean(),
  pushHoliday: z.boolean(),
  pushGeneral: z.boolean(),
  emailDigest: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const updatePreferencesRequestSchema = preferencesSchema
  .omit({ userId: true })
  .partial();
export type UpdatePreferencesRequest = z.infer<
  typeof updatePreferencesRequestSchema
>;

export const pushTokenRequestSchema = z.object({
  token: createSingleLineSchema({ max: 2000 }),
  platform: createSingleLineSchema({ max: 20 }),
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
