// Signs and verifies the JWTs that name a session.

import { SECOND_MS } from '@vaivem/shared';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../context';

const ALGORITHM = 'HS256';

export interface SessionClaims {
  userId: string;
  sessionId: string;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export function signSessionToken(
  { clock, settings }: ServerContext,
  claims: SessionClaims
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(claims.userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(new Date(claims.expiresAt))
    .sign(Buffer.from(settings.sessionSecret));
}

/** Resolves to null for a malformed, forged or expired token. */
export async function verifySessionToken(
  { clock, settings }: ServerContext,
  token: string
): Promise<SessionClaims | null> {
  try {
    const { payload } = await jwtVerify<{
      sub: string;
      sid: string;
      exp: number;
    }>(token, Buffer.from(settings.sessionSecret), {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: clock.now(),
    });
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      expiresAt: payload.exp * SECOND_MS,
    };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
