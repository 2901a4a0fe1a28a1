// Identifies the caller from the bearer token.

import type { IncomingMessage } from 'node:http';
import type { Instance } from '../realtime/instance';
import type { SessionClaims } from '../services/auth/sessionTokens';
import { UnauthorizedError } from '../services/errors';
import { findStaffKeyName } from '../services/staff/staffKeys';

const BEARER_PREFIX = /^Bearer /i;

function getBearerToken({
  headers: { authorization = '' },
}: IncomingMessage): string {
  if (!BEARER_PREFIX.test(authorization)) {
    throw new UnauthorizedError(
      'The Authorization header must hold a bearer token.'
    );
  }
  return authorization.replace(BEARER_PREFIX, '');
}

export async function authenticatePassenger(
  instance: Instance,
  request: IncomingMessage
): Promise<SessionClaims> {
  const session = await instance.sessionVerifier.verifyToken(
    getBearerToken(request)
  );
  if (!session) {
    throw new UnauthorizedError('The session is invalid or has ended.');
  }
  return session;
}

/** Resolves to the staff key's name. */
export async function authenticateStaff(
  instance: Instance,
  request: IncomingMessage
): Promise<string> {
  const keyName = await findStaffKeyName(
    instance.context,
    getBearerToken(request)
  );
  if (keyName === null) {
    throw new UnauthorizedError('The staff key is invalid or revoked.');
  }
  return keyName;
}
