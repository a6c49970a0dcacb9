import { randomUUID } from 'node:crypto';
import { conversationRoutes } from '@campus/contract/conversations';
import { squareRoutes as routes } from '@campus/contract/square';
import { addAdmin, addOrg, follow, giveRole } from '../../orgs/__tests__/support';

export const on = ({ id }, body?) => ({ params: { id }, body });

export const writePost = async (author, title, more = {}) =>
  (await author.call(routes.createPost, { body: { id: randomUUID(), title, ...more } })).post;

export async function writeComment(author, post, body, more = {}) {
  const id = randomUUID();
  await author.call(routes.addComment, on(post, { id, body, ...more }));
  return { id };
}

export const feedTitles = async reader =>
  (await reader.call(routes.feed)).items.map(post => post.title);

/** The text of every notice that has reached the reader and has not been deleted. */
export async function noticesOf(reader) {
  const bodies: string[] = [];
  for (const conversation of (await reader.call(conversationRoutes.list)).conversations) {
    const { messages } = await reader.call(conversationRoutes.history, on(conversation));
    bodies.push(...messages.filter(sent => !sent.deletedAt).map(sent => sent.body));
  }
  return bodies;
}

/** A school with an admin and two students. Posts are published at once unless `moderationOn`. */
export async function openSquare(campus, moderationOn = false) {
  const admin = await addAdmin(campus);
  await admin.call(routes.setModeration, { body: { moderationOn } });
  return { admin, mei: await campus.addMember('Mei'), omar: await campus.addMember('Omar') };
}

export async function openLibrary(campus, admin, follower) {
  const orgId = await addOrg(admin, 'Library');
  const editor = await campus.addMember('Edith');
  const moderator = await campus.addMember('Mo');
  await giveRole(admin, orgId, editor, 'editor');
  await giveRole(admin, orgId, moderator, 'moderator');
  await follow(follower, orgId);
  return { orgId, editor, moderator };
}
