import type { ItemLevel, ItemStatus } from '@campus/contract/responsibility';
import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface ServiceTables {
  services: {
    id: string;
    schoolId: string;
    name: string;
    nameKey: string;
    description: string;
    url: string;
    /** JSON. */
    serviceTags: string;
    /** JSON. */
    targetTags: string;
    dueAt: number | null;
    /** A sweep has begun since the due date came within a week. */
    dueSoonSwept: Generated<Flag>;
    /** While its notices go out, the id of the last member done. */
    sweepAfter: string | null;
    /** The row stays, since deleting a school's worth of feedback would stall other writes. */
    removedAt: number | null;
  };
  /** An index of `services.serviceTags`. */
  service_tags: { serviceId: string; tag: string };
  service_feedback: { userId: string; serviceId: string; useful: Flag };
  /** Who has had a service's one notice. */
  service_pushes: { userId: string; serviceId: string };
  /** Members whose notices did not fit into the write that changed their tags. */
  push_backlog: { schoolId: string; userId: string };
  responsibility_items: {
    id: string;
    schoolId: string;
    level: ItemLevel;
    ownerOrgId: string;
    serviceId: string | null;
    need: string;
    status: ItemStatus;
    note: string;
    createdAt: number;
    updatedAt: number;
  };
}
