// A stand-in for Google's token issuer. Its key pair exists only in this
// process's memory, so only the verifier returned with it accepts its tokens.

import { randomUUID } from 'node:crypto';
import { emailSchema, HOUR_MS, SECOND_MS } from '@vaivem/shared';
import express, { Router } from 'express';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
} from 'jose';
import { z } from 'zod';
import { createGoogleVerifier } from '../../packages/server/src/adapters/googleVerifier';
import { systemClock } from '../../packages/server/src/adapters/systemClock';
import type { Clock, GoogleVerifier } from '../../packages/server/src/ports';

const ALGORITHM = 'RS256';
const CLIENT_ID = 'vaivem-dev-client';

const accountSchema = z.object({
  email: emailSchema,
  name: z.string().optional(),
  hd: z.string().optional(),
});

type IdTokenClaims = z.infer<typeof accountSchema> & JWTPayload;

export interface GoogleIssuer {
  /** The release's verification code, with this issuer's public key. */
  verifier: GoogleVerifier;
  /** Serves `POST /google/id-token`, from `{email, name?, hd?}` to `{idToken}`. */
  router: Router;
  /** `claims` override the defaults of a valid token. */
  issueIdToken(claims: IdTokenClaims): Promise<string>;
}

export async function startGoogleIssuer(
  clock: Clock = systemClock
): Promise<GoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const header = { alg: ALGORITHM, kid: randomUUID() };
  const keySet = createLocalJWKSet({
    keys: [{ ...(await exportJWK(publicKey)), ...header }],
  });

  function issueIdToken(claims: IdTokenClaims): Promise<string> {
    const now = clock.now().getTime();
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      sub: Buffer.from(claims.email).toString('hex'),
      iat: Math.floor(now / SECOND_MS),
      exp: Math.floor((now + HOUR_MS) / SECOND_MS),
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  const router = Router().post(
    '/google/id-token',
    express.json(),
    async (request, response) => {
      const account = accountSchema.safeParse(request.body);
      if (account.success) {
        response.json({ idToken: await issueIdToken(account.data) });
      } else {
        response.status(400).json({ error: z.prettifyError(account.error) });
      }
    }
  );

  return {
    verifier: createGoogleVerifier({ keySet, clientIds: [CLIENT_ID], clock }),
    router,
    issueIdToken,
  };
}
