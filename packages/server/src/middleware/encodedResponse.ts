// Sends a cached response, compressed or as a 304 when the client allows.

import type { ServerResponse } from 'node:http';
import Negotiator from 'negotiator';
import type { EncodedResponse } from '../realtime/responseCache';

export function sendEncodedResponse(
  response: ServerResponse,
  { json, gzippedJson, etag }: EncodedResponse
): void {
  const request = response.req;
  response.setHeader('etag', etag);
  if (request.headers['if-none-match'] === etag) {
    response.writeHead(304).end();
    return;
  }

  const acceptsGzip = new Negotiator(request).encoding(['gzip']) !== undefined;
  if (acceptsGzip) response.setHeader('content-encoding', 'gzip');
  response.setHeader('content-type', 'application/json; charset=utf-8');
  response.end(acceptsGzip ? gzippedJson : json);
}
