// The network of the workbench's device: a proxy to the API that can be cut.

import type { Socket } from 'node:net';
import type { ProxyOptions } from 'vite';

export interface DeviceNetwork {
  /** The proxy's `bypass` hook, which sees each request and WebSocket upgrade. */
  filterRequest: ProxyOptions['bypass'];
  /** Going offline also destroys the connections in use. */
  setOnline(isOnline: boolean): void;
}

export function createDeviceNetwork(): DeviceNetwork {
  const activeSockets = new Set<Socket>();
  let isOffline = false;

  return {
    filterRequest({ socket }, response) {
      if (isOffline) {
        socket.destroy();
        return false;
      }
      activeSockets.add(socket);
      // After a response, the browser reuses its socket for other paths.
      (response ?? socket).once('close', () => activeSockets.delete(socket));
      return undefined;
    },
    setOnline(isOnline) {
      isOffline = !isOnline;
      if (isOffline) activeSockets.forEach(socket => socket.destroy());
    },
  };
}
