// Accepts sockets at /ws, authenticates them, sends the heartbeat, and drops
// clients that stay silent or send too much.

import type { Server } from 'node:http';
import {
  authMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
} from '@vaivem/shared';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import { getTimestamp } from '../services/context';
import type { Instance } from './instance';

const AUTH_TIMEOUT_MS = 5000;
const MAX_MESSAGE_BYTES = 4096;
const LIVENESS_INTERVAL_MS = 60_000;
const MAX_FRAMES_PER_LIVENESS_INTERVAL = 30;

const SERVICE_RESTART_CLOSE_CODE = 1012;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

class ClientSocket extends WebSocket {
  /** Starts at 1 so that a new socket survives its first liveness check. */
  recentFrameCount = 1;
}

function parseAuthToken(message: RawData): string | null {
  try {
    return authMessageSchema.parse(JSON.parse(String(message))).token;
  } catch {
    return null;
  }
}

async function authenticateSocket(
  { context, sessionVerifier, socketHub }: Instance,
  socket: ClientSocket,
  message: RawData
): Promise<void> {
  const token = parseAuthToken(message);
  const session =
    token === null ? null : await sessionVerifier.verifyToken(token);
  if (!session) {
    socket.close(UNAUTHORIZED_CLOSE_CODE, 'A valid session token is required.');
  } else if (socket.readyState === WebSocket.OPEN) {
    socketHub.addSocket(socket, session, {
      type: 'ready',
      data: { serverTime: getTimestamp(context.clock) },
    });
  }
}

function acceptSocket(instance: Instance, socket: ClientSocket): void {
  const countFrame = (): void => {
    socket.recentFrameCount += 1;
    if (socket.recentFrameCount > MAX_FRAMES_PER_LIVENESS_INTERVAL) {
      socket.terminate();
    }
  };
  socket
    .on('message', countFrame)
    .on('ping', countFrame)
    .on('pong', countFrame);
  // ws closes the socket itself after a protocol error.
  socket.on('error', error =>
    instance.context.logger.debug({ error }, 'socket error')
  );

  const authTimer = setTimeout(
    () =>
      socket.close(UNAUTHORIZED_CLOSE_CODE, 'No auth message was received.'),
    AUTH_TIMEOUT_MS
  ).unref();
  socket.once('message', message => {
    clearTimeout(authTimer);
    authenticateSocket(instance, socket, message).catch((error: unknown) => {
      instance.context.logger.warn({ error }, 'socket authentication failed');
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    });
  });
}

function checkLiveness(socket: ClientSocket): void {
  if (socket.recentFrameCount === 0) {
    socket.terminate();
    return;
  }
  socket.recentFrameCount = 0;
  socket.ping();
}

// JavaScript on a phone sees no ping frames, so the app needs a JSON event.
function sendHeartbeat({ context, socketHub }: Instance): void {
  const now = context.clock.now();
  socketHub.closeSessions(session => session.expiresAt <= now.getTime());
  socketHub.broadcast([
    { type: 'heartbeat', data: { serverTime: now.toISOString() } },
  ]);
}

/** Returns a function that closes every socket. */
export function attachSocketServer(
  instance: Instance,
  httpServer: Server
): () => void {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_MESSAGE_BYTES,
    WebSocket: ClientSocket,
  });
  httpServer.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, socket =>
      acceptSocket(instance, socket)
    );
  });

  const heartbeatTimer = setInterval(() => {
    // Without the change feed no update can arrive; missed heartbeats make the
    // app show that its data is stale.
    if (instance.changeFeed.isConnected) sendHeartbeat(instance);
  }, HEARTBEAT_INTERVAL_MS);
  const livenessTimer = setInterval(
    () => server.clients.forEach(checkLiveness),
    LIVENESS_INTERVAL_MS
  );

  return () => {
    clearInterval(heartbeatTimer);
    clearInterval(livenessTimer);
    server.close();
    for (const socket of server.clients) {
      socket.close(SERVICE_RESTART_CLOSE_CODE);
    }
  };
}
