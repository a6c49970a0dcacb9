import { conversationRoutes } from '@campus/contract/conversations';
import { serviceRoutes } from '@campus/contract/services';
import { DAY, HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { addAdmin, addCrowd } from '../../orgs/__tests__/support';
import { eventually } from '../../testing/eventually';
import { test } from '../../testing/test';
import { pushRecommendations } from '../pushes';
import { BOTH, CS3, rate, saveService } from './support';

const inDays = days => Date.now() + days * DAY;

const ranking = async member =>
  (await member.call(serviceRoutes.recommended)).services.map(
    ({ name, score }) => `${name} ${score}`
  );

async function noticesOf(member) {
  const [channel] = (await member.call(conversationRoutes.list)).conversations;
  if (!channel) return [];
  const { messages } = await member.call(conversationRoutes.history, {
    params: { id: channel.id },
  });
  return messages.map(message => message.body);
}

const allNotices = campus =>
  campus.ctx.db.selectFrom('messages').select('conversationId').execute();

test('the five best scores are recommended, ties by due date and then name', async ({ campus }) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei', CS3)];
  const grade = ['grade:3', 'major:Law'];
  await saveService(admin, 'Unrelated');
  await saveService(admin, 'b past', { targetTags: grade, dueAt: inDays(-1) });
  await saveService(admin, 'A undated', { targetTags: grade });
  await saveService(admin, 'Later', { targetTags: grade, dueAt: inDays(7) + HOUR });
  await saveService(admin, 'Soon', { dueAt: inDays(7) - HOUR });
  const id = await saveService(admin, 'Grant', {
    targetTags: [...BOTH, 'grade:3'],
    dueAt: inDays(3),
  });
  expect(await ranking(mei)).toEqual(['Grant 7', 'Soon 3', 'Later 2', 'A undated 2', 'b past 2']);
  expect((await mei.call(serviceRoutes.recommended)).services[0]).toMatchObject({
    sharedTags: BOTH,
    dueSoon: true,
  });

  await rate(mei, id, false);
  expect((await ranking(mei)).slice(0, 2)).toEqual(['Soon 3', 'Grant 2']);
  await rate(mei, id, true);
  expect((await ranking(mei))[0]).toBe('Grant 7');
});

test('a new or retagged service sends one notice to those who reach 4', async ({ campus }) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei', CS3)];
  const omar = await campus.addMember('Omar', { grade: 3, major: 'Law' });
  const foreigner = await campus.addMember('Sam', {
    ...CS3,
    schoolId: await campus.addSchool('Other'),
  });
  const socket = await mei.connect();
  const id = await saveService(admin, 'Lab', { targetTags: BOTH });
  expect(await socket.waitFor('message:new')).toMatchObject({
    kind: 'app',
    link: { kind: 'service', id },
  });
  expect(await noticesOf(omar)).toEqual([]);

  await saveService(admin, 'Lab', { id, targetTags: [] });
  await saveService(admin, 'Lab', { id, targetTags: [...BOTH, 'major:Law'] });
  for (const member of [mei, omar])
    expect(await noticesOf(member)).toEqual(['Recommended for you: Lab']);
  expect(await noticesOf(foreigner)).toEqual([]);
});

test('a due date that comes within a week sends the notice, unless marked not useful', async ({
  campus,
}) => {
  const admin = await addAdmin(campus);
  const [mei, omar] = [await campus.addMember('Mei', CS3), await campus.addMember('Omar', CS3)];
  const id = await saveService(admin, 'Grant', { targetTags: ['grade:3'], dueAt: inDays(10) });
  await rate(omar, id, false);
  await campus.runDueJobs();
  expect(await noticesOf(mei)).toEqual([]);
  for (const days of [4, 1]) {
    campus.advanceClock(days * DAY);
    await campus.runDueJobs();
    expect(await noticesOf(mei)).toEqual(['Grant is due in 6 days']);
  }
  expect(await noticesOf(omar)).toEqual([]);
});

test('hundreds of matching members each get exactly one notice', async ({ campus }) => {
  const admin = await addAdmin(campus);
  await addCrowd(campus, 400, CS3);
  await addCrowd(campus, 400, { grade: 1 });
  const id = await saveService(admin, 'Lab', { targetTags: BOTH });
  await saveService(admin, 'Lab', { id, targetTags: BOTH });
  await campus.restart();
  await campus.runDueJobs();
  await eventually('the notices', async () => (await allNotices(campus)).length >= 400);
  const notices = await allNotices(campus);
  expect(notices).toHaveLength(400);
  expect(new Set(notices.map(notice => notice.conversationId)).size).toBe(400);
});

test('newly tagged members are caught up, the overflow by the timed job', async ({ campus }) => {
  const admin = await addAdmin(campus);
  for (const name of ['Lab', 'Grant']) await saveService(admin, name, { targetTags: BOTH });
  const userIds = await addCrowd(campus, 100, CS3);
  await campus.ctx.write(tx => pushRecommendations(tx, campus.schoolId, userIds));
  expect((await allNotices(campus)).length).toBeLessThan(200);
  await campus.runDueJobs();
  await campus.ctx.write(tx => pushRecommendations(tx, campus.schoolId, userIds));
  expect(await allNotices(campus)).toHaveLength(200);
});

test('services page by name and by tag, and a removed one is gone', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const ids = [];
  for (let n = 10; n < 45; n++)
    ids.push(
      await saveService(admin, `S${n}`, {
        serviceTags: n < 12 ? ['Grades', 'grades ', 'apply'] : ['schedule'],
      })
    );
  const list = query => admin.call(serviceRoutes.list, { query });
  const first = await list({ tag: 'schedule' });
  const second = await list({ tag: 'schedule', cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(service => service.id)).toEqual(ids.slice(2));
  expect((await admin.call(serviceRoutes.tags)).tags).toEqual(['schedule', 'apply', 'grades']);

  await admin.call(serviceRoutes.remove, { params: { id: ids[0] } });
  expect((await list({ tag: 'GRADES' })).items).toMatchObject([
    { name: 'S11', serviceTags: ['grades', 'apply'] },
  ]);
  await expect(rate(admin, ids[0], true)).rejects.toThrow('404');
});

test('bad links and tags are refused, and another school cannot overwrite a service', async ({
  campus,
}) => {
  const admin = await addAdmin(campus);
  await expect(saveService(admin, 'X', { url: 'javascript:alert(1)' })).rejects.toThrow('http://');
  await expect(saveService(admin, 'X', { targetTags: ['CS'] })).rejects.toThrow('grade:3');
  const id = await saveService(admin, 'Ours');
  const foreigner = await addAdmin(campus, { schoolId: await campus.addSchool('Other') });
  await expect(saveService(foreigner, 'Theirs', { id })).rejects.toThrow('404');
  expect((await foreigner.attempt(serviceRoutes.remove, { params: { id } })).status).toBe(404);
  expect(await ranking(admin)).toEqual(['Ours 0']);
  expect(await ranking(foreigner)).toEqual([]);
});

test("the roster's tags come with their numbers of people", async ({ campus }) => {
  const admin = await addAdmin(campus);
  await addCrowd(campus, 3, CS3);
  await addCrowd(campus, 2, { ...CS3, suspended: 1 });
  expect((await admin.call(serviceRoutes.cohorts)).cohorts).toContainEqual({
    tags: [...BOTH, 'stage:undergrad'],
    people: 3,
  });
});
