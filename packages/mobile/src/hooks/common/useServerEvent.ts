// Subscribes a component to live events.

import type { ServerEvent } from '@vaivem/shared';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/AppContext';

export function useServerEvent(onEvent: (event: ServerEvent) => void): void {
  const { socket } = useSession();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      socket.subscribe(events => events.forEach(event => handleEvent(event))),
    [socket]
  );
}
