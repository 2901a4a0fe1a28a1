// Serves the usual spellings of GET /board ahead of Express, whose routing costs
// more than the rest of this request. Other spellings take the declared route,
// which uses the same session check, cache and request log.

import type { IncomingMessage, ServerResponse } from 'node:http';
import { directionSchema, type Direction } from '@vaivem/shared';
import { authenticatePassenger } from '../middleware/authenticate';
import { sendEncodedResponse } from '../middleware/encodedResponse';
import { sendError } from '../middleware/errorResponse';
import { observeRequest } from '../middleware/requestLog';
import type { Instance } from '../realtime/instance';

const DIRECTION_BY_URL = new Map(
  directionSchema.options.map(direction => [
    `/board?direction=${direction}`,
    direction,
  ])
);

export function matchBoardRequest({
  method,
  url = '',
}: IncomingMessage): Direction | undefined {
  return method === 'GET' ? DIRECTION_BY_URL.get(url) : undefined;
}

export async function serveBoard(
  instance: Instance,
  direction: Direction,
  response: ServerResponse
): Promise<void> {
  observeRequest(instance, response, '/board');
  try {
    await authenticatePassenger(instance, response.req);
    sendEncodedResponse(
      response,
      await instance.boardCaches[direction].getResponse()
    );
  } catch (error) {
    sendError(response, error, instance.context.logger);
  }
}
