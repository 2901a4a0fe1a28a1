// The passenger's starred lines, including changes not yet sent.

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { favoritesResource } from '../../services/favorites';
import {
  applyFavoriteChanges,
  getFavoritesStore,
} from '../../stores/favoritesStore';
import { useResource } from '../common/useResource';

export function useFavoriteLineIds(): ReadonlySet<string> {
  const confirmedIds = useResource(favoritesResource).data;
  const pendingChanges = useStore(
    getFavoritesStore(useSession()).pendingChanges
  );
  return useMemo(
    () => new Set(applyFavoriteChanges(confirmedIds ?? [], pendingChanges)),
    [confirmedIds, pendingChanges]
  );
}

/** False until the stars have loaded. */
export function useHasNoFavorites(): boolean {
  const isLoaded = useResource(favoritesResource).data !== undefined;
  return useFavoriteLineIds().size === 0 && isLoaded;
}

export function useSetFavorite(): (
  lineId: string,
  isFavorite: boolean
) => void {
  return getFavoritesStore(useSession()).setFavorite;
}
