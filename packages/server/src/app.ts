// Builds the HTTP request handler. It opens no port and no connection.

import type { RequestListener } from 'node:http';
import compression from 'compression';
import express, { type ErrorRequestHandler } from 'express';
import { sendError } from './middleware/errorResponse';
import { setResponseHeaders } from './middleware/responseHeaders';
import type { Instance } from './realtime/instance';
import { routes } from './routes';
import { matchBoardRequest, serveBoard } from './routes/boardFastPath';
import { createRouter } from './routes/router';

export function createApp(instance: Instance): RequestListener {
  const { clock, logger, settings } = instance.context;
  const handleError: ErrorRequestHandler = (error, _request, response, _next) =>
    sendError(response, error, logger);

  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', settings.trustedProxyCount)
    .use(compression())
    .use(createRouter(instance, routes))
    .use(handleError);

  return (request, response) => {
    setResponseHeaders(response, clock);
    const boardDirection = matchBoardRequest(request);
    if (boardDirection) void serveBoard(instance, boardDirection, response);
    else app(request, response);
  };
}
