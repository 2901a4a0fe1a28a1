// Unsubscribes from the daily e-mail summary. GET changes nothing, because mail
// scanners follow links.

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
import { definePublicRoute, type Route } from './defineRoute';
import { selectLanguage } from './pages';

const PAGE_CONTRACT = {
  path: `${UNSUBSCRIBE_PATH}/:token`,
  params: z.object({ token: z.string() }),
  response: z.string(),
  responseMediaType: 'text/html',
};

function respondWithPage(
  context: ServerContext,
  httpResponse: Response,
  subscriber: Subscriber | undefined
): string {
  if (!subscriber) httpResponse.status(404);
  const language =
    subscriber?.language ??
    selectLanguage({ context, httpResponse, query: {} });
  return renderUnsubscribePage(subscriber, language, context.operator.name);
}

export const digestRoutes: Route[] = [
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'get',
    summary: "Get the e-mail summary's unsubscribe page",
    async handle({ context, params, httpResponse }) {
      const subscriber = await findSubscriber(context, params.token);
      return respondWithPage(context, httpResponse, subscriber);
    },
  }),
  definePublicRoute({
    ...PAGE_CONTRACT,
    method: 'post',
    summary: 'Unsubscribe from the e-mail summary (RFC 8058 one-click)',
    async handle({ context, params, httpResponse }) {
      const subscriber = await unsubscribeFromDigest(context, params.token);
      return respondWithPage(context, httpResponse, subscriber);
    },
  }),
];
