// An HTTP proxy that injects one queued fault into each POST /incidents.

import { once } from 'node:events';
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SERVER_TIME_HEADER } from '@vaivem/shared';
import type { TestServer } from '../../../packages/server/test/testServer';

export const FAULTS = [
  'droppedRequest',
  'lostResponse',
  'serverError',
  'serverErrorAfterCommit',
  'captivePortal200',
  'captivePortal403',
] as const;
type Fault = (typeof FAULTS)[number];

export async function startFaultyProxy(server: TestServer) {
  const faults: Fault[] = [];

  async function forwardRequest(
    request: IncomingMessage
  ): Promise<IncomingMessage> {
    const { method, headers, url } = request;
    const body = await buffer(request);
    const upstreamRequest = sendRequest(server.url + url, { method, headers });
    const [upstreamResponse] = await once(
      upstreamRequest.end(body),
      'response'
    );
    return upstreamResponse;
  }

  function sendServerError(response: ServerResponse) {
    response
      .writeHead(500, { [SERVER_TIME_HEADER]: server.clock.now().getTime() })
      .end('{"error":{"code":"internal_error","message":"Injected."}}');
  }

  function sendLoginPage(response: ServerResponse, status: number) {
    response
      .writeHead(status, { 'content-type': 'text/html' })
      .end('<h1>Wi-Fi login</h1>');
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ) {
    const isReport = request.method === 'POST' && request.url === '/incidents';
    const fault = isReport ? faults.shift() : undefined;
    if (fault === 'droppedRequest') return response.destroy();
    if (fault === 'serverError') return sendServerError(response);
    if (fault === 'captivePortal200') return sendLoginPage(response, 200);
    if (fault === 'captivePortal403') return sendLoginPage(response, 403);

    const upstreamResponse = await forwardRequest(request);
    const body = await buffer(upstreamResponse);
    if (fault === 'lostResponse') return response.destroy();
    if (fault === 'serverErrorAfterCommit') return sendServerError(response);
    response
      .writeHead(upstreamResponse.statusCode!, upstreamResponse.headers)
      .end(body);
  }

  const proxy = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    faults,
    /** Resolves when the next request arrives, before it is answered. */
    waitForRequest: (signal: AbortSignal) => once(proxy, 'request', { signal }),
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
