import type { Job } from '../jobs/scheduler';
import { dropOldCodes } from './codes';

export const accountJobs: Job[] = [dropOldCodes];
