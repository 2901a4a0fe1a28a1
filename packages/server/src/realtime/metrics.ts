// Prometheus metrics of one instance.

import { Gauge, Histogram, Registry } from 'prom-client';
import type { ChangeFeed } from './changeFeed';
import type { SocketHub } from './socketHub';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
}

export function createMetrics(
  changeFeed: ChangeFeed,
  socketHub: SocketHub
): Metrics {
  const registry = new Registry();
  const registers = [registry];

  new Gauge({
    name: 'vaivem_sockets',
    help: 'Authenticated sockets on this instance.',
    registers,
    collect(): void {
      this.set(socketHub.socketCount);
    },
  });
  new Gauge({
    name: 'vaivem_change_feed_connected',
    help: '1 while the LISTEN connection is up.',
    registers,
    collect(): void {
      this.set(Number(changeFeed.isConnected));
    },
  });
  const requestDuration = new Histogram({
    name: 'vaivem_http_request_duration_seconds',
    help: 'Time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.05, 0.25, 1, 5],
    registers,
  });

  return { registry, requestDuration };
}
