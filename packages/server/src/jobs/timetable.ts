// Keeps trips generated ahead and deletes old ones.

import type { ServiceContext } from '../services/context';
import { enqueueJobs } from '../services/jobQueue';
import { deleteExpiredTrips } from '../services/timetable/retention';
import { extendTripHorizon } from '../services/timetable/tripGeneration';
import type { Job } from './job';

const GENERATE_TRIPS_JOB = 'generate_trips';

export const timetableJobs: Job[] = [
  {
    name: GENERATE_TRIPS_JOB,
    // Hourly, because the operator's midnight can fall in any UTC hour.
    schedule: '5 * * * *',
    run: extendTripHorizon,
  },
  {
    name: 'delete_expired_trips',
    schedule: '20 5 * * *',
    run: deleteExpiredTrips,
  },
];

/** Catches up on the runs that were missed while no instance was running. */
export function enqueueTripGeneration({ db }: ServiceContext): Promise<void> {
  return enqueueJobs(db, [
    { name: GENERATE_TRIPS_JOB, key: GENERATE_TRIPS_JOB, payload: {} },
  ]);
}
