// Where the passenger boards in a direction, and the trips that call there.

import { MINUTE_MS, type ChosenStop, type Direction } from '@vaivem/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AppContext';
import { listStopVisits, type StopVisit } from '../../helpers/lineSchedule';
import { getLineStopsResource } from '../../services/lines';
import { getLineScheduleResource } from '../../services/trips';
import { useResources } from '../common/useResources';
import { useUser } from '../profile/useUser';

/** Without a chosen return stop, it is the first one of the outbound line. */
export function useOwnStop(direction: Direction): ChosenStop | undefined {
  const user = useUser().data;
  const chosenStop = [user?.returnBoardingStop, user?.boardingStop].find(
    stop => stop?.direction === direction
  );
  const defaultLineId =
    direction === 'return' && !chosenStop
      ? user?.boardingStop?.lineId
      : undefined;
  const defaultStop = useResources(
    defaultLineId ? [getLineStopsResource(defaultLineId, direction)] : []
  ).items[0]?.[0];

  return useMemo(
    () => chosenStop ?? (defaultStop && { ...defaultStop, isArchived: false }),
    [chosenStop, defaultStop]
  );
}

/** Undefined without a stop, or while its line's schedule is not cached. */
export function useStopVisits(
  stop: ChosenStop | undefined
): StopVisit[] | undefined {
  const isSocketOffline = useStore(
    useSession().socket.state,
    ({ status }) => status === 'offline'
  );
  // Without live events, the schedule is polled as often as the board.
  const polling = isSocketOffline && { refetchIntervalMs: MINUTE_MS };
  const [schedule] = useResources(
    stop && !stop.isArchived
      ? [
          {
            ...getLineScheduleResource(stop.lineId, stop.direction),
            ...polling,
          },
        ]
      : []
  ).items;
  const stopId = stop?.id;
  return useMemo(
    () =>
      schedule &&
      listStopVisits([schedule], stops =>
        stops.find(({ id }) => id === stopId)
      ),
    [schedule, stopId]
  );
}
