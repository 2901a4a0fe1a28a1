// The lines that are kept available offline: the starred ones and those of the
// passenger's stops.

import { useUser } from '../profile/useUser';
import { useFavoriteLineIds } from './useFavorites';

export function useFollowedLineIds(): string[] {
  const user = useUser().data;
  const lineIds = new Set(useFavoriteLineIds());
  for (const stop of [user?.boardingStop, user?.returnBoardingStop]) {
    if (stop && !stop.isArchived) lineIds.add(stop.lineId);
  }
  return [...lineIds];
}
