// Reads a session token's claims. Only the server can verify its signature.

import { SECOND_MS } from '@vaivem/shared';
import { jwtDecode } from 'jwt-decode';

export interface SessionToken {
  value: string;
  userId: string;
  sessionId: string;
  /** Epoch milliseconds on the server's clock, as is `expiresAt`. */
  issuedAt: number;
  expiresAt: number;
}

/** Throws when `value` is not a JWT. */
export function decodeSessionToken(value: string): SessionToken {
  const { sub, sid, iat, exp } = jwtDecode<{
    sub: string;
    sid: string;
    iat: number;
    exp: number;
  }>(value);
  return {
    value,
    userId: sub,
    sessionId: sid,
    issuedAt: iat * SECOND_MS,
    expiresAt: exp * SECOND_MS,
  };
}
