// One-time codes that prove control of an e-mail address.

import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, MINUTE_MS } from '@vaivem/shared';
import pTimeout from 'p-timeout';
import { getTimestamp, type ServerContext } from '../context';
import { InvalidInputError, UnavailableError } from '../errors';
import { computeHmac } from '../hmac';
import type { RateLimit } from '../rateLimiter';
import {
  CODE_LIFETIME_MINUTES,
  renderCodeMail,
  type CodePurpose,
  type CodeRecipient,
} from './codeMail';

const MAX_ATTEMPTS_PER_CODE = 5;
// Shorter than the app's request timeout, so that the app can show the cause.
const MAIL_TIMEOUT_MS = 7000;

const SENDS_PER_ADDRESS: RateLimit = {
  name: 'code_sends_per_address',
  maxCount: 5,
  windowSeconds: 900,
};
const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'code_failures_per_address',
  maxCount: 10,
  windowSeconds: 3600,
};
// High, because a whole office shares one IP address.
const REQUESTS_PER_IP: RateLimit = {
  name: 'code_requests_per_ip',
  maxCount: 1000,
  windowSeconds: 900,
};

export interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

function hashEmail({ settings }: ServerContext, email: string): string {
  return computeHmac(settings.sessionSecret, ['email', email]);
}

function hashCode(
  { settings }: ServerContext,
  { email, purpose, code }: CodeAttempt
): string {
  return computeHmac(settings.sessionSecret, ['code', email, purpose, code]);
}

/** Replaces the address's earlier code for the same purpose. */
async function storeCode(
  context: ServerContext,
  attempt: CodeAttempt
): Promise<void> {
  const values = {
    codeHash: hashCode(context, attempt),
    attemptCount: 0,
    expiresAt: getTimestamp(context.clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto('emailCodes')
    .values({
      ...values,
      emailHash: hashEmail(context, attempt.email),
      purpose: attempt.purpose,
    })
    .onConflict(conflict =>
      conflict.columns(['emailHash', 'purpose']).doUpdateSet(values)
    )
    .execute();
}

export async function sendEmailCode(
  context: ServerContext,
  recipient: CodeRecipient,
  ipAddress: string
): Promise<void> {
  const { mailer, operator, rateLimiter } = context;
  await rateLimiter.consume(REQUESTS_PER_IP, ipAddress);
  await rateLimiter.consume(SENDS_PER_ADDRESS, recipient.email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0'
  );

  try {
    await pTimeout(
      mailer.send(renderCodeMail(recipient, code, operator.name)),
      { milliseconds: MAIL_TIMEOUT_MS }
    );
  } catch (cause) {
    await rateLimiter.refund(SENDS_PER_ADDRESS, recipient.email);
    throw new UnavailableError(
      'The e-mail could not be sent. Try again in a moment.',
      { code: 'mail_unavailable', cause }
    );
  }

  // Stored last, so that a failed resend leaves the earlier code valid.
  await storeCode(context, { ...recipient, code });
}

// Each statement is atomic, so parallel attempts neither exceed the attempt
// limit nor redeem a code twice.
async function deleteMatchingCode(
  context: ServerContext,
  attempt: CodeAttempt
): Promise<boolean> {
  const key = {
    emailHash: hashEmail(context, attempt.email),
    purpose: attempt.purpose,
  };
  const { numUpdatedRows } = await context.db
    .updateTable('emailCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where(eb => eb.and(key))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', getTimestamp(context.clock))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await context.db
    .deleteFrom('emailCodes')
    .where(eb => eb.and({ ...key, codeHash: hashCode(context, attempt) }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** Consumes the code, or throws `InvalidInputError` with `invalid_code`. */
export async function redeemEmailCode(
  context: ServerContext,
  attempt: CodeAttempt,
  ipAddress: string
): Promise<void> {
  const { rateLimiter } = context;
  await rateLimiter.consume(REQUESTS_PER_IP, ipAddress);
  // Charged first and refunded on success, so parallel guesses all count.
  await rateLimiter.consume(FAILURES_PER_ADDRESS, attempt.email);

  if (!(await deleteMatchingCode(context, attempt))) {
    const message = 'That code is wrong or has expired.';
    throw new InvalidInputError(message, {
      code: 'invalid_code',
      fields: { code: message },
    });
  }
  await rateLimiter.refund(FAILURES_PER_ADDRESS, attempt.email);
}

export async function deleteEmailCodes(
  context: ServerContext,
  email: string
): Promise<void> {
  await context.db
    .deleteFrom('emailCodes')
    .where('emailHash', '=', hashEmail(context, email))
    .execute();
}
