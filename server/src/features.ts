// The one list of what the server offers.
import { accountJobs } from './accounts/jobs';
import { serveAccounts } from './accounts/routes';
import { dropIdleSessions } from './accounts/sessions';
import { serveAdmin } from './admin/routes';
import type { Context } from './context';
import { serveGroups } from './groups/routes';
import type { Serve } from './http/api';
import type { Job } from './jobs/scheduler';
import { retryReminderMails } from './messages/reminder-mails';
import { serveMessages } from './messages/routes';
import { orgJobs } from './orgs/jobs';
import { serveOrgs } from './orgs/routes';
import { pruneJournal } from './realtime/journal';
import { resourceJobs } from './resources/jobs';
import { serveResources } from './resources/routes';
import { serveRoster } from './roster/routes';
import { serviceJobs } from './services/jobs';
import { serveServices } from './services/routes';
import { serveSquare } from './square/routes';
import { serveUploads } from './uploads/routes';
import { dropUnusedUploads } from './uploads/uses';

export const features: ((serve: Serve, ctx: Context) => void)[] = [
  serveAccounts,
  serveAdmin,
  serveGroups,
  serveMessages,
  serveOrgs,
  serveResources,
  serveRoster,
  serveServices,
  serveSquare,
  serveUploads,
];

export const jobs: Job[] = [
  pruneJournal,
  dropIdleSessions,
  dropUnusedUploads,
  retryReminderMails,
  ...accountJobs,
  ...orgJobs,
  ...resourceJobs,
  ...serviceJobs,
];
