import { randomUUID } from 'node:crypto';
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { startCampus } from '../../testing/campus';
import { test } from '../../testing/test';

const bodiesIn = async (member, id) =>
  (await member.call(conversationRoutes.history, { params: { id } })).messages.map(m => m.body);

test('a message is acknowledged, delivered live and still there after a restart', async ({
  campus,
}) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const [annLive, boLive] = await Promise.all([ann.connect(), bo.connect()]);
  const { conversation } = await ann.call(conversationRoutes.openDirect, {
    body: { userId: bo.id },
  });
  expect(conversation).toMatchObject({ kind: 'direct', title: 'Bo', peer: { id: bo.id } });

  const id = randomUUID();
  annLive.socket.emit('message:send', {
    id,
    conversationId: conversation.id,
    kind: 'chat',
    body: 'Hi',
  });

  expect(await annLive.waitFor('message:ack')).toMatchObject({ id, state: 'sent' });
  expect(await boLive.waitFor('message:new')).toMatchObject({
    id,
    seq: 1,
    body: 'Hi',
    senderName: 'Ann',
  });
  await campus.restart();
  const { conversations } = await bo.call(conversationRoutes.list);
  expect(conversations).toMatchObject([{ id: conversation.id, title: 'Ann', unread: 1 }]);
  expect(await bodiesIn(bo, conversation.id)).toEqual(['Hi']);
});

test('messages sent without waiting keep their order, with numbers that have no gaps', async ({
  campus,
}) => {
  const members = await Promise.all(['Ann', 'Bo', 'Cy'].map(name => campus.addMember(name)));
  const conversationId = await campus.addGroup('Lab', members[0], members);
  const sockets = await Promise.all(members.map(member => member.connect()));
  const counts = [...Array(15).keys()].map(String);

  await Promise.all(
    sockets.flatMap(live =>
      counts.map(body => live.emit('message:send', { id: randomUUID(), conversationId, body }))
    )
  );

  await sockets[0].waitFor('message:new', message => message.seq === 45);
  const delivered = sockets[0].received('message:new');
  expect(delivered.map(message => message.seq)).toEqual([...Array(45).keys()].map(n => n + 1));
  for (const { id } of members) {
    expect(delivered.filter(m => m.senderId === id).map(m => m.body)).toEqual(counts);
  }
});

test("a repeated id is acknowledged again and stored once, but never as someone else's", async ({
  campus,
}) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const group = await campus.addGroup('Lab', ann, [bo]);
  const id = randomUUID();

  const copies = await Promise.all([1, 2, 3].map(() => ann.send(group, 'Once', { id })));
  copies.push(await ann.send(group, 'Changed', { id }));

  expect(copies.map(({ seq, body }) => [seq, body])).toEqual(Array(4).fill([1, 'Once']));
  const stolen = await bo.attempt(messageRoutes.send, {
    params: { id: group },
    body: { id, body: 'x' },
  });
  expect(stolen).toEqual({ status: 409, body: { message: 'Another message has that id.' } });
  expect(await bodiesIn(bo, group)).toEqual(['Once']);
});

test('a refused send fails alone, with its reason', async ({ campus }) => {
  const [owner, ann, stranger] = await Promise.all(['O', 'Ann', 'S'].map(n => campus.addMember(n)));
  const group = await campus.addGroup('Lab', owner, [ann]);
  const channel = await campus.addChannel('Library', owner, [ann]);
  const elsewhere = await campus.addGroup('Closed', stranger, []);
  const live = await ann.connect();

  for (const [change, reason] of [
    [{ kind: 'app' }, /Only an organisation account/],
    [{ conversationId: channel, kind: 'app' }, /owners and editors/],
    [{ conversationId: channel }, /owners and editors/],
    [{ conversationId: elsewhere }, /does not exist or is not open/],
    [{ conversationId: 'nonsense' }, /conversationId: not a valid id/],
    [{ tracked: true }, /owner and admins can track/],
    [{ pin: {} }, /owner and admins can pin/],
    [{ body: '  ' }, /needs text or an image/],
    [{ body: 'x'.repeat(4001) }, /at most 4,000 characters/],
    [{ body: 'a\0b' }, /NUL/],
    [{ body: { text: 1 } }, /must be text/],
    [{ imageUrl: 'https://elsewhere.example/a.jpg' }, /uploaded to this server/],
    [{ imageUrl: `/api/uploads/${randomUUID()}` }, /one that you uploaded/],
  ]) {
    const id = randomUUID();
    live.socket.emit('message:send', { id, conversationId: group, body: 'Hello', ...change });
    const ack = await live.waitFor('message:ack', found => found.id === id);
    expect(ack).toEqual({ id, state: 'failed', reason: expect.stringMatching(reason) });
  }
  for (const payload of [null, 7, 'text', []]) {
    expect(await live.emit('message:send', payload)).toMatchObject({ ok: false, status: 422 });
  }
  expect(await live.emit('constructor', {})).toMatchObject({ ok: false, status: 404 });

  expect((await ann.send(group, 'x'.repeat(4000))).seq).toBe(1);
});

test("an editor's notice carries the organisation's name and can be pinned as it is sent", async ({
  campus,
}) => {
  const [editor, ann] = await Promise.all([campus.addMember('Ed'), campus.addMember('Ann')]);
  const channel = await campus.addChannel('Library', editor, [ann]);

  const notice = await editor.send(channel, 'Open late', { kind: 'app', pin: {} });

  expect(notice).toMatchObject({ kind: 'app', senderName: 'Library', senderRole: 'organisation' });
  expect(notice.pin.until - notice.sentAt).toBe(7 * 24 * 3600_000);
  expect(await editor.call(conversationRoutes.reach, { params: { id: channel } })).toEqual({
    people: 1,
  });
  await expect(editor.send(channel, 'As myself')).rejects.toThrow(/only notices/);
});

test('a send past the rate limit stays queued and says when to try again', async ({
  onTestFinished,
}) => {
  const campus = await startCampus({ env: { SEND_RATE_LIMIT: '2' } });
  onTestFinished(campus.stop);
  const ann = await campus.addMember('Ann');
  const conversationId = await campus.addGroup('Lab', ann, []);
  const live = await ann.connect();

  for (const body of ['1', '2', '3'])
    await live.emit('message:send', { id: randomUUID(), conversationId, body });

  expect(live.received('message:ack')).toMatchObject([
    { state: 'sent' },
    { state: 'sent' },
    {
      state: 'queued',
      reason: expect.stringContaining('2 a minute'),
      retryAfterMs: expect.any(Number),
    },
  ]);
});

test('a request past the size of a JSON body is told the limit', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const group = await campus.addGroup('Notes', ann, []);

  await expect(ann.send(group, 'x'.repeat(300_000))).rejects.toThrow(/413.*256 KB/);
});
