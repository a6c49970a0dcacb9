import { accountRoutes } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { groupRoutes } from '@campus/contract/groups';
import { DAY, MINUTE } from '@campus/contract/time';
import { expect } from 'vitest';
import { openContext } from '../../context';
import { removeMembers } from '../../messages/membership';
import { sendOrgNotice } from '../../messages/notices';
import { readSettings } from '../../settings';
import { TEST_PASSWORD } from '../../testing/seed';
import { test } from '../../testing/test';
import { readJournal } from '../journal';

test('a socket needs the live token of a verified member', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  await expect(campus.client().connect()).rejects.toThrow('unauthorised');
  await expect(campus.client('made-up').connect()).rejects.toThrow('unauthorised');
  campus.advanceClock(31 * DAY);
  await expect(ann.connect()).rejects.toThrow('unauthorised');
});

test("signing out closes that session's sockets and no others", async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const body = { email: ann.email, password: TEST_PASSWORD };
  const laptop = campus.client((await campus.client().call(accountRoutes.signIn, { body })).token);
  const [onPhone, onLaptop] = await Promise.all([ann.connect(), laptop.connect()]);

  await laptop.call(accountRoutes.signOut);

  await expect.poll(() => onLaptop.socket.connected).toBe(false);
  await ann.send(await campus.addGroup('Notes', ann, []), 'still here');
  expect(await onPhone.waitFor('message:new')).toMatchObject({ body: 'still here' });
});

test("a removed member's open socket gets nothing more", async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const [group, other] = [
    await campus.addGroup('Lab', ann, [bo]),
    await campus.addGroup('Other', ann, [bo]),
  ];
  const live = await bo.connect();

  await campus.ctx.write(tx => removeMembers(tx, group, [bo.id]));
  await ann.send(group, 'private');
  await ann.send(other, 'open');

  await live.waitFor('message:new');
  expect(live.received('message:new')).toMatchObject([{ body: 'open' }]);
  expect(live.received('conversation:removed')).toMatchObject([{ conversationId: group }]);
});

test("a group that has a member's id shares no events with that member", async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const [annsNotes, bosNotes] = [
    await campus.addGroup('Notes', ann, []),
    await campus.addGroup('Notes', bo, []),
  ];
  await ann.call(groupRoutes.create, { body: { id: bo.id, type: 'custom', name: 'Lab' } });
  const [annLive, boLive] = await Promise.all([ann.connect(), bo.connect()]);

  await ann.send(bo.id, 'for the group');
  await bo.send(bosNotes, 'mine');
  await bo.call(conversationRoutes.markRead, { params: { id: bosNotes }, body: { seq: 1 } });
  await ann.send(annsNotes, 'last');

  await boLive.waitFor('conversation:position');
  await annLive.waitFor('message:new', message => message.body === 'last');
  expect(boLive.received('message:new')).toMatchObject([{ body: 'mine' }]);
  expect(annLive.received('conversation:position')).toEqual([]);
});

test('what another process writes reaches open sockets, in order', async ({ campus }) => {
  const [editor, ann] = await Promise.all([campus.addMember('Ed'), campus.addMember('Ann')]);
  const channel = await campus.addChannel('Library', editor, [ann]);
  const live = await ann.connect();
  const command = await openContext(readSettings(campus.env));

  await command.write(tx => sendOrgNotice(tx, channel, editor.id, { body: 'first' }));
  await editor.send(channel, 'second', { kind: 'app' });
  await command.write(tx => sendOrgNotice(tx, channel, editor.id, { body: 'third' }));
  await command.close();

  await live.waitFor('message:new', message => message.seq === 3);
  expect(live.received('message:new').map(message => message.body)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('the journal is pruned, and a reader that needed the pruned part is told so', async ({
  campus,
}) => {
  const ann = await campus.addMember('Ann');
  const { revision } = await ann.send(await campus.addGroup('Notes', ann, []), 'hello');
  expect(await readJournal(campus.ctx.db, revision - 1, revision)).toMatchObject([
    { message: { body: 'hello' } },
  ]);

  campus.advanceClock(5 * MINUTE);
  await campus.runDueJobs();

  expect(await readJournal(campus.ctx.db, revision - 1, revision)).toEqual([{ type: 'missed' }]);
});

/** Resolves once the queue of writes stands still, with the function that lets it go on. */
const holdWrites = campus =>
  new Promise(held => void campus.ctx.write(() => new Promise(release => held(release))));

test('a send overtakes a waiting read mark, and nothing overtakes a send', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const conversationId = await campus.addGroup('Notes', ann, []);
  const live = await ann.connect();
  const release = await holdWrites(campus);
  const id = crypto.randomUUID();

  const earlier = live.emit('conversation:read', { conversationId, seq: 0 });
  expect(await live.emit('message:send', { conversationId })).toMatchObject({ status: 422 });
  const sent = live.emit('message:send', { id, conversationId, body: 'Hello' });
  const later = live.emit('message:read', { messageId: id });
  release();

  expect(await Promise.all([earlier, sent, later])).toMatchObject(Array(3).fill({ ok: true }));
});

test.for([
  [40, 900_000],
  [2000, 1],
])(
  'a socket that piles up %i events of %i bytes behind a waiting one is closed',
  async ([count, bytes], { campus }) => {
    const ann = await campus.addMember('Ann');
    const conversationId = await campus.addGroup('Notes', ann, []);
    const live = await ann.connect();
    const release = await holdWrites(campus);

    live.socket.emit('message:send', { id: crypto.randomUUID(), conversationId, body: 'First' });
    for (let n = 0; n < count; n++) live.socket.emit('message:send', { body: 'x'.repeat(bytes) });

    await expect.poll(() => live.socket.connected).toBe(false);
    release();
  }
);
