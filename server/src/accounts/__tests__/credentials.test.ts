import { accountRoutes as routes } from '@campus/contract/accounts';
import { DAY } from '@campus/contract/time';
import { expect } from 'vitest';
import { eventually } from '../../testing/eventually';
import { TEST_PASSWORD } from '../../testing/seed';
import { test } from '../../testing/test';

const body = { email: 'new@home.example', password: 'long enough' };

test('a new account is pending, and signs in however its address is typed', async ({ campus }) => {
  const { user } = await campus.client().call(routes.signUp, { body });
  expect(user).toMatchObject({ email: body.email, status: 'pending', profile: null });

  const typed = { ...body, email: ' New@Home.example ' };
  const { token } = await campus.client().call(routes.signIn, { body: typed });
  expect(await campus.client(token).call(routes.me)).toEqual({ user });
  expect((await campus.client().attempt(routes.signUp, { body: typed })).status).toBe(409);
  await expect(campus.client(token).connect()).rejects.toThrow();

  const stored = await campus.ctx.db.selectFrom('users').select('passwordHash').execute();
  expect(stored).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
});

test('a wrong password and an unknown address get the same answer', async ({ campus }) => {
  const { email } = await campus.addMember('Ada');
  const wrong = await campus.client().attempt(routes.signIn, { body: { ...body, email } });
  expect(wrong.status).toBe(401);
  expect(await campus.client().attempt(routes.signIn, { body })).toEqual(wrong);
});

test('guessing is slowed for that account alone, and not at its other addresses', async ({
  campus,
}) => {
  const [ada, ben] = [await campus.addMember('Ada'), await campus.addMember('Ben')];
  const signIn = (email: string, password: string) =>
    campus.client().attempt(routes.signIn, { body: { email, password } });
  for (let guess = 0; guess < 10; guess++) await signIn(ada.email, 'a guess');

  expect(await signIn(ada.email, TEST_PASSWORD)).toMatchObject({
    status: 429,
    body: { retryAfterMs: expect.toSatisfy(ms => ms <= 5 * 60_000) },
  });
  expect((await signIn(ben.email, TEST_PASSWORD)).status).toBe(200);
  const fromHome = await fetch(`${campus.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.9' },
    body: JSON.stringify({ email: ada.email, password: TEST_PASSWORD }),
  });
  expect(fromHome.status).toBe(200);
});

test('signing out ends that session and its socket, and no other', async ({ campus }) => {
  const ada = await campus.addMember('Ada');
  const { token } = await campus
    .client()
    .call(routes.signIn, { body: { email: ada.email, password: TEST_PASSWORD } });
  const { socket } = await ada.connect();

  await ada.call(routes.signOut);

  await eventually('the socket to close', () => socket.disconnected);
  expect((await ada.attempt(routes.me)).status).toBe(401);
  expect((await campus.client(token).attempt(routes.me)).status).toBe(200);
});

test('a session ends after 30 idle days', async ({ campus }) => {
  const ada = await campus.addMember('Ada');
  campus.advanceClock(31 * DAY);
  expect((await ada.attempt(routes.me)).status).toBe(401);
});

test('changing the password needs the current one and ends every session', async ({ campus }) => {
  const ada = await campus.addMember('Ada');
  const change = { currentPassword: 'not this', password: 'café au lait' };
  expect(await ada.attempt(routes.changePassword, { body: change })).toMatchObject({
    status: 422,
    body: { fields: { currentPassword: expect.any(String) } },
  });

  const { token } = await ada.call(routes.changePassword, {
    body: { ...change, currentPassword: TEST_PASSWORD },
  });

  expect((await ada.attempt(routes.me)).status).toBe(401);
  expect((await campus.client(token).attempt(routes.me)).status).toBe(200);
  const signIn = (password: string) =>
    campus.client().attempt(routes.signIn, { body: { email: ada.email, password } });
  expect((await signIn(TEST_PASSWORD)).status).toBe(401);
  expect((await signIn(change.password.normalize('NFD'))).status).toBe(200);
});
