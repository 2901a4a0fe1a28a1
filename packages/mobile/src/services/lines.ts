// Lines and their default stop lists.

import {
  compareLineCodes,
  lineListSchema,
  lineSchema,
  stopListSchema,
  stopSchema,
  type Direction,
  type Line,
  type Stop,
} from '@vaivem/shared';
import { z } from 'zod';
import { upsertById } from '../helpers/collections';
import type { Resource } from './resource';
import type { ResourceCache } from './resourceCache';

export const linesResource: Resource<Line[]> = {
  key: ['lines'],
  schema: z.array(lineSchema),
  async fetch({ api, versions }) {
    const { items } = await api.get('/lines', lineListSchema);
    return items.map(line => versions.resolveLatest(line));
  },
};

export function getLineStopsResource(
  lineId: string,
  direction: Direction
): Resource<Stop[]> {
  return {
    key: ['lineStops', lineId, direction],
    schema: z.array(stopSchema),
    async fetch({ api }) {
      const { items } = await api.get(
        `/lines/${lineId}/stops`,
        stopListSchema,
        { direction }
      );
      return items;
    },
  };
}

export function applyLineUpdate(cache: ResourceCache, updatedLine: Line): void {
  const line = cache.versions.resolveLatest(updatedLine);
  cache.patchData<Line[]>(linesResource.key, lines =>
    upsertById(lines, [line]).sort((left, right) =>
      compareLineCodes(left.code, right.code)
    )
  );
}
