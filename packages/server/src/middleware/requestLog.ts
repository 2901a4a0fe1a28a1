// Logs and measures each request. It records the route's pattern, never the
// URL, headers or body, which can hold secrets and personal data.

import type { ServerResponse } from 'node:http';
import type { Instance } from '../realtime/instance';

export function observeRequest(
  { context, metrics }: Instance,
  response: ServerResponse,
  route: string
): void {
  const startTime = performance.now();
  response.on('close', () => {
    const durationMs = performance.now() - startTime;
    const method = response.req.method ?? '';
    const status = response.statusCode;
    metrics.requestDuration.observe(
      { method, route, status },
      durationMs / 1000
    );
    context.logger.info(
      { method, route, status, durationMs: Math.round(durationMs) },
      'request'
    );
  });
}
