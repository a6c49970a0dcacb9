// The responsibility list.
import type { Page } from '@campus/contract/http';
import type { ItemFields, ItemFilter, ResponsibilityItem } from '@campus/contract/responsibility';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Flag } from '../db/values';
import type { Tx } from '../db/writer';
import { mapPage, readPage } from '../http/paging';
import { notFound } from '../http/refusal';
import { requireOrg } from '../orgs/queries';
import { requireService } from './queries';

const votes = (useful: Flag): RawBuilder<number> =>
  sql`(select count(*) from service_feedback
    where "serviceId" = item."serviceId" and useful = ${useful})`;

export async function listItems(
  db: Db,
  { schoolId }: Member,
  { cursor, id, level, status, ownerOrgId }: ItemFilter & { cursor?: string; id?: string }
): Promise<Page<ResponsibilityItem>> {
  const items = db
    .selectFrom('responsibility_items as item')
    .innerJoin('orgs', 'orgs.id', 'item.ownerOrgId')
    .leftJoin('services', 'services.id', 'item.serviceId')
    .selectAll('item')
    .select(['orgs.name as ownerName', 'services.name as serviceName'])
    .select([votes(1).as('useful'), votes(0).as('notUseful')])
    .where(eb => eb.and({ 'item.schoolId': schoolId, 'item.id': id, level, status, ownerOrgId }));
  const page = await readPage(items, cursor, {
    numbers: ['item.createdAt'],
    texts: ['item.id'],
    order: 'desc',
  });
  return mapPage(page, ({ serviceId, serviceName, useful, notUseful, ...row }) => ({
    ...row,
    owner: { id: row.ownerOrgId, name: row.ownerName },
    service: serviceId ? { id: serviceId, name: serviceName ?? '', useful, notUseful } : null,
  }));
}

export async function requireItem(db: Db, admin: Member, id: string): Promise<ResponsibilityItem> {
  const [item] = (await listItems(db, admin, { id })).items;
  if (!item) throw notFound('item');
  return item;
}

async function checkLinks(db: Db, admin: Member, fields: Partial<ItemFields>): Promise<void> {
  if (fields.ownerOrgId) await requireOrg(db, admin, fields.ownerOrgId);
  if (fields.serviceId) await requireService(db, admin, fields.serviceId);
}

export async function createItem(
  { db, now }: Tx,
  admin: Member,
  fields: ItemFields & { id: string }
): Promise<ResponsibilityItem> {
  await checkLinks(db, admin, fields);
  await db
    .insertInto('responsibility_items')
    .values({ ...fields, schoolId: admin.schoolId, createdAt: now, updatedAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return requireItem(db, admin, fields.id);
}

export async function updateItem(
  { db, now }: Tx,
  admin: Member,
  id: string,
  fields: Partial<ItemFields>
): Promise<ResponsibilityItem> {
  await checkLinks(db, admin, fields);
  await db
    .updateTable('responsibility_items')
    .set({ ...fields, updatedAt: now })
    .where('id', '=', id)
    .where('schoolId', '=', admin.schoolId)
    .execute();
  return requireItem(db, admin, id);
}
