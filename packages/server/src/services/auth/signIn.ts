// Exchanges proof of identity for a session.

import type {
  AuthResponse,
  Language,
  SendCodeRequest,
  VerifyCodeRequest,
} from '@vaivem/shared';
import { findOrCreateUserId, getUser } from '../account/users';
import { runInTransaction, type ServerContext } from '../context';
import { redeemEmailCode, sendEmailCode } from './emailCodes';
import { createSession, renewSession } from './sessions';
import type { SessionClaims } from './sessionTokens';

const DEFAULT_LANGUAGE: Language = 'en';

export async function sendSignInCode(
  context: ServerContext,
  request: SendCodeRequest,
  ipAddress: string
): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('language')
    .where('email', '=', request.email)
    .executeTakeFirst();
  const language = request.language ?? user?.language ?? DEFAULT_LANGUAGE;
  await sendEmailCode(
    context,
    { email: request.email, purpose: 'sign_in', language },
    ipAddress
  );
}

export async function signInWithCode(
  context: ServerContext,
  request: VerifyCodeRequest,
  ipAddress: string
): Promise<AuthResponse> {
  const { email, code, deviceName, language = DEFAULT_LANGUAGE } = request;
  await redeemEmailCode(
    context,
    { email, code, purpose: 'sign_in' },
    ipAddress
  );

  return runInTransaction(context, async transaction => {
    const userId = await findOrCreateUserId(transaction, email, language);
    const token = await createSession(transaction, {
      userId,
      method: 'email',
      deviceName,
    });
    return { token, user: await getUser(transaction, userId) };
  });
}

export async function refreshSignIn(
  context: ServerContext,
  session: SessionClaims
): Promise<AuthResponse> {
  const token = await renewSession(context, session);
  return { token, user: await getUser(context, session.userId) };
}
