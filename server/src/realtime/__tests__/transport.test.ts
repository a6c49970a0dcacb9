import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect } from 'vitest';
import { test } from '../../testing/test';

test('a client that starts by polling gets each message once, in order', async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const conversationId = await campus.addGroup('Lab', ann, [bo]);
  const socket = io(campus.url, { auth: { token: bo.token }, reconnection: false });
  const heard: number[] = [];
  socket.on('message:new', message => heard.push(message.seq));
  await new Promise<void>(resolve => socket.on('connect', resolve));

  await Promise.all(['1', '2', '3'].map(body => ann.send(conversationId, body)));
  await expect.poll(() => socket.io.engine.transport.name).toBe('websocket');
  await socket.emitWithAck('message:send', { id: randomUUID(), conversationId, body: '4' });
  await ann.send(conversationId, '5');

  await expect.poll(() => heard).toEqual([1, 2, 3, 4, 5]);
  socket.close();
});

test('a frame over 1 MB closes that socket alone, and stores nothing', async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const conversationId = await campus.addGroup('Lab', ann, [bo]);
  const [sender, reader] = await Promise.all([ann.connect(), bo.connect()]);
  const ofLength = (length: number) => ({
    id: randomUUID(),
    conversationId,
    body: 'x'.repeat(length),
  });

  expect(await sender.emit('message:send', ofLength(900_000))).toMatchObject({ status: 422 });
  await expect(sender.emit('message:send', ofLength(1_100_000))).rejects.toThrow('disconnected');

  await ann.send(conversationId, 'short');
  expect(await reader.waitFor('message:new')).toMatchObject({ seq: 1, body: 'short' });
});
