import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface ResourceTables {
  resources: {
    id: string;
    schoolId: string;
    /** A hash of `url`, which can be too long for PostgreSQL to index. */
    urlKey: string;
    source: string;
    title: string;
    url: string;
    publishedAt: number;
    /** The row stays, so that its feed does not bring it back. */
    removed: Generated<Flag>;
  };
  resource_feeds: {
    id: string;
    schoolId: string;
    source: string;
    url: string;
    checkedAt: number | null;
    lastError: string | null;
  };
}
