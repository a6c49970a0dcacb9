import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { DAY, HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { pickShown } from '../views/shelf';
import { classroom, deviceOf, flood, notify, test } from './support/campus';

const titles = rows => rows.map(row => row.title);
const texts = items => items.map(item => item.text);

test('unread notices come first, then my pins, then the latest', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const quiet = await campus.addGroup('Café Théâtre', ann, [ben], 'custom');
  await campus.addChannel('Empty', teacher, [ben]);
  await ann.call(conversationRoutes.openDirect, { body: { userId: ben.id } });
  await notify(teacher, channel, 'open late');
  campus.advanceClock(1000);
  await flood(campus, ann, group, 50);
  const phone = await deviceOf(campus, ben);

  expect(titles(phone.rows())).toEqual(['Library', 'Algorithms', 'Café Théâtre']);
  expect(titles(phone.rows('app'))).toEqual(['Library']);
  expect(titles(phone.rows('chat'))).toEqual(['Algorithms', 'Café Théâtre']);
  expect(titles(phone.rows('all', ' THEATRE  cafe'))).toEqual(['Café Théâtre']);

  phone.actions.pinConversation(quiet, true);
  expect(titles(phone.rows())).toEqual(['Library', 'Café Théâtre', 'Algorithms']);
  phone.actions.markRead(channel);
  expect(titles(phone.rows())).toEqual(['Café Théâtre', 'Algorithms', 'Library']);
});

test('an editor finds their empty channel under All, and may write to it', async ({ campus }) => {
  const { teacher, ben, channel } = await classroom(campus);
  const [desk, phone] = [await deviceOf(campus, teacher), await deviceOf(campus, ben)];
  expect(titles(desk.rows())).toContain('Library');
  await expect(phone.actions.send(channel, { text: 'hi' })).rejects.toThrow('owners and editors');

  await desk.actions.send(channel, { text: 'Closed on Monday', pin: {} });
  await expect
    .poll(() => phone.shelf('app'))
    .toMatchObject([{ text: 'Closed on Monday', seen: false }]);
  expect(phone.thread(channel).newestPin).toMatchObject({ kind: 'app', senderName: 'Library' });
});

test('a row previews a failure, a draft, a queued message or the last one', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await ann.send(group, 'lunch\n  anyone?');
  const phone = await deviceOf(campus, ben);
  const preview = () => phone.thread(group).row.preview;
  expect(preview()).toEqual({ kind: 'message', sender: 'Ann', text: 'lunch anyone?' });

  phone.goOffline();
  await phone.actions.send(group, { text: '', imageUri: 'local-image:a' });
  expect(preview()).toMatchObject({ kind: 'queued', text: 'Photo' });
  phone.actions.saveDraft(group, { text: 'I can', tracked: false });
  expect(preview()).toMatchObject({ kind: 'draft', text: 'I can' });
  phone.clock.advance(DAY);
  expect(preview()).toMatchObject({ kind: 'failed', text: 'Photo' });
});

test('only the row that changed is a new object', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  await notify(teacher, channel, 'open late', { pin: {} });
  const phone = await deviceOf(campus, ben);
  const [row, item] = [phone.thread(channel).row, phone.shelf()[0]];

  await ann.send(group, 'hello');
  phone.engine.replica.mark = undefined;
  await phone.settle();
  expect(phone.counts(group).red).toBe(1);
  expect(phone.thread(channel).row).toBe(row);
  expect(phone.shelf()[0]).toBe(item);
});

test('the shelf puts unseen before seen, staff before students, then the newest', async ({
  campus,
}) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const club = await campus.addGroup('Badminton', ann, [ben], 'custom');
  for (const send of [
    () => teacher.send(group, 'old tracked', { tracked: true }),
    () => teacher.send(group, 'tracked and pinned', { tracked: true, pin: {} }),
    () => teacher.send(group, 'new tracked', { tracked: true }),
    () => ann.send(club, 'from a student', { tracked: true }),
    () => notify(teacher, channel, 'seen pin', { pin: {} }),
  ]) {
    campus.advanceClock(1000);
    await send();
  }
  const phone = await deviceOf(campus, ben);
  await phone.see(channel, 1);

  expect(texts(phone.shelf())).toEqual([
    'new tracked',
    'tracked and pinned',
    'old tracked',
    'from a student',
    'seen pin',
  ]);
  expect(texts(pickShown(phone.shelf()))).toEqual(['new tracked', 'from a student', 'seen pin']);
  expect(texts(pickShown(phone.shelf('chat')))).toEqual([
    'new tracked',
    'tracked and pinned',
    'from a student',
  ]);
});

