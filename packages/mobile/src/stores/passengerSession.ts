// Everything that belongs to one sign-in. Ending the session discards all of it
// together, so the next passenger cannot receive a response still in flight.

import { ApiClient, type Credentials } from '../services/apiClient';
import { EventSocket } from '../services/eventSocket';
import type { StorageArea } from '../services/phoneStorage';
import { ResourceCache } from '../services/resourceCache';
import { ResponseArchive } from '../services/responseArchive';
import type { AppServices } from './appServices';
import { refreshOperator } from './operatorStore';

interface SessionIdentity {
  userId: string;
  sessionId: string;
  /** Erased when the session ends. */
  storage: StorageArea;
  /** Unsent reports and drafts; survives expiry until someone else signs in. */
  unsentStorage: StorageArea;
}

export interface PassengerSession extends SessionIdentity {
  app: AppServices;
  api: ApiClient;
  cache: ResourceCache;
  socket: EventSocket;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}

export function startPassengerSession(
  app: AppServices,
  identity: SessionIdentity,
  credentials: Credentials
): PassengerSession {
  const api = new ApiClient(app.capabilities.apiUrl, app.clock, credentials);
  const archive = new ResponseArchive(identity.storage);
  const cache = new ResourceCache(api, archive);
  const socket = new EventSocket(app.capabilities.apiUrl, {
    getToken: credentials.getToken,
    // The server also refuses an auth message that a weak signal delayed, so
    // only this request's 401 ends the session.
    onRefused: () =>
      void api.send({ method: 'GET', path: '/me' }).catch(() => {}),
  });

  function refetchResources(): void {
    void cache.invalidate();
    void refreshOperator(api, app.operatorStore);
  }

  // Events sent while the socket was down are never replayed.
  socket.subscribe(events => {
    if (events.some(({ type }) => type === 'ready' || type === 'resync')) {
      refetchResources();
    }
  });

  const unsubscribeFromDevice = app.deviceStore.subscribe(
    ({ isForeground, isConnected }) => {
      if (!isForeground) {
        // iOS drops sockets in the background without reporting it.
        socket.disconnect();
        archive.flushWrites();
        archive.evictOldestResponses();
      } else if (isConnected) {
        socket.connect();
        refetchResources();
      } else {
        socket.scheduleReconnection();
      }
    }
  );

  credentials.signal.addEventListener('abort', () => {
    unsubscribeFromDevice();
    socket.disconnect();
    identity.storage.close();
    identity.unsentStorage.close();
    cache.queryClient.clear();
  });

  socket.connect();
  return { ...identity, app, api, cache, socket, signal: credentials.signal };
}
