// Reads and validates the settings. No other module reads the environment.

import { IANAZone } from 'luxon';
import { z } from 'zod';
import { isLoopbackUrl } from './loopback';

export class SettingsError extends Error {}

const MIN_SECRET_LENGTH = 32;

function createUrlSchema(protocol: RegExp, example: string): z.ZodString {
  return z
    .string('is required')
    .refine(text => URL.canParse(text) && protocol.test(text), {
      message: `must be a URL such as ${example}`,
      abort: true,
    });
}

function createIntegerSchema(max: number): z.ZodType<number> {
  const message = `must be an integer from 0 to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(0, message)
    .max(max, message);
}

const baseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://host/database'
    ),
  OPERATOR_NAME: z.string().default('Vaivém'),
  OPERATOR_TIME_ZONE: z
    .string()
    .refine(
      zone => IANAZone.isValidZone(zone),
      'must be an IANA time zone such as America/Sao_Paulo'
    )
    .default('America/Sao_Paulo'),
});

const serverEnvironmentSchema = baseEnvironmentSchema.extend({
  SESSION_SECRET: z
    .string('is required')
    .min(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters`
    ),
  SMTP_URL: createUrlSchema(/^smtps?:/, 'smtps://user:password@host'),
  MAIL_FROM: z
    .string('is required')
    .includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: createUrlSchema(/^https?:/, 'https://api.example.com').refine(
    url => url.startsWith('https:') || isLoopbackUrl(url),
    'must use HTTPS unless its host is loopback'
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(65535).default(3000),
  GOOGLE_CLIENT_IDS: z.string().default(''),
  TRUST_PROXY: createIntegerSchema(10).default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'fatal', 'silent'],
      'must be debug, info, warn, error, fatal or silent'
    )
    .default('info'),
});

export interface OperatorSettings {
  name: string;
  timeZone: string;
}

/** What the command line needs. */
export interface BaseSettings {
  databaseUrl: string;
  operator: OperatorSettings;
}

export interface ServerSettings extends BaseSettings {
  sessionSecret: string;
  smtpUrl: string;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  googleClientIds: string[];
  trustedProxyCount: number;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')} ${issue.message}`
  );
  throw new SettingsError(`Invalid settings: ${problems.join('; ')}.`);
}

export function readBaseSettings(
  environment: Environment = process.env
): BaseSettings {
  const values = parseEnvironment(baseEnvironmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    operator: {
      name: values.OPERATOR_NAME,
      timeZone: values.OPERATOR_TIME_ZONE,
    },
  };
}

export function readServerSettings(
  environment: Environment = process.env
): ServerSettings {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    ...readBaseSettings(environment),
    sessionSecret: values.SESSION_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    host: values.HOST,
    port: values.PORT,
    googleClientIds: values.GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean),
    trustedProxyCount: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
}
