import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { accountRoutes } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { TEST_PASSWORD } from '../server/src/testing/seed';
import { test } from '../server/src/testing/test';
import { addGroupOf, startChatter } from './support/chatter';
import { serve } from './support/program';

const onLinux = test.runIf(process.platform === 'linux');

test('kill -9, twenty times', { timeout: 400_000 }, async ({ campus }) => {
  const group = await addGroupOf(campus, 4);
  await campus.halt();
  let server = await serve(campus);
  const chatter = await startChatter([server.url], group);

  for (let kill = 0; kill < 20; kill++) {
    await chatter.progress();
    await server.stop('SIGKILL');
    server = await serve(campus);
    // Spares the test the wait before each device's next attempt.
    for (const { device } of chatter.talkers) device.clock.advance(4000);
  }

  await chatter.progress();
  await chatter.expectNothingLost();
});

test('SIGTERM answers what it accepted and exits with 0', async ({ campus }) => {
  const group = await addGroupOf(campus, 4);
  await campus.halt();
  const server = await serve(campus);
  const chatter = await startChatter([server.url], group);
  await chatter.progress();

  expect(await server.stop('SIGTERM')).toBe(0);

  await expect
    .poll(() => chatter.talkers.some(({ device }) => device.engine.connection.connected))
    .toBe(false);
  const acknowledged = chatter.talkers.flatMap(talker => talker.acknowledged).length;
  await serve(campus, { PORT: '0' }).then(async elsewhere => {
    const history = { params: { id: group.group } };
    const client = campus.client(group.members[0].token, elsewhere.url);
    expect((await client.call(conversationRoutes.history, history)).lastSeq).toBe(acknowledged);
    await elsewhere.stop();
  });
  await serve(campus);
  await chatter.progress();
  await chatter.expectNothingLost();
});

test('SIGTERM waits for a request under way, and for no silent client', async ({ campus }) => {
  const admin = await campus.addMember('Admin', { role: 'staff', isAdmin: true });
  const group = await campus.addGroup('Office', admin, []);
  await campus.halt();
  const server = await serve(campus);
  const { port } = new URL(server.url);
  (await admin.connect()).socket.io.engine.transport.ws.pause();
  const mute = connect(port, '127.0.0.1').on('error', () => undefined);
  await once(mute, 'connect');
  const live = await admin.connect();
  const slow = request(`${server.url}/api/conversations/${group}/messages`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  await expect.poll(() => live.socket.connected).toBe(false);
  const [response] = await once(
    slow.end(JSON.stringify({ id: randomUUID(), body: 'Last word' })),
    'response'
  );

  expect(await json(response)).toMatchObject({ message: { body: 'Last word' } });
  expect(await exited).toBe(0);
});

onLinux('while the disk refuses writes, sends wait and reads go on', async ({ campus }) => {
  const group = await addGroupOf(campus, 3);
  const [member] = group.members;
  await campus.halt();
  const server = await serve(campus);
  const limitFiles = size =>
    execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${size}:`]);
  const chatter = await startChatter([server.url], group);
  await chatter.progress();

  limitFiles(1);
  const send = { params: { id: group.group }, body: { id: randomUUID(), body: 'private words' } };
  expect((await member.attempt(messageRoutes.send, send)).status).toBe(503);
  expect((await member.call(conversationRoutes.list)).conversations).toHaveLength(1);
  await expect
    .poll(() => chatter.talkers.every(({ device }) => device.engine.outbox.all().length === 3))
    .toBe(true);
  limitFiles('unlimited');

  await chatter.progress();
  await chatter.expectNothingLost();
  expect(server.output()).toMatch(/not taking writes.*takes writes again/s);
  expect(server.output()).not.toContain('private words');
});

test('with SMTP down chat goes on, Verify says so, and the log keeps no secret', async ({
  campus,
}) => {
  const teacher = await campus.addMember('Teacher', { role: 'staff' });
  const absent = await campus.addMember('Absent');
  const course = await campus.addGroup('Course', teacher, [absent]);
  const entry = {
    schoolId: campus.schoolId,
    memberNo: 'N1',
    realName: 'Nia',
    email: 'nia@test.example',
  };
  await campus.ctx.write(tx =>
    tx.db
      .insertInto('roster_entries')
      .values({ ...entry, id: randomUUID(), role: 'student' })
      .execute()
  );
  const group = await addGroupOf(campus, 2);
  await campus.halt();
  const server = await serve(campus);
  const chatter = await startChatter([server.url], group);
  const credentials = { email: 'nia@home.example', password: TEST_PASSWORD };
  const { token } = await campus.client().call(accountRoutes.signUp, { body: credentials });
  const verify = { body: { school: campus.schoolId, memberNo: 'N1', realName: 'Nia' } };
  await campus.client(token).call(accountRoutes.startVerify, verify);
  const code = await campus.mailbox.takeCode(entry.email);

  await campus.mailbox.close();

  expect(await campus.client(token).attempt(accountRoutes.startVerify, verify)).toMatchObject({
    status: 503,
    body: { message: expect.stringMatching(/mail/) },
  });
  const tracked = await teacher.send(course, 'private words', { tracked: true });
  await teacher.call(messageRoutes.remind, { params: { id: tracked.id } });
  await expect.poll(server.output).toContain('A reminder mail was not sent');
  await chatter.progress();
  await chatter.expectNothingLost();
  for (const secret of [token, teacher.token, TEST_PASSWORD, 'private words']) {
    expect(server.output()).not.toContain(secret);
  }
  expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

onLinux(
  'clients that stop reading are cut off, and share a bounded amount of memory',
  async ({ campus }) => {
    const group = await addGroupOf(campus, 2);
    const stalled = await campus.addMember('Stalled');
    const loud = await campus.addMember('Loud');
    const hall = await campus.addGroup('Hall', loud, [stalled]);
    await campus.halt();
    const server = await serve(campus);
    const peakMb = () =>
      readFileSync(`/proc/${server.child.pid}/status`, 'utf8').match(/VmHWM:\s+(\d+)/)[1] / 1024;
    const chatter = await startChatter([server.url], group);
    const [live, ...others] = await Promise.all([...Array(200)].map(() => stalled.connect()));
    const stream = live.socket.io.engine.transport.ws;
    for (const { socket } of [live, ...others]) socket.io.engine.transport.ws.pause();

    const senders = await Promise.all([...Array(20)].map(() => loud.connect()));
    const body = '文'.repeat(4000);
    await Promise.all(
      senders.map(async sender => {
        sender.socket.offAny();
        for (let n = 0; n < 100; n++)
          await sender.emit('message:send', { id: randomUUID(), conversationId: hall, body });
      })
    );

    expect(peakMb()).toBeLessThan(500);
    for (const { socket } of others) socket.io.engine.transport.ws.terminate();
    stream.resume();
    await expect.poll(() => live.socket.connected).toBe(false);
    expect(live.received('message:new').length).toBeLessThan(2000);
    expect((await stalled.call(conversationRoutes.sync)).conversations).toMatchObject([
      { unread: 2000 },
    ]);
    await chatter.expectNothingLost();
  }
);
