// The authenticated sockets of this instance, and batched delivery to them.

import { UNAUTHORIZED_CLOSE_CODE, type ServerEvent } from '@vaivem/shared';
import type { WebSocket } from 'ws';
import type { SessionClaims } from '../services/auth/sessionTokens';

const BATCH_INTERVAL_MS = 50;
const MAX_BUFFERED_BYTES = 1024 * 1024;

function encodeFrame(events: readonly ServerEvent[]): Buffer {
  return Buffer.from(JSON.stringify(events));
}

function sendFrame(socket: WebSocket, frame: Buffer): void {
  // A client that does not read would grow the buffer without bound.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export class SocketHub {
  private readonly sessionBySocket = new Map<WebSocket, SessionClaims>();
  private readonly socketsByUserId = new Map<string, Set<WebSocket>>();
  private pendingEvents: ServerEvent[] = [];
  private batchTimer: NodeJS.Timeout | null = null;

  get socketCount(): number {
    return this.sessionBySocket.size;
  }

  addSocket(
    socket: WebSocket,
    session: SessionClaims,
    firstEvent: ServerEvent
  ): void {
    const userSockets = this.socketsByUserId.get(session.userId) ?? new Set();
    this.socketsByUserId.set(session.userId, userSockets.add(socket));
    this.sessionBySocket.set(socket, session);

    socket.on('close', () => {
      this.sessionBySocket.delete(socket);
      userSockets.delete(socket);
      if (userSockets.size === 0) this.socketsByUserId.delete(session.userId);
    });
    sendFrame(socket, encodeFrame([firstEvent]));
  }

  listSessionIds(): string[] {
    return Array.from(
      this.sessionBySocket.values(),
      session => session.sessionId
    );
  }

  closeSessions(hasEnded: (session: SessionClaims) => boolean): void {
    for (const [socket, session] of this.sessionBySocket) {
      if (hasEnded(session))
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'The session has ended.');
    }
  }

  sendToUser(userId: string, event: ServerEvent): void {
    for (const socket of this.socketsByUserId.get(userId) ?? []) {
      sendFrame(socket, encodeFrame([event]));
    }
  }

  /** Sends at once when idle; otherwise with the next batch. */
  broadcast(events: readonly ServerEvent[]): void {
    this.pendingEvents = this.pendingEvents.concat(events);
    if (!this.batchTimer) this.sendPendingEvents();
  }

  private sendPendingEvents(): void {
    this.batchTimer = null;
    if (this.pendingEvents.length === 0) return;

    const frame = encodeFrame(this.pendingEvents);
    this.pendingEvents = [];
    for (const socket of this.sessionBySocket.keys()) sendFrame(socket, frame);
    this.batchTimer = setTimeout(
      () => this.sendPendingEvents(),
      BATCH_INTERVAL_MS
    );
  }
}
