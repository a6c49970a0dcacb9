import { conversationRoutes } from '@campus/contract/conversations';
import { DAY, MINUTE } from '@campus/contract/time';
import { expect, onTestFinished } from 'vitest';
import { ApiError } from '@/lib/api-error';
import { classroom, deviceOf, expel, newDevice, startCampus, test } from './support/campus';

async function stored(member, id) {
  const { messages } = await member.call(conversationRoutes.history, { params: { id } });
  return messages.map(message => (message.deletedAt ? '(deleted)' : message.body));
}

test('two messages sent offline go out in order on reconnecting, and show once', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const [phone, other] = [await deviceOf(campus, ann), await deviceOf(campus, ben)];
  const timeline = await phone.open(group);
  phone.goOffline();
  await phone.actions.send(group, { text: 'one' });
  await phone.actions.send(group, { text: 'two' });
  const queued = timeline.getState().entries;
  expect(queued.map(entry => entry.delivery)).toEqual(['queued', 'queued']);
  expect(phone.state).toMatchObject({ connection: 'offline', unsentCount: 2 });

  const shown = new Set<string>();
  timeline.subscribe(() =>
    shown.add(
      timeline
        .getState()
        .entries.map(it => it.message.body)
        .join()
    )
  );
  phone.goOnline();
  await phone.settle();
  expect(shown).toEqual(new Set(['one,two']));
  expect(timeline.getState().entries).toMatchObject(
    queued.map(({ id }) => ({ id, delivery: 'sent' }))
  );
  await expect.poll(() => other.texts(group)).toEqual(['one', 'two']);
  await expect.poll(() => phone.storage.keys('/outbox/')).toEqual([]);
});

test('three queued through ten minutes offline and a restart arrive as 1, 2, 3', async ({
  campus,
}) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  for (const text of ['1', '2', '3']) {
    await phone.actions.send(group, { text });
    // Even a clock that is set back cannot reorder them.
    phone.clock.advance(text === '1' ? -MINUTE : 6 * MINUTE);
  }
  await phone.kill();
  phone.network.up = true;
  await (await phone.launch()).settle();
  expect(await stored(ann, group)).toEqual(['1', '2', '3']);
});

test('a message stored just before the app was killed shows once, as sent', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const restore = phone.network.lose('message:ack', 'message:new');
  await phone.actions.send(group, { text: 'once' });
  await expect.poll(() => stored(ann, group)).toEqual(['once']);
  await phone.kill();

  restore();
  await (await phone.launch()).settle();
  expect(phone.texts(group)).toEqual(['once']);
  expect(phone.thread(group).unsent).toEqual([]);
  expect(await stored(ann, group)).toEqual(['once']);
});

test('a socket that stops answering is replaced, and the message is not doubled', async ({
  campus,
}) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const restore = phone.network.lose('message:ack', 'message:new');
  await phone.actions.send(group, { text: 'one' });
  await phone.actions.send(group, { text: 'two' });
  await expect.poll(() => stored(ann, group)).toEqual(['one']);

  restore();
  phone.clock.advance(10_000);
  await phone.settle();
  expect(await stored(ann, group)).toEqual(['one', 'two']);
});

test('after a passing fault it waits 1, 2, 4 … 60 seconds, and not at all in the foreground', async ({
  campus,
}) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.clock.pause();
  const times: number[] = [];
  phone.network.onEmit = (_, { id }, answer) => {
    times.push(phone.clock.now());
    answer('message:ack', { id, state: 'queued', reason: 'The server is busy.' });
    return false;
  };
  await phone.actions.send(group, { text: 'patient' });
  while (times.length < 9) {
    await new Promise(setImmediate);
    if (times.length < 9) phone.clock.advance(1000);
  }
  expect(times.slice(1).map((time, at) => (time - times[at]) / 1000)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);

  phone.network.onEmit = () => true;
  phone.engine.setForeground(false);
  phone.engine.setForeground(true);
  await expect.poll(() => stored(ann, group)).toEqual(['patient']);
});

test('after 24 hours a message fails with its text kept, and a retry sends it', async ({
  campus,
}) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  await phone.actions.send(group, { text: 'late' });
  phone.clock.advance(DAY - MINUTE);
  expect(phone.thread(group).unsent[0].delivery).toBe('queued');
  phone.clock.advance(MINUTE);
  await phone.restart();
  phone.goOnline();
  await phone.settle();
  const [entry] = phone.thread(group).unsent;
  expect(entry).toMatchObject({ delivery: 'failed', failure: expect.stringContaining('24 hours') });
  expect(await stored(ann, group)).toEqual([]);

  phone.actions.retry(entry.id);
  await phone.flushed();
  expect(await stored(ann, group)).toEqual(['late']);
});

test('a final refusal fails that message alone, with the reason', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  await phone.actions.send(group, { text: 'not mine to track', tracked: true });
  await phone.actions.send(group, { text: 'fine' });
  await phone.flushed();

  expect(await stored(ann, group)).toEqual(['fine']);
  expect(phone.thread(group).unsent).toMatchObject([
    {
      delivery: 'failed',
      failure: expect.stringContaining('track'),
      message: { body: 'not mine to track' },
    },
  ]);
});

test('I am told when a queued message cannot go because I was removed', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.goOffline();
  await phone.actions.send(group, { text: 'see you there' });
  await expel(campus, group, ann);
  phone.goOnline();
  await phone.settle();
  expect(phone.refusals).toEqual([expect.stringMatching(/"see you there" was not sent/)]);
  expect(phone.state.unsentCount).toBe(0);
});

