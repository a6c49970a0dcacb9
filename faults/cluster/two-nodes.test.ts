// Two real `campus serve` processes on one PostgreSQL and one Redis.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@campus/contract/accounts';
import { groupRoutes } from '@campus/contract/groups';
import { messageRoutes } from '@campus/contract/messages';
import { resourceRoutes } from '@campus/contract/resources';
import { systemRoutes } from '@campus/contract/system';
import pg from 'pg';
import { expect, onTestFinished, test as base } from 'vitest';
import { transportFor } from '@/services/messaging/__tests__/support/campus';
import { CHECK_EVERY_MS } from '../../server/src/jobs/scheduler';
import { item, openSite, rss } from '../../server/src/resources/__tests__/support';
import { startCampus } from '../../server/src/testing/campus';
import { runCommand } from '../../server/src/testing/command';
import { eventually } from '../../server/src/testing/eventually';
import { createDatabase, startPostgres } from '../../server/src/testing/postgres';
import { addGroupOf, startChatter } from '../support/chatter';
import { serve } from '../support/program';
import { startRedis } from '../support/redis';
import { startRelay } from '../support/relay';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  cluster: async ({}, provide) => {
    const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    const campus = await startCampus({ env: { DATABASE_URL: postgres.url, REDIS_URL: redis.url } });
    async function startNodes(env = {}) {
      await campus.halt();
      return Promise.all([serve(campus, env), serve(campus, { ...env, PORT: '0' })]);
    }
    const via = (node, member) => campus.client(member.token, node.url);
    await provide({ campus, postgres, redis, startNodes, via });
    await campus.stop();
    await redis.stop();
    postgres.remove();
  },
});

test('processes that start together on an empty database migrate it once', async ({ cluster }) => {
  const env = { ...cluster.campus.env, DATABASE_URL: await createDatabase(cluster.postgres.url) };
  const admin = ['--admin-no', 'T1', '--admin-name', 'Ada Admin', '--admin-email'];

  const added = await Promise.all(
    ['hill', 'vale'].map(name =>
      runCommand(['school', 'add', '--name', name, ...admin, `ada@${name}.example`], env)
    )
  );

  expect(added).toMatchObject([{ code: 0 }, { code: 0 }]);
  for (const node of await cluster.startNodes(env)) {
    expect(await cluster.via(node, {}).call(systemRoutes.health)).toEqual({ status: 'ok' });
  }
});

test('removal and sign-out on one node hold at once on the other', async ({ cluster }) => {
  const { members, group } = await addGroupOf(cluster.campus, 3);
  const [owner, removed, stays] = members;
  const [a, b] = await cluster.startNodes();
  const [removedLive, staysLive] = await Promise.all(
    [removed, stays].map(m => cluster.via(b, m).connect())
  );

  await cluster.via(a, owner).send(group, 'before');
  await cluster
    .via(a, owner)
    .call(groupRoutes.removeMember, { params: { id: group, userId: removed.id } });
  await cluster.via(b, owner).send(group, 'after');

  await staysLive.waitFor('message:new', message => message.body === 'after');
  await removedLive.waitFor('conversation:removed');
  expect(removedLive.received('message:new').map(message => message.body)).toEqual(['before']);
  await cluster.via(a, stays).call(accountRoutes.signOut);
  await expect.poll(() => staysLive.socket.connected).toBe(false);
});

test('nodes share rate limits, and know who is connected to the other', async ({ cluster }) => {
  const { campus, via } = cluster;
  const teacher = await campus.addMember('Teacher', { role: 'staff' });
  const [present, absent] = [await campus.addMember('Present'), await campus.addMember('Absent')];
  const group = await campus.addGroup('Course', teacher, [present, absent]);
  const [a, b] = await cluster.startNodes({ SEND_RATE_LIMIT: '2' });
  const live = await via(b, present).connect();

  const tracked = await via(a, teacher).send(group, 'Exam', { tracked: true });
  await via(b, teacher).send(group, 'second');
  const third = { params: { id: group }, body: { id: randomUUID(), body: 'third' } };
  expect((await via(a, teacher).attempt(messageRoutes.send, third)).status).toBe(429);

  await via(a, teacher).call(messageRoutes.remind, { params: { id: tracked.id } });
  await live.waitFor('conversation:changed');
  await campus.mailbox.take(absent.email);
  expect(campus.mailbox.mails).toEqual([]);
});

test('nodes share rate limits again once Redis is back', async ({ cluster }) => {
  const { members, group } = await addGroupOf(cluster.campus, 60);
  const [a, b] = await cluster.startNodes({ SEND_RATE_LIMIT: '1' });
  async function sendThroughBoth() {
    const member = members.pop();
    await cluster.via(a, member).send(group, 'first');
    const second = { params: { id: group }, body: { id: randomUUID(), body: 'second' } };
    return (await cluster.via(b, member).attempt(messageRoutes.send, second)).status;
  }

  await cluster.redis.stop();
  expect(await sendThroughBoth()).toBe(200);
  await expect.poll(a.output).toContain('Redis is not answering');
  await cluster.redis.start();

  await expect.poll(sendThroughBoth, { interval: 600 }).toBe(429);
  expect(a.output()).toContain('Redis answers again');
});

