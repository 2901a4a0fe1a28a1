// Turns committed changes into socket events.

import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerEvent } from '@vaivem/shared';
import { recordSessionUses } from '../services/auth/sessions';
import type { Change, ChangedEntity } from '../services/changes';
import { EVENT_LOADERS } from './eventLoaders';
import type { Instance } from './instance';

const RESYNC_EVENT: ServerEvent = { type: 'resync', data: {} };
const RESYNC_RETRY_DELAY_MS = 1000;
const LOAD_INTERVAL_MS = 40;

export function relayChanges({
  context,
  changeFeed,
  socketHub,
}: Instance): void {
  // Ids that change during or just after a load share the next query.
  const pendingIds = new Map<ChangedEntity, Set<string>>();
  let isLoading = false;

  function closeSessions(sessionIds: string[]): void {
    const endedIds = new Set(sessionIds);
    socketHub.closeSessions(session => endedIds.has(session.sessionId));
  }

  async function resynchronizeClients(): Promise<void> {
    // The `reconnected` event triggers another attempt.
    if (!changeFeed.isConnected) return;
    try {
      const sessionIds = socketHub.listSessionIds();
      const activeIds = await recordSessionUses(context, sessionIds);
      closeSessions(sessionIds.filter(id => !activeIds.has(id)));
      socketHub.broadcast([RESYNC_EVENT]);
    } catch (error) {
      context.logger.warn({ error }, 'resynchronization failed');
      setTimeout(resynchronizeClients, RESYNC_RETRY_DELAY_MS).unref();
    }
  }

  async function sendEvents(
    entity: ChangedEntity,
    ids: string[]
  ): Promise<void> {
    const { publicEvents = [], privateEvents = [] } = await EVENT_LOADERS[
      entity
    ](context, ids);
    socketHub.broadcast(publicEvents);
    for (const { userId, event } of privateEvents) {
      socketHub.sendToUser(userId, event);
    }
  }

  async function sendPendingEvents(): Promise<void> {
    isLoading = true;
    // A Map iterator also visits the entries added during the loop.
    for (const [entity, ids] of pendingIds) {
      pendingIds.delete(entity);
      try {
        await sendEvents(entity, [...ids]);
      } catch (error) {
        context.logger.warn({ error, entity }, 'event loading failed');
        await resynchronizeClients();
      }
      await sleep(LOAD_INTERVAL_MS);
    }
    isLoading = false;
  }

  function handleChange(change: Change): void {
    switch (change.kind) {
      case 'timetable':
        return socketHub.broadcast([RESYNC_EVENT]);
      case 'sessionEnded':
        return closeSessions(change.ids);
      case 'account':
        return socketHub.sendToUser(change.userId, {
          type: 'account.updated',
          data: { resource: change.resource },
        });
      default: {
        const ids = pendingIds.get(change.kind) ?? new Set();
        for (const id of change.ids) ids.add(id);
        pendingIds.set(change.kind, ids);
        if (!isLoading) void sendPendingEvents();
      }
    }
  }

  changeFeed.on('change', handleChange);
  changeFeed.on('reconnected', resynchronizeClients);
}
