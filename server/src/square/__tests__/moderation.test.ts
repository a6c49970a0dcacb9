import { squareRoutes as routes } from '@campus/contract/square';
import { expect } from 'vitest';
import { addAdmin } from '../../orgs/__tests__/support';
import { test } from '../../testing/test';
import {
  feedTitles,
  noticesOf,
  on,
  openLibrary,
  openSquare,
  writeComment,
  writePost,
} from './support';

const spam = { reason: 'Spam' };
const commentsFor = async (reader, post) =>
  (await reader.call(routes.comments, on(post))).items.map(comment => comment.status);

test('a pending post is closed to others until approved, and its notice goes once', async ({
  campus,
}) => {
  const { admin, mei } = await openSquare(campus, true);
  const { orgId, editor } = await openLibrary(campus, admin, mei);
  const post = await writePost(editor, 'Late opening', { orgId, sendNotice: true });

  expect(post.status).toBe('pending');
  expect([await feedTitles(mei), await noticesOf(mei)]).toEqual([[], []]);
  expect((await mei.attempt(routes.post, on(post))).status).toBe(404);
  const all = { ...on({ id: orgId }), query: { show: 'all' } };
  expect((await mei.attempt(routes.orgPosts, all)).status).toBe(403);
  expect((await editor.attempt(routes.approvePost, on(post))).status).toBe(403);
  expect(await admin.call(routes.reviewQueue)).toMatchObject({
    pending: 1,
    items: [{ sendsNotice: true }],
  });

  await Promise.all([1, 2].map(() => admin.call(routes.approvePost, on(post))));
  expect(await feedTitles(mei)).toEqual(['Late opening']);
  expect(await noticesOf(mei)).toEqual(['Late opening']);
  expect(await noticesOf(editor)).toContainEqual(expect.stringContaining('was approved'));

  await admin.call(routes.takeDownPost, on(post, spam));
  expect([await feedTitles(mei), await noticesOf(mei)]).toEqual([[], []]);
});

test('a rejection gives its reason, and a late approval does not undo it', async ({ campus }) => {
  const { admin, mei } = await openSquare(campus, true);
  const post = await writePost(mei, 'Essays for sale');
  await admin.call(routes.takeDownPost, on(post, spam));

  expect((await admin.attempt(routes.approvePost, on(post))).status).toBe(422);
  expect((await mei.call(routes.myPosts)).items).toMatchObject([
    { status: 'rejected', reviewNote: 'Spam' },
  ]);
  expect(await noticesOf(mei)).toEqual(['Your post was rejected by the school: Spam']);
});

test('switching review off publishes new posts, and leaves the queue', async ({ campus }) => {
  const { admin, mei } = await openSquare(campus, true);
  await writePost(mei, 'Before');
  await admin.call(routes.setModeration, { body: { moderationOn: false } });
  await writePost(mei, 'After');

  expect(await feedTitles(admin)).toEqual(['After']);
  expect((await admin.call(routes.reviewQueue)).items).toMatchObject([{ title: 'Before' }]);
});

test('three people hide a post until it is reviewed, and cannot do it twice', async ({
  campus,
}) => {
  const { admin, mei, omar } = await openSquare(campus);
  const [jun, ana] = [await campus.addMember('Jun'), await campus.addMember('Ana')];
  const post = await writePost(mei, 'Party');
  const report = async (...people) => {
    for (const person of people) await person.call(routes.report, on(post, spam));
  };
  const reported = () => admin.call(routes.reviewQueue, { query: { queue: 'reported' } });

  await expect(report(mei)).rejects.toThrow(/your own/);
  await report(omar, omar, omar, jun);
  expect(await feedTitles(ana)).toEqual(['Party']);
  await report(ana);
  expect(await feedTitles(ana)).toEqual([]);
  expect((await reported()).items).toMatchObject([{ status: 'hidden', reportCount: 3 }]);

  await admin.call(routes.approvePost, on(post));
  await report(omar, jun, ana);
  expect(await feedTitles(ana)).toEqual(['Party']);
  expect(await reported()).toMatchObject({ items: [], reported: 0 });
});

test("another school's admin can neither see nor review anything", async ({ campus }) => {
  const { mei, omar } = await openSquare(campus);
  const outsider = await addAdmin(campus, { schoolId: await campus.addSchool('Other') });
  const post = await writePost(mei, 'Party');
  const comment = await writeComment(omar, post, 'Hi');
  await omar.call(routes.report, on(post, spam));

  const queue = await outsider.call(routes.reviewQueue, { query: { queue: 'reported' } });
  expect(queue).toMatchObject({ items: [], reported: 0 });
  expect((await outsider.attempt(routes.takeDownPost, on(post, spam))).status).toBe(404);
  expect((await outsider.attempt(routes.takeDownComment, on(comment, spam))).status).toBe(404);
});

test("a moderator hides comments on the account's posts only", async ({ campus }) => {
  const { admin, mei, omar } = await openSquare(campus);
  const { orgId, editor, moderator } = await openLibrary(campus, admin, mei);
  const post = await writePost(editor, 'Late opening', { orgId });
  const comment = await writeComment(omar, post, 'Rude');
  const elsewhere = await writeComment(omar, await writePost(mei, 'Hello'), 'Hi');
  const hide = async (caller, target, hidden = true) =>
    (await caller.attempt(routes.hideComment, on(target, { hidden }))).status;

  expect([await hide(editor, comment), await hide(moderator, elsewhere)]).toEqual([403, 403]);
  expect(await hide(moderator, comment)).toBe(200);
  expect(await commentsFor(mei, post)).toEqual([]);
  expect(await commentsFor(omar, post)).toEqual(['hidden']);
  expect((await mei.call(routes.post, on(post))).post.commentCount).toBe(0);
  expect(await hide(moderator, comment, false)).toBe(200);
  expect(await commentsFor(mei, post)).toEqual(['visible']);

  await admin.call(routes.takeDownComment, on(comment, spam));
  expect(await hide(moderator, comment, false)).toBe(422);
  expect(await commentsFor(mei, post)).toEqual([]);
  expect(await noticesOf(omar)).toEqual(['Your comment was removed by the school: Spam']);
});
