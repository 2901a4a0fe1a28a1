// The settings that a native build compiles into the app from .env. The app
// and the release check of both native builds validate them with this schema.

import { z } from 'zod';

// Patterns instead of z.url(), because React Native's URL class is partial.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;
const HTTP_OR_HTTPS_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;
const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

const httpsUrlSchema = z
  .string('is required')
  .regex(HTTPS_URL_PATTERN, 'must be an https:// URL');

const googleClientIdSchema = z
  .string()
  .regex(GOOGLE_CLIENT_ID_PATTERN, 'must be <id>.apps.googleusercontent.com');

const releaseSchema = z.object({
  API_URL: httpsUrlSchema,
  GOOGLE_WEB_CLIENT_ID: googleClientIdSchema.optional(),
  GOOGLE_IOS_CLIENT_ID: googleClientIdSchema.optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  SENTRY_DSN: httpsUrlSchema.optional(),
});

const debugSchema = releaseSchema.extend({
  API_URL: z
    .string()
    .regex(HTTP_OR_HTTPS_URL_PATTERN, 'must be an http:// or https:// URL'),
});

type Variables = Record<string, string | undefined>;

export interface BuildSettings {
  apiUrl: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  googleMapsApiKey?: string;
  sentryDsn?: string;
}

export function parseReleaseSettings(variables: Variables): BuildSettings {
  return parseSettings(releaseSchema, variables);
}

export function parseDebugSettings(
  variables: Variables,
  defaultApiUrl: string
): BuildSettings {
  return parseSettings(debugSchema, {
    ...variables,
    API_URL: variables.API_URL || defaultApiUrl,
  });
}

/** Treats an empty variable as unset. Throws an error naming each bad one. */
function parseSettings(
  schema: typeof releaseSchema,
  variables: Variables
): BuildSettings {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value))
  );
  if (error) {
    const problems = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`
    );
    throw new Error(`Invalid app settings: ${problems.join('; ')}.`);
  }
  return {
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    googleWebClientId: data.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: data.GOOGLE_IOS_CLIENT_ID,
    googleMapsApiKey: data.GOOGLE_MAPS_API_KEY,
    sentryDsn: data.SENTRY_DSN,
  };
}
