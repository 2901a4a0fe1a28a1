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

const PAGE_CONTRACT = {
  path: `${UNSUBSCRIBE_PATH}/:token`,
  params: z.object({ token: z.string() }),
  response: z.string(),
  responseMediaType: 'text/html',
};

function respondWithPage(
  { operator }: ServerContext,
  response: Response,
  subscriber: Subscriber | undefined
): string {
  if (!subscriber) response.status(404);
  const browserLanguage =
    response.req.acceptsLanguages('en', 'pt') === 'pt' ? 'pt-BR' : 'en';
  return renderUnsubscribePage(
    subscriber,
    subscriber?.language ?? browserLanguage,
    operator.name
  );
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
