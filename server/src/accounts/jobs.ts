import type { Job } from '../jobs/scheduler';

export const accountJobs: Job[] = [];
