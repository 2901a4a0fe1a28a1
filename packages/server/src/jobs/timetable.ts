import type { Job } from './job';

export const timetableJobs: Job[] = [];
