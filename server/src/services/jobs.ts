import type { Job } from '../jobs/scheduler';

export const serviceJobs: Job[] = [];
