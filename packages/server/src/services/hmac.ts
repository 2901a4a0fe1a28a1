// Keyed hashes, so that the database holds no code, e-mail or IP address that a
// dump could reveal by brute force.

import { createHmac } from 'node:crypto';

export function computeHmac(secret: string, parts: readonly string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
