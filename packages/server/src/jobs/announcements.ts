import type { Job } from './job';

export const announcementJobs: Job[] = [];
