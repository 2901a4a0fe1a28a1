// The operator's lines, in natural code order.

import type { Line } from '@vaivem/shared';
import { useMemo } from 'react';
import { linesResource } from '../services/lines';
import { useResource, type ResourceState } from './useResource';

export function useLines(): ResourceState<Line[]> {
  return useResource(linesResource);
}

export function useLineById(): ReadonlyMap<string, Line> {
  const lines = useLines().data;
  return useMemo(() => new Map(lines?.map(line => [line.id, line])), [lines]);
}
