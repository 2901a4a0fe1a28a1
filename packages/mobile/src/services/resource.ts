// The description of one cacheable server response.

import type { z } from 'zod';
import type { ApiClient } from './apiClient';
import type { VersionRegistry } from './versionRegistry';

export type ResourceKey = readonly unknown[];

export interface FetchContext<Data> {
  api: ApiClient;
  versions: VersionRegistry;
  /** What the cache holds, so that a paged list can reload as many items. */
  cachedData: Data | undefined;
}

export interface Resource<Data> {
  key: ResourceKey;
  /** Validates the copy that is read back from the phone's storage. */
  schema: z.ZodType<Data>;
  fetch(context: FetchContext<Data>): Promise<Data>;
  /** Polling interval while a screen shows the resource. */
  refetchIntervalMs?: number;
}

/** A resource that is the body of one GET request, keyed by its path. */
export function defineResource<Data>(
  path: string,
  schema: z.ZodType<Data>
): Resource<Data> {
  return { key: [path], schema, fetch: ({ api }) => api.get(path, schema) };
}
