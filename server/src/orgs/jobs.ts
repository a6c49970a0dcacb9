import type { Job } from '../jobs/scheduler';

export const orgJobs: Job[] = [];
