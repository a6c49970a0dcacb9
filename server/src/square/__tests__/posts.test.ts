import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { squareRoutes as routes } from '@campus/contract/square';
import { uploadRoutes } from '@campus/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { eventually } from '../../testing/eventually';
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

async function upload(member) {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const file = await sharp({ create }).png().toBuffer();
  const { url } = await member.call(uploadRoutes.upload, { file });
  return { url, id: url.split('/').at(-1) };
}

test('the feed holds square posts and followed accounts, inside one school', async ({ campus }) => {
  const { admin, mei, omar } = await openSquare(campus);
  const { orgId, editor } = await openLibrary(campus, admin, mei);
  const stranger = await campus.addMember('Sam', { schoolId: await campus.addSchool('Other') });
  const post = await writePost(omar, 'Lost keys');
  campus.advanceClock(1000);
  await writePost(editor, 'Late opening', { orgId });

  expect(await feedTitles(mei)).toEqual(['Late opening', 'Lost keys']);
  expect(await feedTitles(omar)).toEqual(['Lost keys']);
  expect((await omar.call(routes.orgPosts, on({ id: orgId }))).items).toHaveLength(1);
  expect(await feedTitles(stranger)).toEqual([]);
  expect((await stranger.attempt(routes.post, on(post))).status).toBe(404);
});

test('pages give every post once, even as new ones arrive', async ({ campus }) => {
  const { mei } = await openSquare(campus);
  const posts = await Promise.all(Array.from({ length: 35 }, (_, n) => writePost(mei, `#${n}`)));
  const first = await mei.call(routes.feed);
  campus.advanceClock(1000);
  await writePost(mei, 'Newer');
  const second = await mei.call(routes.feed, { query: { cursor: first.nextCursor! } });

  expect(second.nextCursor).toBeNull();
  const idsOf = list => list.map(post => post.id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(posts));
});

test('a body keeps its formatting and loses whatever could run', async ({ campus }) => {
  const { mei } = await openSquare(campus);
  const post = await writePost(mei, '<b>Title</b>', {
    bodyHtml:
      '<p onclick="x()"><b>1 &lt; 2</b> &amp; <a href=" javascript:x()">a</a></p>' +
      '<script>x()</script><img src=x onerror="x()">' +
      '<ul><li><a href="https://a.example/" onfocus="x()">b</a></li></ul>',
  });
  expect(post).toMatchObject({
    title: '<b>Title</b>',
    excerpt: '1 < 2 & a b',
    bodyHtml:
      '<p><strong>1 &lt; 2</strong> &amp; a</p><ul><li><a href="https://a.example/">b</a></li></ul>',
  });
});

test('a post past a limit is refused with the cause', async ({ campus }) => {
  const { mei, omar } = await openSquare(campus);
  const { url } = await upload(omar);
  for (const [fields, cause] of [
    [{ title: ' ' }, /title cannot be empty/],
    [{ title: 'x'.repeat(81) }, /at most 80/],
    [{ bodyHtml: 'x'.repeat(20_001) }, /at most 20,000/],
    [{ images: Array(10).fill(url) }, /at most 9 images/],
    [{ images: [url] }, /one that you uploaded/],
    [{ event: { startsAt: Date.now(), place: '' } }, /place cannot be empty/],
    [{ sendNotice: true }, /Only an organisation/],
  ] as const) {
    const body = { id: randomUUID(), title: 'Title', ...fields };
    expect(await mei.attempt(routes.createPost, { body })).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(cause) },
    });
  }
  expect(await feedTitles(mei)).toEqual([]);
});

test('only owners and editors post as an account, and a retry lands once', async ({ campus }) => {
  const { admin, mei } = await openSquare(campus);
  const { orgId, editor, moderator } = await openLibrary(campus, admin, mei);
  const body = { id: randomUUID(), orgId, title: 'Closed today', sendNotice: true };

  expect((await mei.attempt(routes.createPost, { body })).status).toBe(403);
  expect((await moderator.attempt(routes.createPost, { body })).status).toBe(403);
  await Promise.all([1, 2].map(() => editor.call(routes.createPost, { body })));
  expect(await feedTitles(mei)).toEqual(['Closed today']);
  expect(await noticesOf(mei)).toEqual(['Closed today']);
});

