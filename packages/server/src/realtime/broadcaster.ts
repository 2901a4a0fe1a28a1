// Sends events to every socket, in batches. Writing to 10,000 sockets takes a
// few hundred milliseconds, so they are split into shards with a turn of the
// event loop between them: requests keep flowing, and an event that arrives
// meanwhile joins the frames of the shards still to come.

import {
  setImmediate as yieldToEventLoop,
  setTimeout as sleep,
} from 'node:timers/promises';
import type { ServerEvent } from '@vaivem/shared';
import type { WebSocket } from 'ws';

const SHARD_SIZE = 200;
const MIN_BATCH_INTERVAL_MS = 50;
const MAX_BUFFERED_BYTES = 1024 * 1024;

interface Shard {
  sockets: Set<WebSocket>;
  /** Each event is serialized once and shared by all shards. */
  pendingJson: string[];
}

export function sendFrame(socket: WebSocket, frame: Buffer | string): void {
  // A client that does not read would grow the buffer without bound.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

function flushShard({ sockets, pendingJson }: Shard): void {
  if (pendingJson.length === 0) return;
  const frame = Buffer.from(`[${pendingJson.splice(0).join()}]`);
  for (const socket of sockets) sendFrame(socket, frame);
}

export class Broadcaster {
  private readonly shards = new Set<Shard>();
  private isFlushing = false;

  addSocket(socket: WebSocket): void {
    const shard = [...this.shards].find(
      ({ sockets }) => sockets.size < SHARD_SIZE
    ) ?? { sockets: new Set(), pendingJson: [] };
    this.shards.add(shard);
    shard.sockets.add(socket);
    socket.on('close', () => {
      shard.sockets.delete(socket);
      if (shard.sockets.size === 0) this.shards.delete(shard);
    });
  }

  broadcast(events: readonly ServerEvent[]): void {
    if (events.length === 0) return;
    const json = events.map(event => JSON.stringify(event)).join();
    for (const shard of this.shards) shard.pendingJson.push(json);
    if (!this.isFlushing) void this.flushShards();
  }

  private async flushShards(): Promise<void> {
    this.isFlushing = true;
    while ([...this.shards].some(shard => shard.pendingJson.length > 0)) {
      const batchInterval = sleep(MIN_BATCH_INTERVAL_MS);
      for (const shard of this.shards) {
        flushShard(shard);
        await yieldToEventLoop();
      }
      await batchInterval;
    }
    this.isFlushing = false;
  }
}
