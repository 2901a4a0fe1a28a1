// A stand-in for a push vendor. It forwards each notification to the browser
// windows that listen for its device token.

import { EventEmitter } from 'node:events';
import { Router } from 'express';
import type {
  PushNotification,
  PushSender,
} from '../../packages/server/src/ports';

export interface PushService {
  sender: PushSender;
  /** Serves `GET /push/:token`, a stream of server-sent events. */
  router: Router;
}

export function createPushService(): PushService {
  const events = new EventEmitter<{ notification: [PushNotification] }>();
  events.setMaxListeners(Infinity);

  const router = Router().get('/push/:token', (request, response) => {
    function forwardNotification(notification: PushNotification): void {
      if (notification.token !== request.params.token) return;
      const { announcementId, title, body } = notification;
      const message = JSON.stringify({ announcementId, title, body });
      response.write(`data: ${message}\n\n`);
    }

    events.on('notification', forwardNotification);
    response.on('close', () => events.off('notification', forwardNotification));
    // A proxy forwards the headers only with the first chunk.
    response.type('text/event-stream').write(': connected\n\n');
  });

  return {
    router,
    sender: {
      async send(notification) {
        events.emit('notification', notification);
        return 'accepted';
      },
    },
  };
}
