import { accountRoutes } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { expect } from 'vitest';
import { storagePrefix } from '@/lib/storage-keys';
import {
  classroom,
  deviceOf,
  flood,
  newDevice,
  range,
  test,
  TEST_PASSWORD,
} from './support/campus';

test('a draft is back after the app is killed, and gone once sent', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const draft = { text: 'half a thou', tracked: false, imageUri: 'local-image:a' };
  phone.actions.saveDraft(group, draft);
  await new Promise(setImmediate);
  await phone.kill();
  await (await phone.launch()).settle();
  expect(phone.actions.draftOf(group)).toEqual(draft);

  await phone.actions.send(group, draft);
  await phone.restart();
  expect(phone.actions.draftOf(group)).toEqual({ text: '', tracked: false });
});

test('the next person to sign in sees and sends nothing of mine', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  await phone.actions.send(group, { text: "Ann's queued" });
  phone.actions.saveDraft(group, { text: "Ann's draft", tracked: false });
  await phone.close();

  const next = await deviceOf(campus, ben, { storage: phone.storage });
  expect(next.texts(group)).toEqual([]);
  expect(next.actions.draftOf(group).text).toBe('');
  expect(next.network.emitted).toEqual([]);
  await next.close();

  for (const { id } of [ann, ben]) {
    phone.storage.removeUnder(storagePrefix(id, 'cache'));
    phone.storage.removeUnder(storagePrefix(id, 'kept'));
  }
  expect(phone.storage.text).toBe('');
});

test('a tab that stops after another signed out writes nothing back', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const tab = await deviceOf(campus, ann);
  await tab.engine.cache.save();
  tab.clock.pause();
  await ben.send(group, 'private');
  await tab.actions.syncNow();
  tab.storage.values.clear();
  await tab.engine.stop();
  expect(tab.storage.text).toBe('');
});

test('an expired session costs the cache, and not the outbox, a draft or a deletion', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  await ben.send(group, 'cached text');
  const regretted = await ann.send(group, 'regretted');
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  phone.actions.deleteMessage(regretted);
  expect(phone.state.unsentCount).toBe(1);
  await phone.actions.send(group, { text: 'queued' });
  phone.actions.saveDraft(group, { text: 'draft', tracked: false });
  await ann.call(accountRoutes.signOut);
  phone.goOnline();
  await expect.poll(() => phone.unauthorised).toBe(true);
  await phone.close();
  phone.storage.removeUnder(storagePrefix(ann.id, 'cache'));
  expect(phone.storage.text).not.toMatch(/cached text|regretted/);

  const body = { email: ann.email, password: TEST_PASSWORD };
  const { token } = await campus.client().call(accountRoutes.signIn, { body });
  const again = await deviceOf(campus, { ...ann, token }, { storage: phone.storage });
  expect(again.texts(group)).toEqual(['cached text', '(deleted)', 'queued']);
  expect((await deviceOf(campus, ben)).texts(group)).not.toContain('regretted');
  expect(again.actions.draftOf(group).text).toBe('draft');
});

test('on a full device the cache gives way to the outbox and drafts', async ({ campus }) => {
  const { ann, ben, group, channel } = await classroom(campus);
  await flood(campus, ben, group, 30);
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  await phone.restart();
  phone.storage.capacity = phone.storage.text.length;

  await phone.actions.send(group, { text: 'x'.repeat(3000) });
  phone.actions.saveDraft(channel, { text: 'y'.repeat(3000), tracked: false });
  await phone.restart();
  phone.goOnline();
  await phone.settle();
  expect(phone.texts(group).at(-1)).toBe('x'.repeat(3000));
  expect(phone.actions.draftOf(channel).text).toHaveLength(3000);
  expect(phone.counts(group).red).toBe(30);
});

test('with no room at all, sending says so and keeps the text', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.storage.refuses = () => true;
  phone.actions.saveDraft(group, { text: 'precious', tracked: false });
  await expect(phone.actions.send(group, { text: 'precious' })).rejects.toThrow('no room');
  expect(phone.actions.draftOf(group).text).toBe('precious');
  expect(phone.texts(group)).toEqual([]);
});

test('the mark is not used when a conversation was not stored with it', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  await phone.restart();
  expect(phone.engine.replica.mark).toBeDefined();
  phone.storage.refuses = key => key.endsWith(group);
  await ben.send(group, 'must not be skipped');
  await phone.settle();

  phone.goOffline();
  await phone.restart();
  expect(phone.engine.replica.mark).toBeUndefined();
  phone.goOnline();
  expect((await phone.settle()).texts(group)).toEqual(['must not be skipped']);
});

test("a stale tab's copy under a fresh tab's mark is noticed", async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const fresh = await deviceOf(campus, ann);
  await fresh.restart();
  const [key] = fresh.storage.keys(`/cache/${group}`);
  const stale = fresh.storage.values.get(key)!;
  await ben.send(group, 'newer');
  await fresh.settle();
  await fresh.close();
  fresh.storage.values.set(key, stale);

  const third = await deviceOf(campus, ann, { storage: fresh.storage });
  expect(third.texts(group)).toEqual(['newer']);
});

test('unreadable storage is passed over', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await ben.send(group, 'hello');
  const phone = await deviceOf(campus, ann);
  await phone.close();
  for (const key of phone.storage.keys(group)) phone.storage.values.set(key, '{"conversation":');
  await (await phone.launch()).settle();
  expect(phone.texts(group)).toEqual(['hello']);
});

test('the cache stays within its cap, and still holds every count', async ({ campus }) => {
  const { ann, ben } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const groups = await Promise.all(range(1, 20).map(n => campus.addGroup(`G${n}`, ben, [ann])));
  await phone.settle();
  for (const id of groups) await flood(campus, ben, id, 40, '长'.repeat(3990));
  await expect.poll(() => phone.totals.chat).toBe(800);
  await phone.close();

  expect(Buffer.byteLength(phone.storage.text)).toBeLessThan(4_600_000);
  const cold = newDevice(campus, ann, { storage: phone.storage });
  cold.network.cut();
  const { conversations } = await ann.call(conversationRoutes.list);
  expect((await cold.launch()).totals.chat).toBe(
    conversations.reduce((sum, it) => sum + it.unread, 0)
  );
});
