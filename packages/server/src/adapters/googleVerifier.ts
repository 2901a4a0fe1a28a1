// Verifies Google ID tokens: signature, algorithm, issuer, audience and expiry.

import { emailSchema, personalDataSchema } from '@vaivem/shared';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import type { Clock, GoogleIdentity, GoogleVerifier } from '../ports';

// A constant, so that no setting can make a release trust other keys.
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

// Any other error means that the key set could not be loaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.boolean().catch(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
  name: personalDataSchema.shape.name.nullable().catch(null),
});

interface GoogleVerifierOptions {
  keySet: JWTVerifyGetKey;
  clientIds: string[];
  clock: Clock;
}

function readIdentity(payload: JWTPayload): GoogleIdentity | null {
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) return null;
  // Another provider's address may have changed owner since Google verified it.
  const isHostedByGoogle =
    claims.email.endsWith('@gmail.com') || Boolean(claims.hd);
  return {
    subject: claims.sub,
    email: claims.email,
    isEmailTrusted: claims.email_verified && isHostedByGoogle,
    name: claims.name,
  };
}

/** Google's signing keys, fetched on first use and cached. */
export function createGoogleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL(GOOGLE_KEYS_URL));
}

export function createGoogleVerifier({
  keySet,
  clientIds,
  clock,
}: GoogleVerifierOptions): GoogleVerifier {
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: GOOGLE_ISSUERS,
          audience: clientIds,
          requiredClaims: ['exp'],
          currentDate: clock.now(),
        });
        return readIdentity(payload);
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some(type => error instanceof type)) {
          return null;
        }
        throw error;
      }
    },
  };
}
