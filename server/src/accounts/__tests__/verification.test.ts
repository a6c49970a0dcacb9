import { randomUUID } from 'node:crypto';
import { accountRoutes as routes } from '@campus/contract/accounts';
import { HOUR, MINUTE } from '@campus/contract/time';
import { expect } from 'vitest';
import type { TestCampus } from '../../testing/campus';
import { freePort } from '../../testing/ports';
import { test } from '../../testing/test';

const SCHOOL_ADDRESS = 'zoe@test.example';
const password = 'long enough';
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function listZoe({ ctx, schoolId }: TestCampus) {
  const entry = { memberNo: 'S007', realName: "Zoë O'Hara", email: SCHOOL_ADDRESS, grade: 2 };
  await ctx.write(({ db }) =>
    db
      .insertInto('roster_entries')
      .values({ ...entry, id: randomUUID(), schoolId, role: 'student' })
      .execute()
  );
}

async function newcomer(campus: TestCampus, email = `${randomUUID()}@home.example`) {
  const { token } = await campus.client().call(routes.signUp, { body: { email, password } });
  const client = campus.client(token);
  const claim = { school: campus.schoolId, memberNo: 'S007', realName: "Zoë O'Hara" };
  const start = (typed = {}) =>
    client.attempt(routes.startVerify, { body: { ...claim, ...typed } });
  return {
    ...client,
    start,
    confirm: (code: string) => client.attempt(routes.confirmVerify, { body: { code } }),
    async getCode() {
      expect((await start()).status).toBe(200);
      return campus.mailbox.takeCode(SCHOOL_ADDRESS);
    },
  };
}

test('the number, the name and the mailed code verify an account', async ({ campus }) => {
  await listZoe(campus);
  const zoe = await newcomer(campus);

  const typed = { memberNo: ' s007', realName: 'ZOË   o’hara'.normalize('NFD') };
  expect((await zoe.start(typed)).body).toMatchObject({ maskedEmail: 'z•••@test.example' });
  const code = await campus.mailbox.takeCode(SCHOOL_ADDRESS);
  const stored = await campus.ctx.db.selectFrom('codes').selectAll().executeTakeFirstOrThrow();
  expect(Object.values(stored).map(String)).not.toContain(code);

  const verified = await zoe.confirm(code);
  expect(verified.body).toMatchObject({
    user: {
      status: 'verified',
      profile: { displayName: "Zoë O'Hara", memberNo: 'S007', isAdmin: false, tags: ['grade:2'] },
    },
  });
  expect(await zoe.confirm(code)).toEqual(verified);
  expect((await zoe.connect()).socket.connected).toBe(true);
});

test('a wrong name, number or school gets one answer, and no mail', async ({ campus }) => {
  await listZoe(campus);
  const zoe = await newcomer(campus);
  const school = await campus.addSchool('Other');
  for (const typed of [{ realName: 'Zoe Hara' }, { memberNo: 'S07' }, { school }]) {
    expect(await zoe.start(typed)).toEqual({
      status: 422,
      body: { message: 'Not on roster; contact your college office.' },
    });
  }
  expect(campus.mailbox.mails).toEqual([]);
});

test('the fifth wrong code locks Verify until it starts again', async ({ campus }) => {
  await listZoe(campus);
  const zoe = await newcomer(campus);
  const code = await zoe.getCode();

  const guesses = await Promise.all(Array.from({ length: 8 }, () => zoe.confirm(otherThan(code))));
  expect(guesses.map(guess => guess.status).sort()).toEqual([
    422, 422, 422, 422, 423, 423, 423, 423,
  ]);
  expect((await zoe.confirm(code)).status).toBe(423);
  expect((await zoe.confirm(await zoe.getCode())).status).toBe(200);
});

test('a code lasts 10 minutes', async ({ campus }) => {
  await listZoe(campus);
  const zoe = await newcomer(campus);
  const late = await zoe.getCode();
  campus.advanceClock(10 * MINUTE);
  expect(await zoe.confirm(late)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('expired') },
  });

  const inTime = await zoe.getCode();
  campus.advanceClock(9 * MINUTE);
  expect((await zoe.confirm(inTime)).status).toBe(200);
});

test('one entry verifies one account', async ({ campus }) => {
  await listZoe(campus);
  const [first, second] = [await newcomer(campus), await newcomer(campus)];
  const [firstCode, secondCode] = [await first.getCode(), await second.getCode()];

  expect((await first.confirm(firstCode)).status).toBe(200);
  expect((await second.confirm(secondCode)).status).toBe(409);
  expect((await second.start()).status).toBe(409);
});

test('restarts are capped, and others can hold an entry up for an hour only', async ({
  campus,
}) => {
  await listZoe(campus);
  for (const stranger of [await newcomer(campus), await newcomer(campus)]) {
    for (let restart = 0; restart < 5; restart++) await stranger.getCode();
    expect((await stranger.start()).status).toBe(429);
  }
  const zoe = await newcomer(campus);
  expect((await zoe.start()).status).toBe(429);

  campus.advanceClock(HOUR);
  expect((await zoe.confirm(await zoe.getCode())).status).toBe(200);
});

test('while mail is down Verify says so, and it costs no restart or code', async ({ campus }) => {
  await listZoe(campus);
  const zoe = await newcomer(campus);
  const code = await zoe.getCode();
  Object.assign(campus.env, {
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    LOG_LEVEL: 'silent',
  });
  await campus.restart();

  for (let restart = 0; restart < 6; restart++) {
    expect(await zoe.start()).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('could not be e-mailed') },
    });
  }
  expect((await zoe.confirm(code)).status).toBe(200);
});

test('a reset code goes to the address that the account verified with', async ({ campus }) => {
  await listZoe(campus);
  const email = 'zoe@home.example';
  const zoe = await newcomer(campus, email);
  const askForReset = () => campus.client().call(routes.startReset, { body: { email } });
  const reset = (code: string) =>
    campus.client().attempt(routes.confirmReset, { body: { email, code, password: 'a new one' } });

  await askForReset();
  const beforeVerifying = await campus.mailbox.takeCode(email);
  await zoe.confirm(await zoe.getCode());
  expect((await reset(beforeVerifying)).status).toBe(422);

  await campus.ctx.write(({ db }) =>
    db.updateTable('roster_entries').set({ email: 'thief@test.example' }).execute()
  );
  await askForReset();
  const code = await campus.mailbox.takeCode(SCHOOL_ADDRESS);
  expect((await reset(otherThan(code))).status).toBe(422);
  expect((await reset(code)).body).toMatchObject({ user: { status: 'verified' } });

  expect((await reset(code)).status).toBe(422);
  expect((await zoe.attempt(routes.me)).status).toBe(401);
  await campus.client().call(routes.signIn, { body: { email, password: 'a new one' } });
});

test('a reset for an unknown address answers as any other, and mails nobody', async ({
  campus,
}) => {
  const body = { email: 'nobody@home.example' };
  expect(await campus.client().call(routes.startReset, { body })).toEqual({});
  expect(campus.mailbox.mails).toEqual([]);
});
