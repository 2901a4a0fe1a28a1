// The authenticated sockets of this instance, by session and by passenger.

import { UNAUTHORIZED_CLOSE_CODE, type ServerEvent } from '@vaivem/shared';
import type { WebSocket } from 'ws';
import type { SessionClaims } from '../services/auth/sessionTokens';
import { Broadcaster, sendFrame } from './broadcaster';

export class SocketHub {
  private readonly sessionBySocket = new Map<WebSocket, SessionClaims>();
  private readonly socketsByUserId = new Map<string, Set<WebSocket>>();
  private readonly broadcaster = new Broadcaster();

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
    this.broadcaster.addSocket(socket);

    socket.on('close', () => {
      this.sessionBySocket.delete(socket);
      userSockets.delete(socket);
      if (userSockets.size === 0) this.socketsByUserId.delete(session.userId);
    });
    sendFrame(socket, JSON.stringify([firstEvent]));
  }

  listSessionIds(): string[] {
    return Array.from(
      this.sessionBySocket.values(),
      session => session.sessionId
    );
  }

  closeSessions(hasEnded: (session: SessionClaims) => boolean): void {
    for (const [socket, session] of this.sessionBySocket) {
      if (hasEnded(session)) {
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'The session has ended.');
      }
    }
  }

  sendToUser(userId: string, event: ServerEvent): void {
    for (const socket of this.socketsByUserId.get(userId) ?? []) {
      sendFrame(socket, JSON.stringify([event]));
    }
  }

  broadcast(events: readonly ServerEvent[]): void {
    this.broadcaster.broadcast(events);
  }
}
