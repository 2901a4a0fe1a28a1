// The public web pages: privacy, account deletion and unsubscribing.

import { emailSchema, languageSchema, type Language } from '@vaivem/shared';
import type { Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import {
  findSubscriber,
  UNSUBSCRIBE_PATH,
  unsubscribeFromDigest,
  type Subscriber,
} from '../services/digest/unsubscribe';
import { renderUnsubscribePage } from '../services/digest/unsubscribePage';
import {
  submitCodeForm,
  submitEmailForm,
} from '../services/pages/deletionForms';
import {
  renderDeletionPage,
  type DeletionError,
  type DeletionState,
} from '../services/pages/deletionPage';
import { renderPrivacyPage } from '../services/pages/privacyPage';
import { definePublicRoute, type Route } from './defineRoute';

const PAGE_CONTRACT = {
  query: z.object({ language: languageSchema.optional() }),
  response: z.string(),
  responseMediaType: 'text/html',
};

const UNSUBSCRIBE_PAGE_CONTRACT = {
  ...PAGE_CONTRACT,
  path: `${UNSUBSCRIBE_PATH}/:token`,
  params: z.object({ token: z.string() }),
};

const STATUS_BY_ERROR: Record<DeletionError, number> = {
  invalidEmail: 400,
  invalidCode: 400,
  rateLimited: 429,
  mailUnavailable: 503,
};

interface PageInput {
  context: ServerContext;
  query: { language?: Language };
  httpResponse: Response;
}

/** The `language` parameter, else the browser's preference. */
function selectLanguage({ query, httpResponse }: PageInput): Language {
  if (query.language) return query.language;
  return httpResponse.req.acceptsLanguages('en', 'pt') === 'pt'
    ? 'pt-BR'
    : 'en';
}

function respondWithDeletionPage(
  input: PageInput,
  state: DeletionState
): string {
  if ('error' in state && state.error) {
    input.httpResponse.status(STATUS_BY_ERROR[state.error]);
  }
  return renderDeletionPage(
    state,
    selectLanguage(input),
    input.context.operator.name
  );
}

function respondWithUnsubscribePage(
  input: PageInput,
  subscriber: Subscriber | undefined
): string {
  if (!subscriber) input.httpResponse.status(404);
  return renderUnsubscribePage(
    subscriber,
    subscriber?.language ?? selectLanguage(input),
    input.context.operator.name
  );
}

export const pageRoutes: Route[] = [
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'get',
    path: '/privacy',
    summary: 'Get the privacy page',
    handle: input =>
      renderPrivacyPage(selectLanguage(input), input.context.operator.name),
  }),
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'get',
    path: '/delete-account',
    summary: 'Get the account deletion page',
    handle: input =>
      respondWithDeletionPage(input, { step: 'email', email: '' }),
  }),
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'post',
    path: '/delete-account',
    summary: 'E-mail a one-time deletion code',
    // The page itself reports a malformed address.
    body: z.object({ email: z.string() }),
    bodyFormat: 'form',
    async handle(input) {
      const form = { ...input.body, language: selectLanguage(input) };
      const state = await submitEmailForm(input.context, form, input.ipAddress);
      return respondWithDeletionPage(input, state);
    },
  }),
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'post',
    path: '/confirm-deletion',
    summary: 'Delete the account with an e-mailed code',
    body: z.object({ email: emailSchema, code: z.string().trim() }),
    bodyFormat: 'form',
    async handle(input) {
      const { context, body, ipAddress } = input;
      const state = await submitCodeForm(context, body, ipAddress);
      return respondWithDeletionPage(input, state);
    },
  }),
  // GET changes nothing, because mail scanners follow links.
  definePublicRoute({
    ...UNSUBSCRIBE_PAGE_CONTRACT,
    method: 'get',
    summary: "Get the e-mail summary's unsubscribe page",
    async handle(input) {
      const { context, params } = input;
      const subscriber = await findSubscriber(context, params.token);
      return respondWithUnsubscribePage(input, subscriber);
    },
  }),
  definePublicRoute({
    ...UNSUBSCRIBE_PAGE_CONTRACT,
    method: 'post',
    summary: 'Unsubscribe from the e-mail summary (RFC 8058 one-click)',
    async handle(input) {
      const { context, params } = input;
      const subscriber = await unsubscribeFromDigest(context, params.token);
      return respondWithUnsubscribePage(input, subscriber);
    },
  }),
];