test("a post's images are as open as the post", async ({ campus }) => {
  const { admin, mei, omar } = await openSquare(campus, true);
  const image = await upload(mei);
  const post = await writePost(mei, 'Sunset', { images: [image.url] });
  const statusFor = async reader => (await reader.attempt(uploadRoutes.download, on(image))).status;

  expect([await statusFor(admin), await statusFor(omar)]).toEqual([200, 404]);
  await admin.call(routes.approvePost, on(post));
  expect(await statusFor(omar)).toBe(200);
  await admin.call(routes.takeDownPost, on(post, { reason: 'No consent' }));
  expect(await statusFor(omar)).toBe(404);
});

test('deleting a post removes its text, images and notice for good', async ({ campus }) => {
  const { admin, mei } = await openSquare(campus);
  const { orgId, editor } = await openLibrary(campus, admin, mei);
  const body = {
    ...{ id: randomUUID(), orgId, sendNotice: true, images: [(await upload(editor)).url] },
    ...{ title: 'Secret', bodyHtml: '<p>Secret</p>', event: { startsAt: 1, place: 'Secret' } },
  };
  await editor.call(routes.createPost, { body });

  expect((await mei.attempt(routes.deletePost, on(body))).status).toBe(403);
  await editor.call(routes.deletePost, on(body));
  await editor.attempt(routes.createPost, { body });

  expect(await feedTitles(mei)).toEqual([]);
  expect((await editor.call(routes.myPosts)).items).toEqual([]);
  for (const table of ['posts', 'messages'] as const) {
    const rows = await campus.ctx.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain('Secret');
  }
  await eventually('the file to go', async () => !(await readdir(campus.ctx.uploadsDir)).length);
});

test('a like counts once, and can be taken back', async ({ campus }) => {
  const { mei, omar } = await openSquare(campus);
  const post = await writePost(mei, 'Hello');
  for (const fan of [mei, omar, omar]) await fan.call(routes.like, on(post, { liked: true }));
  expect((await omar.call(routes.post, on(post))).post).toMatchObject({
    likeCount: 2,
    liked: true,
  });
  await omar.call(routes.like, on(post, { liked: false }));
  expect((await omar.call(routes.feed)).items).toMatchObject([{ likeCount: 1, liked: false }]);
});

test('answers come first across pages, and only a question takes them', async ({ campus }) => {
  const { mei, omar } = await openSquare(campus);
  const question = await writePost(mei, 'Where is Hall B?', { isQuestion: true });
  await writeComment(omar, question, 'Behind the library', { isAnswer: true });
  await Promise.all(Array.from({ length: 31 }, (_, n) => writeComment(omar, question, `#${n}`)));
  const first = await mei.call(routes.comments, on(question));
  const query = { cursor: first.nextCursor! };
  const second = await mei.call(routes.comments, { ...on(question), query });

  expect(first.items[0]).toMatchObject({ body: 'Behind the library', isAnswer: true });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(32);
  const plain = await writePost(mei, 'Hello');
  await expect(writeComment(omar, plain, 'Yes', { isAnswer: true })).rejects.toThrow(/question/);
});

test('a comment lands once, and only its author deletes it', async ({ campus }) => {
  const { mei, omar } = await openSquare(campus);
  const post = await writePost(mei, 'Hello');
  const comment = await writeComment(omar, post, 'Hi');
  await writeComment(omar, post, 'Hi', comment);
  expect((await omar.call(routes.myComments)).items).toMatchObject([{ postTitle: 'Hello' }]);

  expect((await mei.attempt(routes.deleteComment, on(comment))).status).toBe(403);
  await omar.call(routes.deleteComment, on(comment));
  expect(await campus.ctx.db.selectFrom('comments').selectAll().execute()).toEqual([]);
});
