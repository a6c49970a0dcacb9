// A post's life: written, published, liked and deleted.
import { roleAllows } from '@campus/contract/orgs';
import type { NewPost } from '@campus/contract/square';
import type { Updateable } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { forbidden, idInUse, invalid } from '../http/refusal';
import { eraseMessage } from '../messages/deletion';
import { selectMessages } from '../messages/message-rows';
import { sendOrgNotice } from '../messages/notices';
import { orgRoleOf } from '../orgs/roles';
import { attachUploads, releaseUploads } from '../uploads/uses';
import { plainText, sanitizeBody } from './html';
import { answersFor, requirePost, requirePublished, type StoredPost } from './visibility';

const EXCERPT_LENGTH = 200;

export async function isModerated(db: Db, schoolId: string): Promise<boolean> {
  const { moderationOn } = await db
    .selectFrom('schools')
    .select('moderationOn')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return moderationOn === 1;
}

export const updatePost = (
  tx: Tx,
  id: string,
  values: Updateable<Tables['posts']>
): Promise<unknown> => tx.db.updateTable('posts').set(values).where('id', '=', id).execute();

export async function publish(tx: Tx, post: StoredPost): Promise<void> {
  const { id, orgId, authorId, title, excerpt, sendsNotice } = post;
  const notice = { body: `${title}\n${excerpt}`.trim(), link: { kind: 'post', id } } as const;
  const noticeId = orgId && sendsNotice ? await sendOrgNotice(tx, orgId, authorId, notice) : null;
  await updatePost(tx, id, { status: 'published', publishedAt: tx.now, noticeId });
}

export async function createPost(tx: Tx, member: Member, request: NewPost): Promise<void> {
  const { id, orgId = null, title, images, event } = request;
  const earlier = await tx.db
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.authorId === member.id) return;
  if (earlier) throw idInUse();
  if (orgId && !roleAllows(await orgRoleOf(tx.db, orgId, member.id), 'publish')) {
    throw forbidden("Only an organisation's owners and editors can post in its name.");
  }
  if (request.sendNotice && !orgId)
    throw invalid('Only an organisation can send a notice.', 'sendNotice');

  await attachUploads(tx, member, { kind: 'post', targetId: id }, images);
  const bodyHtml = sanitizeBody(request.bodyHtml);
  const post = await tx.db
    .insertInto('posts')
    .values({
      id,
      orgId,
      title,
      bodyHtml,
      schoolId: member.schoolId,
      authorId: member.id,
      status: 'pending',
      createdAt: tx.now,
      excerpt: plainText(bodyHtml, EXCERPT_LENGTH),
      images: JSON.stringify(images),
      isQuestion: flag(request.isQuestion),
      eventStartsAt: event?.startsAt,
      eventPlace: event?.place,
      sendsNotice: flag(request.sendNotice),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!(await isModerated(tx.db, member.schoolId))) await publish(tx, post);
}

export const closeReports = (tx: Tx, postId: string): Promise<unknown> =>
  tx.db.updateTable('reports').set({ open: 0 }).where('postId', '=', postId).execute();

/** The notice quotes the post, so it goes when the post does. */
export async function eraseNotice(ctx: Context, tx: Tx, { noticeId }: StoredPost): Promise<void> {
  const notice = await selectMessages(tx.db)
    .where('messages.id', '=', noticeId ?? '')
    .executeTakeFirst();
  if (notice) await eraseMessage(ctx, tx, notice);
}

export async function deletePost(ctx: Context, tx: Tx, member: Member, id: string): Promise<void> {
  const post = await requirePost(tx.db, member, id);
  if (!answersFor(member, post)) throw forbidden('You can delete only your own posts.');
  const emptied = { title: '', excerpt: '', bodyHtml: '', images: '[]', eventPlace: null };
  await updatePost(tx, id, { ...emptied, status: 'removed', deletedAt: tx.now });
  await closeReports(tx, id);
  await eraseNotice(ctx, tx, post);
  await releaseUploads(ctx, tx, { kind: 'post', targetId: id });
}

export async function setLike(
  tx: Tx,
  member: Member,
  postId: string,
  liked: boolean
): Promise<void> {
  await requirePublished(tx.db, member, postId);
  const like = { postId, userId: member.id };
  await tx.db
    .deleteFrom('likes')
    .where(eb => eb.and(like))
    .execute();
  if (liked) await tx.db.insertInto('likes').values(like).execute();
}
