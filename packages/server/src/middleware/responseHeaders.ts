// The headers that every response carries.

import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { SERVER_TIME_HEADER } from '@vaivem/shared';
import helmet from 'helmet';
import type { Clock } from '../ports';

const applySecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // These concern scripts, plugins and browsers that no page here involves.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

// helmet's output is constant, so it runs once instead of on each request.
function computeConstantHeaders(): [string, string][] {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  applySecurityHeaders(response.req, response, () => {});
  // Keeps a passenger's data out of the phone's HTTP cache.
  response.setHeader('cache-control', 'no-store');
  return Object.entries(response.getHeaders()).map(([name, value]) => [
    name,
    String(value),
  ]);
}

const CONSTANT_HEADERS = computeConstantHeaders();

export function setResponseHeaders(
  response: ServerResponse,
  clock: Clock
): void {
  for (const [name, value] of CONSTANT_HEADERS) response.setHeader(name, value);
  response.setHeader(SERVER_TIME_HEADER, clock.now().getTime());
}
