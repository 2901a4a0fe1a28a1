// When the next bus reaches each stop of a line.

import { getEstimatedTime, MINUTE_MS, type Direction } from '@vaivem/shared';
import { useMemo } from 'react';
import { useClock } from '../../context/ClockContext';
import { isBoardable, listStopVisits } from '../../helpers/lineSchedule';
import { getLineScheduleResource } from '../../services/trips';
import { useResource } from '../common/useResource';
import { useLineById } from './useLines';

/** Stop id to epoch milliseconds. A suspended line has no next bus. */
export function useNextStopTimes(
  lineId: string,
  direction: Direction
): Record<string, number> {
  const schedule = useResource(getLineScheduleResource(lineId, direction)).data;
  const isSuspended = useLineById().get(lineId)?.status === 'suspended';
  const now = useClock(time => time - (time % MINUTE_MS));

  return useMemo(() => {
    const timeByStopId: Record<string, number> = {};
    if (!schedule || isSuspended) return timeByStopId;

    for (const { trip, stops } of listStopVisits(
      [schedule],
      ([firstStop]) => firstStop
    )) {
      for (const stop of stops.filter(({ id }) => !(id in timeByStopId))) {
        const estimatedTime = getEstimatedTime(trip, stop.offsetMinutes);
        if (isBoardable({ trip, stops, stop, estimatedTime }, now)) {
          timeByStopId[stop.id] = estimatedTime;
        }
      }
    }
    return timeByStopId;
  }, [isSuspended, now, schedule]);
}
