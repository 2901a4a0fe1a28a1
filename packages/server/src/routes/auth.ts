// Sign-in and session renewal.

import {
  authResponseSchema,
  googleSignInRequestSchema,
  sendCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@vaivem/shared';
import {
  refreshSignIn,
  sendSignInCode,
  signInWithCode,
  signInWithGoogle,
} from '../services/auth/signIn';
import {
  definePassengerRoute,
  definePublicRoute,
  type Route,
} from './defineRoute';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/email',
    summary: 'E-mail a one-time sign-in code',
    body: sendCodeRequestSchema,
    status: 202,
    handle: ({ context, body, ipAddress }) =>
      sendSignInCode(context, body, ipAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email/verify',
    summary: 'Sign in with an e-mailed code',
    body: verifyCodeRequestSchema,
    response: authResponseSchema,
    handle: ({ context, body, ipAddress }) =>
      signInWithCode(context, body, ipAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/google',
    summary:
      'Sign in with a Google ID token; a 409 asks for an e-mailed code first',
    body: googleSignInRequestSchema,
    response: authResponseSchema,
    handle: ({ context, body, ipAddress }) =>
      signInWithGoogle(context, body, ipAddress),
  }),
  definePassengerRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Renew the session for 30 days',
    response: authResponseSchema,
    handle: ({ context, session }) => refreshSignIn(context, session),
  }),
];
