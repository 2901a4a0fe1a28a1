// Star changes that the server has not confirmed yet. They apply at once,
// survive a restart and are sent when possible; the last one for a line wins.

import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { isPermanentError } from '../services/apiErrors';
import { favoritesResource, saveFavorite } from '../services/favorites';
import type { PassengerSession } from './passengerSession';
import { createPersistedStore } from './persistedStore';
import { scopeToSession } from './sessionScope';
import { startSyncTask } from './syncTask';

/** Line id to whether it should be starred. */
type PendingChanges = Record<string, boolean>;

interface FavoritesStore {
  pendingChanges: StoreApi<PendingChanges>;
  setFavorite(lineId: string, isFavorite: boolean): void;
}

export function applyFavoriteChanges(
  lineIds: readonly string[],
  changes: PendingChanges
): string[] {
  const candidateIds = new Set([...lineIds, ...Object.keys(changes)]);
  return [...candidateIds].filter(lineId => changes[lineId] !== false);
}

function createFavoritesStore(session: PassengerSession): FavoritesStore {
  const { api, cache, storage } = session;
  const pendingChanges = createPersistedStore(
    storage,
    'favoriteChanges',
    z.record(z.string(), z.boolean()),
    {}
  );

  async function sendChange(
    lineId: string,
    isFavorite: boolean
  ): Promise<void> {
    try {
      await saveFavorite(api, lineId, isFavorite);
      const confirmedIds = cache.getData(favoritesResource) ?? [];
      cache.setData(
        favoritesResource,
        applyFavoriteChanges(confirmedIds, { [lineId]: isFavorite })
      );
    } catch (error) {
      // A permanent error means that the line no longer exists.
      if (!isPermanentError(error)) throw error;
    }

    const { [lineId]: latestChange, ...otherChanges } =
      pendingChanges.getState();
    if (latestChange === isFavorite) {
      pendingChanges.setState(otherChanges, true);
    }
  }

  const requestSync = startSyncTask(session, async () => {
    const changes = Object.entries(pendingChanges.getState());
    for (const [lineId, isFavorite] of changes) {
      await sendChange(lineId, isFavorite);
    }
    if (changes.length > 0) void cache.invalidate(favoritesResource.key);
  });

  return {
    pendingChanges,
    setFavorite(lineId, isFavorite) {
      pendingChanges.setState({ [lineId]: isFavorite });
      void requestSync();
    },
  };
}

export const getFavoritesStore = scopeToSession(createFavoritesStore);
