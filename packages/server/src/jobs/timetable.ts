// Keeps trips generated ahead and deletes old ones.

import type { ServiceContext } from '../services/context';
import { enqueueJobs } from '../services/jobQueue';
import { deleteExpiredTrips } from '../services/timetable/retention';
import { generateTrips } from '../services/timetable/tripGeneration';
import type { Job } from './job';

const GENERATION_JOB_NAME = 'generate_trips';

export const timetableJobs: Job[] = [
  {
    name: GENERATION_JOB_NAME,
    // Hourly, because the operator's midnight can fall in any UTC hour.
    schedule: '5 * * * *',
    async run(context) {
      await generateTrips(context);
    },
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
    { name: GENERATION_JOB_NAME, key: GENERATION_JOB_NAME, payload: {} },
  ]);
}
