import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { io } from 'socket.io-client';
import { expect } from 'vitest';
import { endSessions } from '../../accounts/sessions';
import { chunksOf } from '../../db/values';
import { addMembers } from '../../messages/membership';
import { sendServicesNotices } from '../../messages/notices';
import { eventually } from '../../testing/eventually';
import { test } from '../../testing/test';

const bodiesOf = live => live.received('message:new').map(({ body }) => body);

test('a crowd gets each message once, in order with the chat between', async ({ campus }) => {
  const [ann, bo, cy] = await Promise.all(['Ann', 'Bo', 'Cy'].map(name => campus.addMember(name)));
  const hall = await campus.addGroup('Hall', ann, [bo, cy]);
  const lab = await campus.addGroup('Lab', ann, [cy]);
  const crowd = [];
  for (const arrivals of chunksOf(range(1100), 100)) {
    crowd.push(...(await Promise.all(arrivals.map(() => bo.connect()))));
  }
  const [sender, inBoth] = [await ann.connect(), await cy.connect()];
  const bodies = range(10).map(String);

  await Promise.all(
    bodies.map((body, index) =>
      sender.emit('message:send', {
        id: randomUUID(),
        conversationId: index % 2 ? lab : hall,
        body,
      })
    )
  );

  await eventually('the crowd', () => crowd.every(live => bodiesOf(live).length >= 5));
  await expect.poll(() => bodiesOf(inBoth)).toEqual(bodies);
  expect(new Set(crowd.map(live => bodiesOf(live).join()))).toEqual(new Set(['0,2,4,6,8']));
});

test('what still waits for a socket is dropped when it is signed out', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const live = await ann.connect();
  const frames = [];
  live.socket.io.engine.transport.ws.on('message', frame => frames.push(String(frame)));

  await campus.ctx.write(async tx => {
    const link = { kind: 'service', id: randomUUID() } as const;
    await sendServicesNotices(tx, campus.schoolId, [{ userId: ann.id, body: 'Late', link }]);
    await endSessions(tx, [ann.id]);
  });

  await expect.poll(() => live.socket.connected).toBe(false);
  expect(frames).toEqual(['41']);
});

test('a client that began by polling is cut off when it stops reading', async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const conversationId = await campus.addGroup('Lab', ann, [bo]);
  const stalled = io(campus.url, { auth: { token: bo.token }, reconnection: false });
  await expect.poll(() => stalled.connected && stalled.io.engine.transport.name).toBe('websocket');
  stalled.io.engine.transport.ws.pause();
  let heard = 0;
  stalled.on('message:new', () => heard++);

  const body = '文'.repeat(4000);
  await Promise.all(
    range(20).map(async index => {
      const author = await campus.addMember(`Author ${index}`);
      await campus.ctx.write(tx => addMembers(tx, conversationId, [author.id]));
      for (let n = 0; n < 120; n++) await author.send(conversationId, body);
    })
  );

  stalled.io.engine.transport.ws.resume();
  await expect.poll(() => stalled.connected).toBe(false);
  expect(heard).toBeLessThan(2400);
});
