import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountRoutes } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { expect, onTestFinished } from 'vitest';
import { createClient } from '../../testing/client';
import { runCommand, startCommand } from '../../testing/command';
import { test } from '../../testing/test';

async function startDemo(env = {}) {
  const DATA_DIR = env.DATA_DIR ?? (await mkdtemp(path.join(tmpdir(), 'campus-demo-')));
  const demo = await startCommand('demo', { DATA_DIR, ...env });
  onTestFinished(() => demo.stop().then(() => rm(DATA_DIR, { recursive: true, force: true })));
  async function signIn(email, password = 'campus-demo') {
    const { token } = await createClient(demo.url).call(accountRoutes.signIn, {
      body: { email, password },
    });
    return createClient(demo.url, token);
  }
  return { ...demo, DATA_DIR, signIn };
}

test("the demo holds the sample school, and ignores a deployment's services", async () => {
  const demo = await startDemo({
    DATABASE_URL: 'ignored',
    REDIS_URL: 'ignored',
    SMTP_URL: 'ignored',
  });

  const { conversations } = await (
    await demo.signIn('student@campus.example')
  ).call(conversationRoutes.list);
  expect(Object.fromEntries(conversations.map(row => [row.title, row]))).toMatchObject({
    Algorithms: {
      memberCount: 31,
      highlights: [{ message: { receipts: { read: 12, total: 30 } } }],
    },
    'CS 2024-1': { groupType: 'class', unread: 111, pinned: true },
    Library: { kind: 'channel', unread: 1 },
    Services: { kind: 'channel', unread: 1 },
  });
  const other = await (await demo.signIn('student@other.example')).call(conversationRoutes.list);
  expect(other.conversations.map(row => row.title).sort()).toEqual(['Student Office', 'Year 3']);
});

test('the entry that the demo prints verifies, with the code that it prints', async () => {
  const demo = await startDemo();
  const body = { email: 'me@home.example', password: 'my own password' };
  const me = createClient(
    demo.url,
    (await createClient(demo.url).call(accountRoutes.signUp, { body })).token
  );
  const [, name, memberNo, realName] = demo
    .output()
    .match(/School: (.+)\s+Number: (.+)\s+Name: +(.+)/);
  const { schools } = await me.call(accountRoutes.schools);
  const school = schools.find(found => found.name === name).id;

  await me.call(accountRoutes.startVerify, { body: { school, memberNo, realName } });
  await expect.poll(demo.output).toMatch(/code is \d{6}/);
  const [, code] = demo.output().match(/code is (\d{6})/);

  expect((await me.call(accountRoutes.confirmVerify, { body: { code } })).user.status).toBe(
    'verified'
  );
});

test('the published password works on this machine only', async () => {
  const first = await startDemo();
  const earlier = await first.signIn('admin@campus.example');
  await first.stop();
  const { DATA_DIR } = first;
  for (const exposed of [{ HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://demo.example' }]) {
    expect((await runCommand(['demo'], { DATA_DIR, ...exposed })).output).toContain(
      'Set DEMO_PASSWORD'
    );
  }

  const second = await startDemo({
    DATA_DIR,
    PORT: new URL(first.url).port,
    DEMO_PASSWORD: 'a private one',
  });

  await expect(second.signIn('admin@campus.example')).rejects.toThrow(/401/);
  expect((await earlier.attempt(accountRoutes.me)).status).toBe(401);
  await second.signIn('admin@campus.example', 'a private one');
});

test("the demo and a deployment refuse each other's data", async ({ campus }) => {
  const { DATA_DIR } = await startDemo();

  const served = await runCommand(['serve'], { DATA_DIR, SMTP_URL: campus.mailbox.url, PORT: '0' });
  expect(served).toMatchObject({ code: 1, output: expect.stringContaining('holds the demo') });
  if (campus.env.DATABASE_URL) return;
  const shown = await runCommand(['demo'], { DATA_DIR: campus.env.DATA_DIR, PORT: '0' });
  expect(shown).toMatchObject({
    code: 1,
    output: expect.stringContaining('holds a real deployment'),
  });
});
