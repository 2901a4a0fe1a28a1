// Starts the outbox and applies live incident events, on whatever screen.

import { useSession } from '../../context/AppContext';
import { getOutbox } from '../../stores/outbox';
import { useServerEvent } from '../common/useServerEvent';

export function useIncidentSync(): void {
  const outbox = getOutbox(useSession());
  // `incident.updated` follows every `incident.reply`, with the whole timeline.
  useServerEvent(({ type, data }) => {
    if (type === 'incident.updated') void outbox.confirmIncident(data);
  });
}
