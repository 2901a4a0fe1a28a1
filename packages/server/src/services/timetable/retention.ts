// Deletes trips after their retention period, and the archived schedules that
// no trip refers to any more.

import { DAY_MS, directionSchema } from '@vaivem/shared';
import { getTimestamp, type ServiceContext } from '../context';
import { runWithLock } from '../locks';

const TRIP_RETENTION_MS = 90 * DAY_MS;

export function deleteExpiredTrips(context: ServiceContext): Promise<void> {
  return runWithLock(context, 'timetable', async ({ db, clock }) => {
    const cutoff = getTimestamp(clock, -TRIP_RETENTION_MS);
    await db
      .deleteFrom('trips')
      // The index on `boardTime` starts with the direction.
      .where('direction', 'in', directionSchema.options)
      .where('boardTime', '<', cutoff)
      .execute();
    await db
      .deleteFrom('schedules')
      .where('archivedAt', '<', cutoff)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('trips')
              .select('trips.id')
              .whereRef('scheduleId', '=', 'schedules.id')
          )
        )
      )
      .execute();
  });
}
