// Links Google accounts to passengers. The link is by Google's `sub`, because
// a Google account's address can change.

import type { Language } from '@vaivem/shared';
import type { GoogleIdentity } from '../../ports';
import { findOrCreateUserId } from '../account/users';
import type { ServerContext, ServiceContext } from '../context';
import { InvalidInputError, UnavailableError } from '../errors';
import type { RateLimit } from '../rateLimiter';

// High, because a whole office shares one IP address.
const TOKENS_PER_IP: RateLimit = {
  name: 'google_tokens_per_ip',
  maxCount: 1000,
  windowSeconds: 900,
};

/** A refused token is a 400, so that it does not trip the app's 401 handler. */
export async function verifyGoogleToken(
  { googleVerifier, rateLimiter }: ServerContext,
  idToken: string,
  ipAddress: string
): Promise<GoogleIdentity> {
  if (!googleVerifier) {
    throw new InvalidInputError(
      'Google sign-in is not enabled on this server.',
      { code: 'google_sign_in_disabled' }
    );
  }
  await rateLimiter.consume(TOKENS_PER_IP, ipAddress);

  const identity = await googleVerifier
    .verifyIdToken(idToken)
    .catch((cause: unknown) => {
      throw new UnavailableError(
        "Google's signing keys could not be loaded. Try again in a moment.",
        { code: 'google_unavailable', cause }
      );
    });
  if (!identity) {
    throw new InvalidInputError('The Google ID token is invalid or expired.', {
      code: 'invalid_google_token',
    });
  }
  return identity;
}

/** Locks the user against deletion until the transaction ends. */
export async function findLinkedUserId(
  { db }: ServiceContext,
  { subject }: GoogleIdentity
): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('googleSubject', '=', subject)
    .forKeyShare()
    .executeTakeFirst();
  return user?.id ?? null;
}

/**
 * Links `identity` to the account of its address, which the caller has
 * confirmed, and resolves to that account's id.
 */
export async function linkGoogleAccount(
  context: ServiceContext,
  { subject, email, name }: GoogleIdentity,
  language: Language
): Promise<string> {
  const userId = await findOrCreateUserId(context, email, language);
  await context.db
    .updateTable('users')
    .set({ googleSubject: null })
    .where('googleSubject', '=', subject)
    .where('id', '!=', userId)
    .execute();
  await context.db
    .updateTable('users')
    .set({ googleSubject: subject })
    .where('id', '=', userId)
    .execute();
  if (name !== null) {
    await context.db
      .updateTable('users')
      .set({ name })
      .where('id', '=', userId)
      .where('name', '=', '')
      .execute();
  }
  return userId;
}