test('a pin can be dismissed once seen, kept for myself, and ends on its date', async ({
  campus,
}) => {
  const { teacher, ben, channel } = await classroom(campus);
  const notice = await notify(teacher, channel, 'register now', {
    pin: { until: Date.now() + HOUR },
  });
  await notify(teacher, channel, 'fees are due', { pin: { until: Date.now() + HOUR } });
  const [phone, tablet] = [await deviceOf(campus, ben), await deviceOf(campus, ben)];
  expect(phone.shelf().map(item => item.removable)).toEqual([false, false]);

  phone.goOffline();
  await phone.see(channel, notice.seq);
  phone.actions.removeFromShelf(notice);
  expect(texts(phone.shelf())).toEqual(['fees are due']);
  phone.goOnline();
  await expect.poll(() => texts(tablet.shelf())).toEqual(['fees are due']);

  tablet.actions.keepMessage(notice, true);
  await expect.poll(() => phone.shelf().map(item => item.reason)).toEqual(['pinned', 'kept']);
  phone.clock.advance(HOUR);
  expect(texts(phone.shelf())).toEqual(['register now']);
  expect(phone.thread(channel).newestPin).toBeNull();
  expect(phone.refusals).toEqual([]);
});

test('pinning changes no count, and deleting a message unpins it', async ({ campus }) => {
  const { teacher, ann, ben, group } = await classroom(campus);
  const message = await ann.send(group, 'the slides');
  const [desk, phone] = [await deviceOf(campus, teacher), await deviceOf(campus, ben)];
  desk.actions.pinMessage(message);
  expect(desk.thread(group).newestPin?.id).toBe(message.id);

  await expect.poll(() => texts(phone.shelf())).toEqual(['the slides']);
  expect(phone.counts(group)).toEqual({ red: 1, grey: 0, amber: 0 });
  await ann.call(messageRoutes.remove, { params: { id: message.id } });
  await expect.poll(() => phone.shelf()).toEqual([]);
});

test('a change that the server refuses is undone, and I am told why', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const message = await ann.send(group, 'typo');
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  phone.actions.deleteMessage(message);
  expect(phone.texts(group)).toEqual(['(deleted)']);

  campus.advanceClock(DAY + 1000);
  phone.goOnline();
  await phone.settle();
  expect(phone.texts(group)).toEqual(['typo']);
  expect(phone.refusals).toEqual([expect.stringMatching(/not deleted.*24 hours/)]);
  expect(phone.actions.rightsFor(message).delete).toBe(false);
});

test('of several offline changes to one setting, only the last is sent', async ({ campus }) => {
  const { ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.goOffline();
  phone.actions.mute(group, HOUR);
  phone.actions.unmute(group);
  phone.actions.mute(group, 'forever');
  await phone.restart();
  phone.goOnline();
  await phone.settle();

  expect(phone.thread(group).row.muted).toBe(true);
  expect(phone.network.requested.filter(path => path === '/conversations/:id')).toHaveLength(1);
  await expect.poll(() => phone.storage.keys('/change/')).toEqual([]);
});

test('each role is offered the actions that the server allows it', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const chat = await ann.send(group, 'chat');
  const tracked = await teacher.send(group, 'tracked', { tracked: true });
  const notice = await notify(teacher, channel, 'notice');
  const offered = async member => {
    const { actions } = await deviceOf(campus, member);
    return [chat, tracked, notice].map(message =>
      Object.entries(actions.rightsFor(message)).flatMap(([name, may]) => (may ? [name] : []))
    );
  };
  expect(await offered(ben)).toEqual([[], ['keep'], ['keep']]);
  expect(await offered(ann)).toEqual([['delete'], ['keep'], ['keep']]);
  expect(await offered(teacher)).toEqual([
    ['pin'],
    ['delete', 'pin', 'keep', 'readDetail', 'remind'],
    ['delete', 'pin', 'keep'],
  ]);
});
