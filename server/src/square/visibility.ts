// Who may read a post: the whole school once it is published, and else those who answer for it.
import { roleAllows, type OrgRole } from '@campus/contract/orgs';
import type { Selectable } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { invalid, notFound } from '../http/refusal';
import { orgRoleOf } from '../orgs/roles';

export type StoredPost = Selectable<Tables['posts']>;
export type ReadablePost = StoredPost & { myOrgRole: OrgRole | null };

export const answersFor = (member: Member, post: ReadablePost): boolean =>
  post.authorId === member.id || roleAllows(post.myOrgRole, 'publish');

async function findPost(db: Db, member: Member, id: string): Promise<ReadablePost | undefined> {
  const stored = await db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .where('schoolId', '=', member.schoolId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!stored) return undefined;
  const myOrgRole = stored.orgId ? await orgRoleOf(db, stored.orgId, member.id) : null;
  const post = { ...stored, myOrgRole };
  return post.status === 'published' || member.isAdmin || answersFor(member, post)
    ? post
    : undefined;
}

export const canReadPost = async (db: Db, member: Member, id: string): Promise<boolean> =>
  Boolean(await findPost(db, member, id));

export async function requirePost(db: Db, member: Member, id: string): Promise<ReadablePost> {
  const post = await findPost(db, member, id);
  if (!post) throw notFound('post');
  return post;
}

export async function requirePublished(db: Db, member: Member, id: string): Promise<ReadablePost> {
  const post = await requirePost(db, member, id);
  if (post.status !== 'published') throw invalid('This post is not published.');
  return post;
}
