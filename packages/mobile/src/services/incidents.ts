// The passenger's incidents on the server, and their copies in the cache.

import {
  incidentPageSchema,
  incidentReplySchema,
  incidentSchema,
  type CreateIncidentReplyRequest,
  type CreateIncidentRequest,
  type Incident,
  type IncidentPage,
  type IncidentReply,
} from '@vaivem/shared';
import { upsertById } from '../helpers/collections';
import { replacePageItems, upsertIncident } from '../helpers/incidentList';
import type { ApiClient } from './apiClient';
import type { FetchContext, Resource } from './resource';
import type { ResourceCache } from './resourceCache';

async function fetchIncidentPage(
  { api, versions }: Omit<FetchContext<IncidentPage>, 'cachedData'>,
  cursor?: string
): Promise<IncidentPage> {
  const page = await api.get('/incidents', incidentPageSchema, { cursor });
  return replacePageItems(
    page,
    page.items.map(incident => versions.resolveLatest(incident))
  );
}

function appendPage(list: IncidentPage, olderPage: IncidentPage): IncidentPage {
  return {
    ...list,
    items: upsertById(list.items, olderPage.items),
    nextCursor: olderPage.nextCursor,
  };
}

/** The pages loaded so far, as one. A refetch reloads as many. */
export const incidentListResource: Resource<IncidentPage> = {
  key: ['incidents'],
  schema: incidentPageSchema,
  async fetch(context) {
    const loadedCount = context.cachedData?.items.length ?? 0;
    let list = await fetchIncidentPage(context);
    while (list.nextCursor && list.items.length < loadedCount) {
      list = appendPage(
        list,
        await fetchIncidentPage(context, list.nextCursor)
      );
    }
    return list;
  },
};

export async function loadOlderIncidents(
  api: ApiClient,
  cache: ResourceCache,
  cursor: string
): Promise<void> {
  const olderPage = await fetchIncidentPage(
    { api, versions: cache.versions },
    cursor
  );
  cache.patchData<IncidentPage>(incidentListResource.key, list =>
    list.nextCursor === cursor ? appendPage(list, olderPage) : list
  );
}

export function getIncidentResource(id: string): Resource<Incident> {
  return {
    key: ['incident', id],
    schema: incidentSchema,
    fetch: async ({ api, versions }) =>
      versions.resolveLatest(await api.get(`/incidents/${id}`, incidentSchema)),
  };
}

/** Stores an incident from an event or from a write's response. */
export function cacheIncident(cache: ResourceCache, update: Incident): void {
  const incident = cache.versions.resolveLatest(update);
  const listKey = incidentListResource.key;
  const isListed = cache
    .getData(incidentListResource)
    ?.items.some(({ id }) => id === incident.id);

  // A response in flight may lack the incident, and would remove its row.
  if (!isListed) void cache.queryClient.cancelQueries({ queryKey: listKey });
  cache.patchData<IncidentPage>(listKey, list =>
    upsertIncident(list, incident)
  );
  cache.patchData<Incident>(
    getIncidentResource(incident.id).key,
    () => incident
  );
  if (!isListed) void cache.invalidate(listKey);
}

export function sendIncident(
  api: ApiClient,
  body: CreateIncidentRequest
): Promise<Incident> {
  return api.request(
    { method: 'POST', path: '/incidents', body },
    incidentSchema
  );
}

export function sendIncidentReply(
  api: ApiClient,
  incidentId: string,
  body: CreateIncidentReplyRequest
): Promise<IncidentReply> {
  return api.request(
    { method: 'POST', path: `/incidents/${incidentId}/replies`, body },
    incidentReplySchema
  );
}

export function sendSeenMark(
  api: ApiClient,
  incidentId: string,
  version: number
): Promise<Incident> {
  return api.request(
    { method: 'PUT', path: `/incidents/${incidentId}/seen`, body: { version } },
    incidentSchema
  );
}

export function closeIncident(api: ApiClient, id: string): Promise<Incident> {
  return api.request(
    { method: 'POST', path: `/incidents/${id}/close` },
    incidentSchema
  );
}
