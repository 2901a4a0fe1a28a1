// A notification carries only ids; a loader reads the current rows.

import type { ServerEvent } from '@vaivem/shared';
import type { ServiceContext } from '../../services/context';

interface LoadedEvents {
  /** Sent to every socket. */
  publicEvents?: ServerEvent[];
  /** Sent to the owner's sockets alone. */
  privateEvents?: { userId: string; event: ServerEvent }[];
}

export type EventLoader = (
  context: ServiceContext,
  ids: string[]
) => Promise<LoadedEvents>;
