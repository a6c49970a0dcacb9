import { peopleRoutes, splitMemberNumbers } from '@campus/contract/groups';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { refused } from './refused';
import { addClass, addEntries, addPeople, suspend } from './support';

const namesFor = async (member, q) =>
  (await member.call(peopleRoutes.search, { query: { q } })).items.map(p => p.displayName);

test('search finds any part of a name, in any case, order or script', async ({ campus }) => {
  const [me] = await addPeople(
    campus,
    'Mei Lin',
    'Élodie Örn',
    'Иван Петров',
    '张 伟',
    '王伟民',
    '100%_sure'
  );
  for (const [typed, found] of [
    ['EI l', ['Mei Lin']],
    ['lin mei', ['Mei Lin']],
    ['ｍｅｉ', ['Mei Lin']],
    ['élo öRN', ['Élodie Örn']],
    ['ПЕТ иван', ['Иван Петров']],
    ['张伟', ['张 伟']],
    ['伟民', ['王伟民']],
    ['%', ['100%_sure']],
    ['_', ['100%_sure']],
    ["\\ ' ß", []],
  ]) {
    expect(await namesFor(me, typed), String(typed)).toEqual(found);
  }
  expect(await me.attempt(peopleRoutes.search, { query: { q: 'a\0' } })).toEqual(
    refused(422, 'NUL')
  );
});

test('it shows verified members of my school, and what tells namesakes apart', async ({
  campus,
}) => {
  const student = await campus.addMember('Li Wei', { major: 'CS' });
  const teacher = await campus.addMember('Li Wei', { role: 'staff' });
  await suspend(campus, await campus.addMember('Li Wei'));
  await campus.addMember('Li Wei', { schoolId: await campus.addSchool('Other') });
  await addEntries(campus, ['LI1']);
  await addClass(campus, 'CS-1', null, [student.entryId, teacher.entryId]);

  const { body } = await student.attempt(peopleRoutes.search, { query: { q: 'li' } });
  const shared = { displayName: 'Li Wei', avatarUrl: null };
  expect(
    (body as { items: { role: string }[] }).items.sort((a, b) => a.role.localeCompare(b.role))
  ).toEqual([
    { ...shared, id: teacher.id, role: 'staff', major: null, className: null },
    { ...shared, id: student.id, role: 'student', major: 'CS', className: 'CS-1' },
  ]);
  expect(await namesFor(student, teacher.memberNo)).toEqual([]);
  const staff = await student.call(peopleRoutes.search, { query: { role: 'staff' } });
  expect(staff.items).toMatchObject([{ id: teacher.id }]);
});

test('pages hold each namesake once', async ({ campus }) => {
  const people = await addPeople(campus, ...Array(35).fill('Wang Fang'));
  const first = await people[0].call(peopleRoutes.search, { query: { q: 'wang' } });
  const second = await people[0].call(peopleRoutes.search, {
    query: { q: 'wang', cursor: first.nextCursor },
  });
  expect([first.items.length, second.nextCursor]).toEqual([30, null]);
  expect([...first.items, ...second.items].map(p => p.id).sort()).toEqual(
    people.map(p => p.id).sort()
  );
});

test('a list is read however it was pasted', () => {
  const pasted = '\ufeff0012345\r\n\r\n12345,\t"s7"； ２０２４、s7，0012345\u200b;\u00a0T-9\n';
  expect(splitMemberNumbers(pasted)).toEqual(['0012345', '12345', 'S7', '2024', 'T-9']);
  expect(splitMemberNumbers(' \n,')).toEqual([]);
});

test('staff learn which numbers are unknown, and students learn nothing', async ({ campus }) => {
  const [teacher, student, gone] = await addPeople(campus, 'Dr Ada', 'Bo', 'Cy');
  const outsider = await campus.addMember('Far', { schoolId: await campus.addSchool('Other') });
  await addEntries(campus, ['0012345']);
  await suspend(campus, gone);
  const unknown = ['12345', gone.memberNo, outsider.memberNo];
  const body = { memberNos: ['0012345', student.memberNo.toLowerCase(), ...unknown] };

  expect(await teacher.attempt(peopleRoutes.checkNumbers, { body })).toEqual({
    status: 200,
    body: { found: ['0012345', student.memberNo], unknown },
  });
  expect(await student.attempt(peopleRoutes.checkNumbers, { body })).toEqual(refused(403, 'staff'));
  expect(await student.attempt(peopleRoutes.classes)).toEqual(refused(403, 'staff'));
});

test('a list pages past the longest names', async ({ campus }) => {
  const people = await addPeople(campus, ...Array<string>(31).fill('名'.repeat(100)));

  const first = await people[0].call(peopleRoutes.search, { query: {} });
  const query = { cursor: first.nextCursor };

  expect((await people[0].call(peopleRoutes.search, { query })).items).toHaveLength(1);
});