test('a rate limit keeps the message queued for as long as the server asks', async () => {
  const campus = await startCampus({ env: { SEND_RATE_LIMIT: '1' } });
  onTestFinished(() => campus.stop());
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const acks: string[] = [];
  phone.network.onEvent = (event, payload) => (
    event === 'message:ack' && acks.push(payload.state),
    payload
  );
  phone.clock.pause();
  await phone.actions.send(group, { text: 'one' });
  await phone.actions.send(group, { text: 'two' });
  await expect.poll(() => acks).toEqual(['sent', 'queued']);
  phone.clock.advance(2000);
  await phone.actions.syncNow();
  expect(phone.thread(group).unsent).toMatchObject([{ delivery: 'queued' }]);
  expect(acks).toHaveLength(2);

  await campus.ctx.limits.reset({ what: 'messages', max: 1, perMinutes: 1 }, ann.id);
  phone.clock.advance(MINUTE);
  await expect.poll(() => stored(ann, group)).toEqual(['one', 'two']);
});

test('a message that is empty or too long is refused at once, and the draft stays', async ({
  campus,
}) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const text = 'x'.repeat(4001);
  phone.actions.saveDraft(group, { text, tracked: false });
  await expect(phone.actions.send(group, { text })).rejects.toThrow('at most 4,000');
  await expect(phone.actions.send(group, { text: ' \n' })).rejects.toThrow('Write a message');
  expect(phone.actions.draftOf(group).text).toBe(text);
});

test('discarding a message that may have gone out deletes it on the server', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  const restore = phone.network.lose('message:ack', 'message:new');
  await phone.actions.send(group, { text: 'regret' });
  await expect.poll(() => stored(ann, group)).toEqual(['regret']);
  phone.goOffline();
  await phone.actions.send(group, { text: 'never left' });
  for (const { id } of phone.thread(group).unsent) phone.actions.discard(id);
  await expect.poll(() => phone.storage.keys('/outbox/')).toEqual([]);

  restore();
  await phone.restart();
  phone.goOnline();
  await phone.settle();
  expect(await stored(ann, group)).toEqual(['(deleted)']);
  expect(phone.network.requested.filter(path => path === '/messages/:id')).toHaveLength(1);
  expect(phone.refusals).toEqual([]);
});

test('a discarded message that arrives after its recall is still deleted', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, ann);
  phone.network.onEmit = () => false;
  await phone.actions.send(group, { text: 'slow' });
  await expect.poll(() => phone.network.sent('message:send')).toHaveLength(1);
  const [{ id }] = phone.network.sent('message:send');
  phone.actions.discard(id);
  await expect.poll(() => phone.network.requested).toContain('/messages/:id');
  await phone.flushed();

  await ann.send(group, 'slow', { id });
  await expect.poll(() => stored(ann, group)).toEqual(['(deleted)']);
  expect(phone.refusals).toEqual([]);
});

test('an image is uploaded in its turn, and its file goes once it is sent', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const [phone, other] = [await deviceOf(campus, ann), await deviceOf(campus, ben)];
  phone.goOffline();
  await phone.actions.send(group, { text: 'look', imageUri: 'local-image:a' });
  await phone.actions.send(group, { text: 'nice, no?' });
  await phone.restart();
  expect(phone.thread(group).unsent[0].localImageUri).toBe('local-image:a');
  phone.goOnline();

  await expect.poll(() => other.texts(group)).toEqual(['look', 'nice, no?']);
  await expect.poll(() => phone.removedImages).toEqual(['local-image:a']);
  const { imageUrl } = other.message(group, 'look');
  phone.actions.deleteMessage(phone.message(group, 'look'));
  await expect.poll(() => other.evictedImages).toEqual([imageUrl]);
});

test('a refused upload fails the message and keeps its image', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const upload = () => Promise.reject(new ApiError(422, { message: 'That is not an image.' }));
  const phone = await (await newDevice(campus, ann, { upload }).launch()).settle();
  await phone.actions.send(group, { text: 'look', imageUri: 'local-image:a' });
  await phone.flushed();
  expect(phone.thread(group).unsent).toMatchObject([
    { failure: 'That is not an image.', localImageUri: 'local-image:a' },
  ]);
  expect(phone.removedImages).toEqual([]);
});

test('two tabs neither lose, double nor revive a message', async ({ campus }) => {
  const { ann, group } = await classroom(campus);
  const first = await deviceOf(campus, ann);
  first.goOffline();
  await first.restart();
  await first.actions.send(group, { text: 'one' });
  await first.actions.send(group, { text: 'discarded' });
  const second = newDevice(campus, ann, { storage: first.storage });
  second.network.cut();
  await second.launch();
  second.clock.advance(10);
  await second.actions.send(group, { text: 'two' });
  first.actions.discard(first.thread(group).unsent[1].id);
  first.clock.advance(1000);
  await first.actions.send(group, { text: 'three' });

  first.goOnline();
  second.goOnline();
  await Promise.all([first.settle(), second.settle()]);
  await expect
    .poll(() => [first.texts(group), second.texts(group)])
    .toEqual([
      ['one', 'two', 'three'],
      ['one', 'two', 'three'],
    ]);
  expect(await stored(ann, group)).toEqual(['one', 'two', 'three']);
});
