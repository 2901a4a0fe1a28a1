// Ends the e-mail summary from a link, without signing in. The link's token is
// the user id with its signature, and it permits nothing else.

import { timingSafeEqual } from 'node:crypto';
import type { Language } from '@vaivem/shared';
import type { ServerSettings } from '../../config/settings';
import { updatePreferences } from '../account/preferences';
import type { ServerContext } from '../context';
import { computeHmac } from '../hmac';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

export interface Subscriber {
  userId: string;
  language: Language;
  emailDigest: boolean;
}

function buildToken({ sessionSecret }: ServerSettings, userId: string): string {
  return `${userId}.${computeHmac(sessionSecret, ['unsubscribe', userId])}`;
}

export function buildUnsubscribeUrl(
  settings: ServerSettings,
  userId: string
): string {
  return `${settings.publicUrl}${UNSUBSCRIBE_PATH}/${buildToken(settings, userId)}`;
}

/** Resolves to undefined for an invalid token or a deleted account. */
export async function findSubscriber(
  { db, settings }: ServerContext,
  token: string
): Promise<Subscriber | undefined> {
  const [userId = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(buildToken(settings, userId));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    return undefined;
  }
  return db
    .selectFrom('users')
    .innerJoin('preferences', 'preferences.userId', 'users.id')
    .select(['userId', 'language', 'emailDigest'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

export async function unsubscribeFromDigest(
  context: ServerContext,
  token: string
): Promise<Subscriber | undefined> {
  const subscriber = await findSubscriber(context, token);
  if (!subscriber?.emailDigest) return subscriber;
  await updatePreferences(context, subscriber.userId, { emailDigest: false });
  return { ...subscriber, emailDigest: false };
}
