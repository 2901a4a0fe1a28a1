// The reports that are still on the phone.

import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import type { QueuedReport } from '../../helpers/incidentReport';
import { getOutbox } from '../../stores/outbox';

interface OutboxView {
  reports: QueuedReport[];
  unreadableIds: string[];
  flushReports(): Promise<void>;
  discardReports(ids: readonly string[]): void;
}

export function useOutbox(): OutboxView {
  const outbox = getOutbox(useSession());
  return {
    ...useStore(outbox.state),
    flushReports: outbox.flushReports,
    discardReports: ids => void outbox.discardReports(ids),
  };
}
