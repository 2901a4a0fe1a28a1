// What a sign-in leaves in the preview's localStorage, so that tests and
// benchmarks can start signed in.

import { decodeJwt } from 'jose';

export function buildSignedInStorage(
  token: string
): { name: string; value: string }[] {
  const issuedAt = (decodeJwt(token).iat ?? 0) * 1000;
  return [
    { name: 'keychain/token', value: token },
    { name: 'vaivem/hasLaunched', value: 'true' },
    { name: 'vaivem/clockOffsetMs', value: String(issuedAt - Date.now()) },
  ];
}
