// Changes to services: an admin's edits, and a member's feedback.
import { isDueSoon } from '@campus/contract/service-score';
import type { Service, ServiceFields } from '@campus/contract/services';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { notFound } from '../http/refusal';
import { nameKeyOf } from '../orgs/create';
import { requireService } from './queries';
import { announceService } from './sweeps';

export async function saveService(
  ctx: Context,
  tx: Tx,
  admin: Member,
  id: string,
  fields: ServiceFields
): Promise<Service> {
  const values = {
    ...fields,
    nameKey: nameKeyOf(fields.name),
    serviceTags: JSON.stringify(fields.serviceTags),
    targetTags: JSON.stringify(fields.targetTags),
    dueSoonSwept: flag(isDueSoon(fields.dueAt, tx.now)),
  };
  await tx.db
    .insertInto('services')
    .values({ ...values, id, schoolId: admin.schoolId })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
  // For another school's id, or a removed service, this refuses and the change is rolled back.
  const service = await requireService(tx.db, admin, id);
  await tx.db.deleteFrom('service_tags').where('serviceId', '=', id).execute();
  if (fields.serviceTags.length) {
    const rows = fields.serviceTags.map(tag => ({ serviceId: id, tag }));
    await tx.db.insertInto('service_tags').values(rows).execute();
  }
  await announceService(ctx, tx, id);
  return service;
}

export async function removeService({ db, now }: Tx, admin: Member, id: string): Promise<void> {
  const removed = await db
    .updateTable('services')
    .set({ removedAt: now, sweepAfter: null })
    .where('id', '=', id)
    .where('schoolId', '=', admin.schoolId)
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('service');
  await db
    .updateTable('responsibility_items')
    .set({ serviceId: null })
    .where('schoolId', '=', admin.schoolId)
    .where('serviceId', '=', id)
    .execute();
}

export async function rateService(
  { db }: Tx,
  member: Member,
  serviceId: string,
  useful: boolean | null
): Promise<Service> {
  const service = await requireService(db, member, serviceId);
  await db
    .deleteFrom('service_feedback')
    .where('userId', '=', member.id)
    .where('serviceId', '=', serviceId)
    .execute();
  if (useful !== null) {
    const feedback = { userId: member.id, serviceId, useful: flag(useful) };
    await db.insertInto('service_feedback').values(feedback).execute();
  }
  return { ...service, useful };
}
