// One session's server responses: TanStack Query in memory, backed by the
// response archive so that screens open at once and offline.

import { SECOND_MS } from '@vaivem/shared';
import {
  hashKey,
  QueryClient,
  type Query,
  type QueryState,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { ApiClient } from './apiClient';
import { isPermanentError } from './apiErrors';
import type { Resource, ResourceKey } from './resource';
import type { ArchivedResponse, ResponseArchive } from './responseArchive';
import { VersionRegistry } from './versionRegistry';

const STALE_TIME_MS = 30 * SECOND_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const MIN_REFETCH_DELAY_MS = 250;

/**
 * The time left until the next retry or poll. TanStack Query restarts its timer
 * on every patch, so with a fixed interval live events would prevent polling.
 */
function getRefetchDelayMs(
  { error, fetchStatus, dataUpdatedAt, errorUpdatedAt }: QueryState,
  pollIntervalMs: number | undefined
): number | false {
  const intervalMs =
    error && !isPermanentError(error) ? RETRY_INTERVAL_MS : pollIntervalMs;
  if (intervalMs === undefined || fetchStatus === 'fetching') return false;

  const dueAt = Math.max(dataUpdatedAt, errorUpdatedAt) + intervalMs;
  return Math.max(dueAt - Date.now(), MIN_REFETCH_DELAY_MS);
}

export class ResourceCache {
  readonly versions = new VersionRegistry();
  readonly queryClient = new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        // The phone's own opinion of its connection is unreliable on a weak signal.
        networkMode: 'always',
        // The first failure must show the banner; `refetchInterval` retries.
        retry: false,
        refetchOnWindowFocus: false,
        // A response from the archive missed the events sent since it was stored.
        staleTime: ({ state }) =>
          state.dataUpdateCount === 0 ? 0 : STALE_TIME_MS,
      },
    },
  });

  constructor(
    private readonly api: ApiClient,
    private readonly archive: ResponseArchive
  ) {
    this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const { queryHash, state } = event.query;
      archive.scheduleWrite(queryHash, {
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      });
    });
  }

  getQueryOptions<Data>(resource: Resource<Data>): UseQueryOptions<Data> {
    let archivedResponse: ArchivedResponse<Data> | undefined;
    return {
      queryKey: resource.key,
      queryFn: () =>
        resource.fetch({
          api: this.api,
          versions: this.versions,
          cachedData: this.getData(resource),
        }),
      initialData: () => {
        archivedResponse = this.archive.readResponse(
          hashKey(resource.key),
          resource.schema
        );
        return archivedResponse?.data;
      },
      // After the phone's clock is set back, a stored time is in the future,
      // and the response would count as live until the clock reached it.
      initialDataUpdatedAt: () =>
        archivedResponse && Math.min(archivedResponse.updatedAt, Date.now()),
      refetchInterval: ({ state }) =>
        getRefetchDelayMs(state, resource.refetchIntervalMs),
    };
  }

  getData<Data>(resource: Resource<Data>): Data | undefined {
    const options = this.queryClient.defaultQueryOptions(
      this.getQueryOptions(resource)
    );
    return this.queryClient.getQueryCache().build(this.queryClient, options)
      .state.data;
  }

  /** Each response in memory whose key starts with `keyPrefix`. */
  listResponses<Data>(keyPrefix: ResourceKey): ArchivedResponse<Data>[] {
    return this.findQueries(keyPrefix)
      .filter(({ state }) => state.data !== undefined)
      .map(({ state }) => ({
        data: state.data as Data,
        updatedAt: state.dataUpdatedAt,
      }));
  }

  /** Stores a write's response. An older GET still in flight is discarded. */
  setData<Data>(resource: Resource<Data>, data: Data): void {
    void this.queryClient.cancelQueries({
      queryKey: resource.key,
      exact: true,
    });
    this.queryClient.setQueryData(resource.key, data);
  }

  /**
   * Patches each response in memory whose key starts with `keyPrefix`. A patch
   * does not advance "Last updated", since the rest of the response may be old.
   */
  patchData<Data>(keyPrefix: ResourceKey, patch: (data: Data) => Data): void {
    for (const { queryKey, state } of this.findQueries(keyPrefix)) {
      if (state.data === undefined) continue;
      const { isInvalidated, dataUpdatedAt } = state;
      this.queryClient.setQueryData(queryKey, patch(state.data as Data), {
        updatedAt: dataUpdatedAt,
      });
      // setQueryData clears the flag, but the pending refetch is still needed.
      if (isInvalidated) void this.invalidate(queryKey);
    }
  }

  /** Refetches what is on screen and marks the rest stale; all by default. */
  async invalidate(keyPrefix: ResourceKey = []): Promise<void> {
    const queries = this.findQueries(keyPrefix);
    await Promise.all(
      queries.map(async query => {
        // A response in flight may predate the change, but on a weak signal it
        // is too valuable to cancel: let it arrive, then fetch again.
        await query.promise?.catch(() => {});
        await this.queryClient.invalidateQueries(
          { predicate: candidate => candidate === query },
          { cancelRefetch: false }
        );
      })
    );
  }

  private findQueries(keyPrefix: ResourceKey): Query[] {
    return this.queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
  }
}
