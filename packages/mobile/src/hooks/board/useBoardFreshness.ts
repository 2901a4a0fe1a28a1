// How current the Board is. It draws on several responses, and is only as
// current as the least current of them.

import type { Direction } from '@vaivem/shared';
import { linesResource } from '../../services/lines';
import type { Resource } from '../../services/resource';
import {
  getBoardResource,
  getLineScheduleResource,
} from '../../services/trips';
import { useResource, type ResourceState } from '../common/useResource';
import { useOwnStop } from '../lines/useOwnStop';

export function useBoardFreshness(
  direction: Direction
): ResourceState<unknown> {
  const ownStop = useOwnStop(direction);
  const boardResource = getBoardResource(direction);
  const nextBusResource: Resource<unknown> =
    ownStop && !ownStop.isArchived
      ? getLineScheduleResource(ownStop.lineId, direction)
      : boardResource;

  const board = useResource(boardResource);
  const others = [
    useResource(nextBusResource),
    useResource(linesResource),
  ].filter(({ data }) => data !== undefined);
  const states = [board, ...others];
  return (
    states.find(({ freshness }) => freshness === 'stale') ??
    states.find(({ freshness }) => freshness === 'updating') ??
    board
  );
}
