// The ids of the passenger's starred lines, as the server has them.

import { favoriteListSchema } from '@vaivem/shared';
import { z } from 'zod';
import type { ApiClient } from './apiClient';
import type { Resource } from './resource';

export const favoritesResource: Resource<string[]> = {
  key: ['favorites'],
  schema: z.array(z.string()),
  async fetch({ api }) {
    const { items } = await api.get('/favorites', favoriteListSchema);
    return items.map(favorite => favorite.lineId);
  },
};

export function saveFavorite(
  api: ApiClient,
  lineId: string,
  isFavorite: boolean
): Promise<void> {
  return api.send({
    method: isFavorite ? 'PUT' : 'DELETE',
    path: `/favorites/${lineId}`,
  });
}