test('a timed job runs on one node only', async ({ cluster }) => {
  const admin = await cluster.campus.addMember('Admin', { role: 'staff', isAdmin: true });
  const site = await openSite();
  onTestFinished(site.close);
  const [a, b] = await cluster.startNodes({ FEEDS_ALLOW_PRIVATE: 'true' });
  const bothHaveChecked = sleep(CHECK_EVERY_MS + 2000);
  site.pages['/rss'] = rss([item('Old', 'old')]);
  const body = { id: randomUUID(), source: 'Province', url: `${site.url}/rss` };
  await cluster.via(a, admin).call(resourceRoutes.addFeed, { body });
  site.pages['/rss'] = rss([item('New', 'new')]);
  site.visits.length = 0;

  await bothHaveChecked;

  await expect
    .poll(async () => (await cluster.via(b, admin).call(resourceRoutes.list)).items)
    .toHaveLength(2);
  expect(site.visits).toEqual(['/rss']);
});

test.for([
  ['SIGKILL', null],
  ['SIGTERM', 0],
])(
  'after %s to one node, its members carry on through the other',
  async ([signal, exitCode], { cluster }) => {
    const group = await addGroupOf(cluster.campus, 4);
    const [a, b] = await cluster.startNodes();
    const chatter = await startChatter([a.url, b.url], group);
    await chatter.progress();

    expect(await a.stop(signal)).toBe(exitCode);
    // As a load balancer would.
    for (const { device, member } of chatter.talkers)
      device.network.server = transportFor(b, member.token);

    await chatter.progress();
    await chatter.expectNothingLost();
  }
);

test('a node that hangs in a write holds up the other only for a while', async ({ cluster }) => {
  const group = await addGroupOf(cluster.campus, 4);
  const elsewhere = await addGroupOf(cluster.campus, 1);
  const [a, b] = await cluster.startNodes();
  const chatter = await startChatter([a.url], group);
  const observer = new pg.Client(cluster.postgres.url);
  await observer.connect();
  const isWriting = `select 1 from pg_stat_activity
    where state = 'idle in transaction' and backend_xid is not null`;

  await eventually(
    'the node to hang in a write',
    async () => {
      a.child.kill('SIGCONT');
      await sleep(Math.random() * 30);
      a.child.kill('SIGSTOP');
      await sleep(50);
      return (await observer.query(isWriting)).rowCount;
    },
    60_000
  );
  await observer.end();

  const sent = await cluster.via(b, elsewhere.members[0]).send(elsewhere.group, 'Still here');
  expect(sent.seq).toBe(1);
  a.child.kill('SIGCONT');
  await chatter.progress();
  await chatter.expectNothingLost();
});

test('chat goes on across nodes while Redis hangs, and while it restarts', async ({ cluster }) => {
  const group = await addGroupOf(cluster.campus, 4);
  const nodes = await cluster.startNodes();
  const chatter = await startChatter(
    nodes.map(node => node.url),
    group
  );
  await chatter.progress();

  cluster.redis.signal('SIGSTOP');
  await chatter.progress();
  await cluster.redis.stop();
  await chatter.progress();
  await cluster.redis.start();

  await chatter.progress();
  await chatter.expectNothingLost();
});

test('sends wait while PostgreSQL restarts, and nobody is signed out', async ({ cluster }) => {
  const group = await addGroupOf(cluster.campus, 4);
  const nodes = await cluster.startNodes();
  const chatter = await startChatter(
    nodes.map(node => node.url),
    group
  );
  await chatter.progress();

  cluster.postgres.control('stop');
  const client = cluster.via(nodes[0], group.members[0]);
  expect((await client.attempt(systemRoutes.health)).status).toBeGreaterThanOrEqual(500);
  await expect(client.connect()).rejects.not.toThrow('unauthorised');
  cluster.postgres.control('start');

  await chatter.progress();
  await chatter.expectNothingLost();
  expect(nodes.map(node => node.output()).join()).not.toContain('private words');
});

test('nodes connect anew when PostgreSQL goes silent, as in a failover', async ({ cluster }) => {
  const group = await addGroupOf(cluster.campus, 4);
  const relay = await startRelay(cluster.postgres.url);
  const nodes = await cluster.startNodes({ DATABASE_URL: relay.url });
  const chatter = await startChatter(
    nodes.map(node => node.url),
    group
  );
  await chatter.progress();

  relay.goSilent();
  for (const node of nodes)
    await expect.poll(node.output, { timeout: 60_000 }).toContain('is not taking writes');

  await chatter.progress();
  await chatter.expectNothingLost();
});
