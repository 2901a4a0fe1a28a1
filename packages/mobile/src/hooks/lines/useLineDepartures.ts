// A line's next and running trips in one direction.

import {
  getEstimatedTime,
  STOP_GRACE_PERIOD_MS,
  type Direction,
} from '@vaivem/shared';
import { useMemo } from 'react';
import { useClock } from '../../context/ClockContext';
import {
  isUpcoming,
  listStopVisits,
  type LineSchedule,
  type StopVisit,
} from '../../helpers/lineSchedule';
import { getLineScheduleResource } from '../../services/trips';
import { useResource, type ResourceState } from '../common/useResource';

const UPCOMING_TRIP_COUNT = 3;

/** Each visit is a trip's call at its first stop. */
interface LineDepartures {
  schedule: ResourceState<LineSchedule>;
  upcoming: StopVisit[];
  running: StopVisit[];
}

function isRunning(visit: StopVisit, now: number): boolean {
  const { trip, stops } = visit;
  if (
    isUpcoming(visit, now) ||
    trip.status === 'cancelled' ||
    trip.status === 'completed'
  ) {
    return false;
  }
  return (
    now <=
    getEstimatedTime(trip, stops.at(-1)?.offsetMinutes) + STOP_GRACE_PERIOD_MS
  );
}

export function useLineDepartures(
  lineId: string,
  direction: Direction
): LineDepartures {
  const schedule = useResource(getLineScheduleResource(lineId, direction));
  const visits = useMemo(
    () =>
      schedule.data
        ? listStopVisits([schedule.data], ([firstStop]) => firstStop)
        : [],
    [schedule.data]
  );
  const upcoming = useClock(now =>
    visits.filter(visit => isUpcoming(visit, now)).slice(0, UPCOMING_TRIP_COUNT)
  );
  const running = useClock(now =>
    visits.filter(visit => isRunning(visit, now))
  );
  return { schedule, upcoming, running };
}
