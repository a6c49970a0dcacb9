import type { Job } from '../jobs/scheduler';

export const resourceJobs: Job[] = [];
