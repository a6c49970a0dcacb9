import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../../lib/api-error';
import { GIVE_UP_MS } from '../../lib/backoff';
import { WriteQueue } from '../write-queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const draft = (id, body = {}, images = {}) => ({
  version: 1,
  id,
  queuedAt: Date.now(),
  endpoint: { method: 'POST', path: '/comments' },
  input: { body: { id, ...body } },
  label: 'Comment',
  text: `Text of ${id}`,
  images,
  refresh: [],
});

function device(disk = new Map()) {
  const world = { disk, received: [], attempts: [], writes: [], refuse: () => ApiError.network() };
  world.upload = vi.fn(async uri => `/api/uploads/${uri}`);
  world.queue = new WriteQueue({
    async send(_, { body }) {
      world.attempts.push(Date.now());
      const error = world.refuse(body);
      if (error) throw error;
      world.received.push(body);
      return { saved: body.id };
    },
    upload: world.upload,
    load: async () => [...disk.values()].reverse().map(json => JSON.parse(json)),
    save: async write => void disk.set(write.id, JSON.stringify(write)),
    remove: async write => void disk.delete(write.id),
    onChange: writes => (world.writes = writes),
    onSent: () => {},
    onFailed: () => {},
  });
  world.reconnect = () => (world.refuse = () => undefined);
  return world;
}

it('sends at once when it can, and stores nothing', async () => {
  const { queue, reconnect, disk } = device();
  reconnect();
  expect(await queue.submit(draft('a'))).toEqual({ queued: false, reply: { saved: 'a' } });
  expect(disk.size).toBe(0);
});

it.each([403, 422, 429, 500])('throws a %i to the form and queues nothing', async status => {
  const world = device();
  world.refuse = () => new ApiError(status, { message: 'No.' });
  await expect(world.queue.submit(draft('a'))).rejects.toThrow('No.');
  expect(world.disk.size).toBe(0);
});

it('retries after 1, 2, 4 and at most 60 seconds', async () => {
  const { queue, attempts } = device();
  await queue.submit(draft('a'));
  await vi.advanceTimersByTimeAsync(183_000);
  const waits = attempts.slice(1).map((at, index) => (at - attempts[index]) / 1000);
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('keeps the order across a restart, with a new write behind the waiting ones', async () => {
  const before = device();
  for (const id of ['a', 'b', 'c']) await before.queue.submit(draft(id));
  before.queue.stop();

  const after = device(before.disk);
  after.reconnect();
  await after.queue.submit(draft('d'));
  expect(after.received.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
  expect(after.disk.size).toBe(0);
});

it('fails a late refusal alone, with its text kept for a retry', async () => {
  const world = device();
  for (const id of ['a', 'b']) await world.queue.submit(draft(id));
  world.refuse = ({ id }) => id === 'a' && new ApiError(404, { message: 'The post is gone.' });
  await world.queue.flush();
  expect(world.received).toEqual([{ id: 'b' }]);
  expect(world.writes).toMatchObject([{ text: 'Text of a', failure: 'The post is gone.' }]);

  world.reconnect();
  await world.queue.retry(world.writes[0]);
  expect(world.received).toEqual([{ id: 'b' }, { id: 'a' }]);
});

it('gives up after a day', async () => {
  const world = device();
  await world.queue.submit(draft('a'));
  vi.setSystemTime(Date.now() + GIVE_UP_MS);
  await world.queue.flush();
  expect(world.writes[0].failure).toMatch(/Can't reach the server/);
});

it('uploads each image once and sends its address in its place', async () => {
  const world = device();
  await world.queue.submit(draft('a', { images: ['one', 'two'] }, { one: null, two: null }));
  world.reconnect();
  await world.queue.flush();
  expect(world.upload).toHaveBeenCalledTimes(2);
  expect(world.received[0].images).toEqual(['/api/uploads/one', '/api/uploads/two']);
});

it('sends nothing once its session has ended, even in the middle of an upload', async () => {
  const world = device();
  world.reconnect();
  world.upload.mockImplementation(async () => world.queue.stop());
  await expect(world.queue.submit(draft('a', {}, { one: null }))).rejects.toThrow('signed out');
  expect(world.received).toEqual([]);
});
