import { SECOND } from '@campus/contract/time';
import type { Job } from '../jobs/scheduler';
import { finishScopeSweeps } from './forced-follows';

export const orgJobs: Job[] = [
  { name: 'finish-forced-follows', everyMs: 20 * SECOND, run: finishScopeSweeps },
];
