// The requests that exchange proof of identity for a session.

import {
  authResponseSchema,
  emailSchema,
  type AuthResponse,
  type GoogleSignInRequest,
  type SendCodeRequest,
  type VerifyCodeRequest,
} from '@vaivem/shared';
import { jwtDecode } from 'jwt-decode';
import type { ApiClient } from './apiClient';

export function postCodeRequest(
  api: ApiClient,
  body: SendCodeRequest
): Promise<void> {
  return api.send({ method: 'POST', path: '/auth/email', body });
}

export function postCode(
  api: ApiClient,
  body: VerifyCodeRequest
): Promise<AuthResponse> {
  return api.request(
    { method: 'POST', path: '/auth/email/verify', body },
    authResponseSchema
  );
}

export function postGoogleIdToken(
  api: ApiClient,
  body: GoogleSignInRequest
): Promise<AuthResponse> {
  return api.request(
    { method: 'POST', path: '/auth/google', body },
    authResponseSchema
  );
}

export function readIdTokenEmail(idToken: string): string {
  return emailSchema.parse(jwtDecode<{ email?: string }>(idToken).email);
}
