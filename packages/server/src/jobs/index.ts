// Every background job of the server.

import { deleteExpiredRows } from '../services/cleanup';
import { releaseAbandonedJobs } from '../services/jobQueue';
import { accountJobs } from './account';
import { announcementJobs } from './announcements';
import type { Job } from './job';
import { timetableJobs } from './timetable';

export const jobs: Job[] = [
  ...timetableJobs,
  ...announcementJobs,
  ...accountJobs,
  {
    name: 'release_abandoned_jobs',
    schedule: '*/5 * * * *',
    run: ({ db }) => releaseAbandonedJobs(db),
  },
  {
    name: 'delete_expired_rows',
    schedule: '40 * * * *',
    run: deleteExpiredRows,
  },
];
