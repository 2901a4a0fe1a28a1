// Reads a server resource through the session's cache.

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { isPermanentError } from '../../services/apiErrors';
import type { SocketState } from '../../services/eventSocket';
import type { Resource } from '../../services/resource';

/**
 * - `live`: fetched since the socket connected, so events keep it current.
 * - `updating`: a connection or refetch is under way and has not failed.
 * - `stale`: the socket is down or the last refetch failed.
 */
type Freshness = 'live' | 'updating' | 'stale';

export interface ResourceState<Data> {
  /** Undefined while loading, and after a failure with nothing cached. */
  data: Data | undefined;
  /** Why the last fetch failed; `data` may still hold the cached response. */
  failure: 'unreachable' | 'notFound' | null;
  freshness: Freshness;
  /** When `data` was fetched, on the server's clock. */
  updatedAt: number;
  refetch(): Promise<unknown>;
}

function getFreshness(
  socket: SocketState,
  hasFailed: boolean,
  dataUpdatedAt: number
): Freshness {
  if (hasFailed || socket.status === 'offline') return 'stale';
  return socket.status === 'live' && dataUpdatedAt >= socket.connectedAt
    ? 'live'
    : 'updating';
}

function getFailure(error: Error | null): ResourceState<unknown>['failure'] {
  return isPermanentError(error) ? 'notFound' : 'unreachable';
}

export function useResource<Data>(
  resource: Resource<Data>
): ResourceState<Data> {
  const { app, cache, socket } = useSession();
  const { data, error, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery(
    cache.getQueryOptions(resource),
    cache.queryClient
  );
  // `error` alone would be reset by a retry in progress or by a patch.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  const freshness = useStore(socket.state, state =>
    getFreshness(state, hasFailed, dataUpdatedAt)
  );

  return {
    data,
    failure: hasFailed ? getFailure(error) : null,
    freshness,
    updatedAt: app.clock.toServerTime(dataUpdatedAt),
    refetch,
  };
}
