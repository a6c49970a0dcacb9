import { accountRoutes } from '@campus/contract/accounts';
import { messageRoutes } from '@campus/contract/messages';
import { DAY, MINUTE, SECOND } from '@campus/contract/time';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { addMembers, removeMembers } from '../membership';
import { classroom, on } from './helpers';

const addresses = members => members.map(member => member.email).sort();

const DEFERRED = '451 4.7.1 Try again later';

async function courseWithAbsent(campus, count) {
  const teacher = await campus.addMember('Teacher', { role: 'staff' });
  const students = await Promise.all(range(count).map(n => campus.addMember(`Student ${n}`)));
  const group = await campus.addGroup('Course', teacher, students);
  const tracked = await teacher.send(group, 'Exam', { tracked: true });
  return { teacher, students, group, tracked };
}

/** The mail server refuses everyone's first mail with `reply`, and takes any later one. */
async function remindInVain(campus, count, reply = DEFERRED) {
  const { teacher, students, group, tracked } = await courseWithAbsent(campus, count);
  for (const { email } of students) campus.mailbox.refusals.set(email, reply);
  await teacher.call(messageRoutes.remind, on(tracked));
  await campus.restart(async () => campus.mailbox.refusals.clear());
  return { teacher, students, group, tracked };
}

async function mailedAfter(campus, ms) {
  campus.advanceClock(ms);
  await campus.runDueJobs();
  return campus.mailbox.mails.map(mail => mail.to).sort();
}

test('a reminder from staff is mailed, without its text, to the absent who allow it', async ({
  campus,
}) => {
  const { teacher, ann, bo, group } = await classroom(campus);
  const quiet = await campus.addMember('Quiet');
  await quiet.call(accountRoutes.updateMe, { body: { reminderEmails: false } });
  await campus.ctx.write(tx => addMembers(tx, group, [quiet.id]));
  const studentGroup = await campus.addGroup('Badminton', ann, [bo], 'custom');
  const connected = await ann.connect();

  await ann.call(messageRoutes.remind, on(await ann.send(studentGroup, 'Fees', { tracked: true })));
  await teacher.call(
    messageRoutes.remind,
    on(await teacher.send(group, 'Secret room', { tracked: true }))
  );

  await connected.waitFor('conversation:changed', change => change.conversationId === group);
  const mail = await campus.mailbox.take(bo.email);
  expect(mail.subject).toBe('Please read a message from Prof. Chen in Algorithms');
  expect(mail.text).not.toContain('Secret');
  expect(campus.mailbox.mails).toEqual([]);
});

test('mails that could not be sent outlive a restart, and go out once', async ({ campus }) => {
  const { students } = await remindInVain(campus, 12);
  expect(campus.mailbox.mails).toEqual([]);

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual(addresses(students));
  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual(addresses(students));
});

test('a waiting mail is dropped for those who since read, left, connected or opted out', async ({
  campus,
}) => {
  const { students, group, tracked } = await remindInVain(campus, 5);
  const [reads, leaves, connects, optsOut, absent] = students;

  await reads.call(messageRoutes.markSeen, on(tracked));
  await campus.ctx.write(tx => removeMembers(tx, group, [leaves.id]));
  await connects.connect();
  await optsOut.call(accountRoutes.updateMe, { body: { reminderEmails: false } });

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual([absent.email]);
});

test('a waiting mail is dropped with its message', async ({ campus }) => {
  const { teacher, tracked } = await remindInVain(campus, 1);

  await teacher.call(messageRoutes.remove, on(tracked));

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual([]);
});

test('a mail is given up after a day', async ({ campus }) => {
  await remindInVain(campus, 1);

  expect(await mailedAfter(campus, DAY)).toEqual([]);
});

test('an address that the mail server does not know is tried once', async ({ campus }) => {
  await remindInVain(campus, 1, '550 5.1.1 User unknown');

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual([]);
});

test('mails wait while the mail server denies relaying', async ({ campus }) => {
  const { students } = await remindInVain(campus, 3, '554 5.7.1 Relay access denied');

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual(addresses(students));
});

test('deferred addresses do not hold up the mails behind them', async ({ campus }) => {
  const deferred = await courseWithAbsent(campus, 25);
  const other = await courseWithAbsent(campus, 1);
  for (const { email } of deferred.students) campus.mailbox.refusals.set(email, DEFERRED);

  await deferred.teacher.call(messageRoutes.remind, on(deferred.tracked));
  campus.advanceClock(SECOND);
  await other.teacher.call(messageRoutes.remind, on(other.tracked));

  expect(await mailedAfter(campus, 0)).toEqual(addresses(other.students));
});

test('a mail that the mail server scans for long goes out once', async ({ campus }) => {
  const { teacher, students, tracked } = await courseWithAbsent(campus, 1);
  campus.mailbox.scanMs = 11 * SECOND;

  await teacher.call(messageRoutes.remind, on(tracked));
  await campus.runDueJobs();

  expect(await mailedAfter(campus, 5 * MINUTE)).toEqual(addresses(students));
});
