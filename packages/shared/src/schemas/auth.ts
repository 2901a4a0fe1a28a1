// Sign-in requests and the sessions that they create.

import { z } from 'zod';
import { userSchema } from './account';
import {
  createSingleLineSchema,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from './common';

export const EMAIL_CODE_LENGTH = 6;

const emailCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Must be ${EMAIL_CODE_LENGTH} digits.`
  );

const idTokenSchema = z.string().min(1).max(4096);

const deviceSchema = z.object({
  deviceName: createSingleLineSchema({ min: 0, max: 100 }).optional(),
  /** Stored as the mail language when the sign-in creates the account. */
  language: languageSchema.optional(),
});

export const sendCodeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});
export type SendCodeRequest = z.infer<typeof sendCodeRequestSchema>;

export const verifyCodeRequestSchema = deviceSchema.extend({
  email: emailSchema,
  code: emailCodeSchema,
  /** Links the Google account that got `email_confirmation_required`. */
  googleIdToken: idTokenSchema.optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const googleSignInRequestSchema = deviceSchema.extend({
  idToken: idTokenSchema,
});
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

/** `token` is a JWT with `sub` (user id), `sid` (session id), `iat` and `exp`. */
export const authResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type AuthResponse = z.infer<typeof authResponseSchema>;

const signInMethodSchema = z.enum(['email', 'google']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  method: signInMethodSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionListSchema = z.object({ items: z.array(sessionSchema) });
export type SessionList = z.infer<typeof sessionListSchema>;
