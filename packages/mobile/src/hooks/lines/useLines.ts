// The operator's lines, in natural code order.

import type { Direction, Line, Stop } from '@vaivem/shared';
import { useMemo } from 'react';
import { getLineStopsResource, linesResource } from '../../services/lines';
import { useResource, type ResourceState } from '../common/useResource';

export function useLines(): ResourceState<Line[]> {
  return useResource(linesResource);
}

export function useLineById(): ReadonlyMap<string, Line> {
  const lines = useLines().data;
  return useMemo(() => new Map(lines?.map(line => [line.id, line])), [lines]);
}

export function useLine(lineId: string): ResourceState<Line> {
  const lines = useLines();
  const line = lines.data?.find(({ id }) => id === lineId);
  const isMissing = !line && lines.freshness === 'live';
  return {
    ...lines,
    data: line,
    failure: isMissing ? 'notFound' : lines.failure,
  };
}

export function useLineStops(
  lineId: string,
  direction: Direction
): ResourceState<Stop[]> {
  return useResource(getLineStopsResource(lineId, direction));
}
