import type { Page } from '@campus/contract/http';
import { roleAllows } from '@campus/contract/orgs';
import type { Person } from '@campus/contract/people';
import type { Comment, CommentStatus, NewComment, OwnComment } from '@campus/contract/square';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { mapPage, readPage } from '../http/paging';
import { forbidden, idInUse, invalid, notFound } from '../http/refusal';
import { sendServicesNotices } from '../messages/notices';
import { requirePost, requirePublished } from './visibility';

type StoredComment = Selectable<Tables['comments']>;
type CommentRow = StoredComment & Omit<Person, 'id'>;

const selectComments = (db: Db): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRow> =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(['displayName', 'avatarUrl', 'role']);

const toComment = ({
  authorId,
  displayName,
  avatarUrl,
  role,
  ...comment
}: CommentRow): Comment => ({
  ...comment,
  isAnswer: comment.isAnswer === 1,
  author: { id: authorId, displayName, avatarUrl, role },
});

export async function readComments(
  db: Db,
  member: Member,
  postId: string,
  cursor?: string
): Promise<Page<Comment>> {
  const { myOrgRole } = await requirePost(db, member, postId);
  const shown: CommentStatus[] = roleAllows(myOrgRole, 'hideComments')
    ? ['visible', 'hidden']
    : ['visible'];
  const comments = selectComments(db)
    .where('postId', '=', postId)
    .where(eb => eb('comments.status', 'in', shown).or('authorId', '=', member.id));
  const page = await readPage(comments, cursor, {
    numbers: ['isAnswer', 'comments.createdAt'],
    texts: ['comments.id'],
    order: 'desc',
  });
  return mapPage(page, toComment);
}

export async function readOwnComments(
  db: Db,
  member: Member,
  cursor?: string
): Promise<Page<OwnComment>> {
  const comments = selectComments(db)
    .leftJoin('posts', join =>
      join.onRef('posts.id', '=', 'postId').on('posts.status', '=', 'published')
    )
    .select('posts.title as postTitle')
    .where('comments.authorId', '=', member.id);
  const page = await readPage(comments, cursor, {
    numbers: ['comments.createdAt'],
    texts: ['comments.id'],
    order: 'desc',
  });
  return mapPage(page, row => ({ ...toComment(row), postTitle: row.postTitle }));
}

export async function addComment(
  tx: Tx,
  member: Member,
  postId: string,
  { id, body, isAnswer }: NewComment
): Promise<void> {
  const earlier = await tx.db
    .selectFrom('comments')
    .select('authorId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.authorId === member.id) return;
  const post = await requirePublished(tx.db, member, postId);
  if (earlier) throw idInUse();
  if (isAnswer && !post.isQuestion) throw invalid('Only a question takes answers.', 'isAnswer');
  await tx.db
    .insertInto('comments')
    .values({
      id,
      postId,
      body,
      authorId: member.id,
      isAnswer: flag(isAnswer),
      status: 'visible',
      createdAt: tx.now,
    })
    .execute();
}

async function requireComment(db: Db, member: Member, id: string): Promise<StoredComment> {
  const comment = await selectComments(db)
    .where('comments.id', '=', id)
    .where('users.schoolId', '=', member.schoolId)
    .executeTakeFirst();
  if (!comment) throw notFound('comment');
  return comment;
}

const setStatus = (tx: Tx, id: string, status: CommentStatus): Promise<unknown> =>
  tx.db.updateTable('comments').set({ status }).where('id', '=', id).execute();

export async function deleteComment(tx: Tx, member: Member, id: string): Promise<void> {
  const { authorId } = await requireComment(tx.db, member, id);
  if (authorId !== member.id) throw forbidden('You can delete only your own comments.');
  await tx.db.deleteFrom('comments').where('id', '=', id).execute();
}

export async function hideComment(
  tx: Tx,
  member: Member,
  id: string,
  hidden: boolean
): Promise<void> {
  const { postId, status } = await requireComment(tx.db, member, id);
  if (!roleAllows((await requirePost(tx.db, member, postId)).myOrgRole, 'hideComments')) {
    throw forbidden("Only an organisation's owners and moderators can hide comments on its posts.");
  }
  if (status === 'removed') throw invalid('The school has removed this comment.');
  await setStatus(tx, id, hidden ? 'hidden' : 'visible');
}

export async function takeDownComment(
  tx: Tx,
  admin: Member,
  id: string,
  reason: string
): Promise<void> {
  const { authorId: userId, postId, status } = await requireComment(tx.db, admin, id);
  if (status === 'removed') return;
  await setStatus(tx, id, 'removed');
  const body = `Your comment was removed by the school: ${reason}`;
  await sendServicesNotices(tx, admin.schoolId, [
    { userId, body, link: { kind: 'post', id: postId } },
  ]);
}
