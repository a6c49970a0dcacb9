// Every table, gathered from the features. Times are epoch milliseconds.
import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { GroupTables } from '../groups/tables';
import type { JobTables } from '../jobs/tables';
import type { MessageTables } from '../messages/tables';
import type { OrgTables } from '../orgs/tables';
import type { JournalTables } from '../realtime/tables';
import type { ResourceTables } from '../resources/tables';
import type { RosterTables } from '../roster/tables';
import type { ServiceTables } from '../services/tables';
import type { SquareTables } from '../square/tables';
import type { UploadTables } from '../uploads/tables';

export type Tables = AccountTables &
  GroupTables &
  JobTables &
  JournalTables &
  MessageTables &
  OrgTables &
  ResourceTables &
  RosterTables &
  ServiceTables &
  SquareTables &
  UploadTables;

export type Db = Kysely<Tables>;
