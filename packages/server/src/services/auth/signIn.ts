// Exchanges proof of identity for a session.

import type {
  AuthResponse,
  GoogleSignInRequest,
  Language,
  SendCodeRequest,
  VerifyCodeRequest,
} from '@vaivem/shared';
import { findOrCreateUserId, findUserByEmail, getUser } from '../account/users';
import { runInTransaction, type ServerContext } from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { redeemEmailCode, sendEmailCode } from './emailCodes';
import {
  findLinkedUserId,
  linkGoogleAccount,
  verifyGoogleToken,
} from './googleAccounts';
import { createSession, renewSession, type NewSession } from './sessions';
import type { SessionClaims } from './sessionTokens';

const DEFAULT_LANGUAGE: Language = 'en';

export async function sendSignInCode(
  context: ServerContext,
  request: SendCodeRequest,
  ipAddress: string
): Promise<void> {
  const user = await findUserByEmail(context, request.email);
  const language = request.language ?? user?.language ?? DEFAULT_LANGUAGE;
  await sendEmailCode(
    context,
    { email: request.email, purpose: 'sign_in', language },
    ipAddress
  );
}

async function startSession(
  context: ServerContext,
  session: NewSession
): Promise<AuthResponse> {
  const token = await createSession(context, session);
  return { token, user: await getUser(context, session.userId) };
}

export async function signInWithCode(
  context: ServerContext,
  request: VerifyCodeRequest,
  ipAddress: string
): Promise<AuthResponse> {
  const { email, code, deviceName, language = DEFAULT_LANGUAGE } = request;
  // Checked first, so that a refused token does not consume the code.
  const identity = request.googleIdToken
    ? await verifyGoogleToken(context, request.googleIdToken, ipAddress)
    : null;
  if (identity && identity.email !== email) {
    throw InvalidInputError.fromFields({
      googleIdToken: 'Must be issued for the same e-mail address.',
    });
  }
  await redeemEmailCode(
    context,
    { email, code, purpose: 'sign_in' },
    ipAddress
  );

  return runInTransaction(context, async transaction => {
    const userId = identity
      ? await linkGoogleAccount(transaction, identity, language)
      : await findOrCreateUserId(transaction, email, language);
    const method = identity ? 'google' : 'email';
    return startSession(transaction, { userId, method, deviceName });
  });
}

export async function signInWithGoogle(
  context: ServerContext,
  request: GoogleSignInRequest,
  ipAddress: string
): Promise<AuthResponse> {
  const { idToken, deviceName, language = DEFAULT_LANGUAGE } = request;
  const identity = await verifyGoogleToken(context, idToken, ipAddress);

  return runInTransaction(context, async transaction => {
    const linkedUserId = await findLinkedUserId(transaction, identity);
    if (linkedUserId === null && !identity.isEmailTrusted) {
      throw new ConflictError(
        'Confirm this address with an e-mailed code: pass the token to /auth/email/verify as googleIdToken.',
        { code: 'email_confirmation_required' }
      );
    }
    const userId =
      linkedUserId ??
      (await linkGoogleAccount(transaction, identity, language));
    return startSession(transaction, { userId, method: 'google', deviceName });
  });
}

export async function refreshSignIn(
  context: ServerContext,
  session: SessionClaims
): Promise<AuthResponse> {
  const token = await renewSession(context, session);
  return { token, user: await getUser(context, session.userId) };
}
