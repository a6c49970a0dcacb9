// What shows each upload. That decides who may read it, and a file that nothing shows is removed.
import { rm } from 'node:fs/promises';
import { DAY, HOUR } from '@campus/contract/time';
import { UPLOADS_PATH } from '@campus/contract/uploads';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import type { Tx } from '../db/writer';
import { invalid } from '../http/refusal';
import type { Job } from '../jobs/scheduler';
import { uploadFile } from './files';
import type { UploadUseKind } from './tables';

const UNUSED_KEPT_MS = 7 * DAY;

export interface UploadUse {
  kind: UploadUseKind;
  targetId: string;
}

const idOf = (url: string): string => url.slice(UPLOADS_PATH.length);

/** Refuses, having written nothing, unless every url is an upload of the member's own. */
export async function attachUploads(
  tx: Tx,
  member: Member,
  use: UploadUse,
  urls: string[]
): Promise<void> {
  const ids = [...new Set(urls.map(idOf))];
  if (!ids.length) return;
  const own = await tx.db
    .selectFrom('uploads')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', member.id)
    .execute();
  if (own.length < ids.length)
    throw invalid('An image must be one that you uploaded. Add it again.');
  await tx.db
    .insertInto('upload_uses')
    .values(ids.map(uploadId => ({ ...use, uploadId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

async function dropUnused(
  ctx: Context,
  tx: Tx,
  candidates: DeleteQueryBuilder<Tables, 'uploads', DeleteResult>
): Promise<void> {
  const dropped = await candidates
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('upload_uses').select('uploadId').whereRef('uploadId', '=', 'uploads.id'))
      )
    )
    .returning('id')
    .execute();
  for (const { id } of dropped) tx.afterCommit(() => rm(uploadFile(ctx, id), { force: true }));
}

/** Ends a target's use of its images, but for the urls in `keep`. */
export async function releaseUploads(
  ctx: Context,
  tx: Tx,
  { kind, targetId }: UploadUse,
  keep: string[] = []
): Promise<void> {
  const released = await tx.db
    .deleteFrom('upload_uses')
    .where('kind', '=', kind)
    .where('targetId', '=', targetId)
    .$if(keep.length > 0, query => query.where('uploadId', 'not in', keep.map(idOf)))
    .returning('uploadId')
    .execute();
  const ids = released.map(row => row.uploadId);
  if (ids.length) await dropUnused(ctx, tx, tx.db.deleteFrom('uploads').where('id', 'in', ids));
}

export const dropUnusedUploads: Job = {
  name: 'drop-unused-uploads',
  everyMs: 6 * HOUR,
  run: ctx =>
    ctx.write(tx =>
      dropUnused(
        ctx,
        tx,
        tx.db.deleteFrom('uploads').where('createdAt', '<', tx.now - UNUSED_KEPT_MS)
      )
    ),
};
