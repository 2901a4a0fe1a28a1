// One incident with its timeline, and what the passenger can do with it.

import type { Incident } from '@vaivem/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import {
  cacheIncident,
  closeIncident,
  getIncidentResource,
  incidentListResource,
} from '../../services/incidents';
import { getSeenMarks } from '../../stores/incidentSeenMarks';
import { useResource, type ResourceState } from '../common/useResource';

/** A listed incident opens at once, and offline. */
export function useIncident(id: string): ResourceState<Incident> {
  const detail = useResource(getIncidentResource(id));
  const list = useResource(incidentListResource);
  const listedIncident = list.data?.items.find(item => item.id === id);
  const isListNewer =
    (listedIncident?.version ?? 0) > (detail.data?.version ?? 0);
  return isListNewer ? { ...list, data: listedIncident } : detail;
}

/** Marks the operator's replies as seen while they are on screen. */
export function useSeenMark(
  { id, version, hasUnseenReply }: Incident,
  isFocused: boolean
): void {
  const session = useSession();
  const isForeground = useStore(
    session.app.deviceStore,
    device => device.isForeground
  );
  const isNewlySeen = hasUnseenReply && isFocused && isForeground;
  useEffect(() => {
    if (isNewlySeen) getSeenMarks(session).markSeen({ id, version });
  }, [id, isNewlySeen, session, version]);
}

export function useCloseIncident(id: string): () => Promise<void> {
  const { api, cache } = useSession();
  return async () => cacheIncident(cache, await closeIncident(api, id));
}
