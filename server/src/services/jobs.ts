import { SECOND } from '@campus/contract/time';
import type { Job } from '../jobs/scheduler';
import { finishPushBacklog, finishServiceSweeps } from './sweeps';

export const serviceJobs: Job[] = [
  { name: 'announce-services', everyMs: 20 * SECOND, run: finishServiceSweeps },
  { name: 'finish-push-backlog', everyMs: 20 * SECOND, run: finishPushBacklog },
];
