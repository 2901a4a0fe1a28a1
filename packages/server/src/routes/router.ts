// Mounts route declarations on an Express router.

import { Router, type Response } from 'express';
import { sendEncodedResponse } from '../middleware/encodedResponse';
import { observeRequest } from '../middleware/requestLog';
import type { Instance } from '../realtime/instance';
import { ResponseCache } from '../realtime/responseCache';
import { NotFoundError } from '../services/errors';
import { getSuccessStatus, type Route } from './defineRoute';

async function sendResult(
  route: Route,
  response: Response,
  result: unknown
): Promise<void> {
  if (result instanceof ResponseCache) {
    sendEncodedResponse(response, await result.getResponse());
  } else if (route.responseMediaType) {
    response.type(route.responseMediaType).send(result);
  } else if (route.response) {
    // Parsing strips any column that the contract does not list.
    response.json(route.response.parse(result));
  } else {
    response.end();
  }
}

export function createRouter(
  instance: Instance,
  routes: readonly Route[]
): Router {
  const router = Router();

  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      observeRequest(instance, response, route.path);
      response.status(getSuccessStatus(route));
      const result = await route.execute(instance, request, response);
      // Read-your-writes: this instance's caches see the change first.
      if (route.method !== 'get') await instance.changeFeed.flush();
      await sendResult(route, response, result);
    });
  }

  router.use((_request, response) => {
    observeRequest(instance, response, 'unmatched');
    throw new NotFoundError(
      'No route has this method and path. See /openapi.json.'
    );
  });
  return router;
}
