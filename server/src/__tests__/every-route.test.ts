import { adminRoutes } from '@campus/contract/admin';
import { clientEvents } from '@campus/contract/socket';
import { systemRoutes } from '@campus/contract/system';
import { uploadRoutes } from '@campus/contract/uploads';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startCampus } from '../testing/campus';
import { eventCases, nameOf, routeCases } from '../testing/routes/cases';
import { createWorld, PRIVATE } from '../testing/routes/world';

let campus, world, signedOut, pending, suspended, foreigner;

beforeAll(async () => {
  campus = await startCampus({ env: { FEEDS_ALLOW_PRIVATE: 'true' } });
  world = await createWorld(campus, {
    admin: await campus.addMember(`Admin ${PRIVATE}`, { role: 'staff', isAdmin: true }),
    teacher: await campus.addMember(`Teacher ${PRIVATE}`, { role: 'staff' }),
    student: await campus.addMember(`Student ${PRIVATE}`, { grade: 3 }),
    bystander: await campus.addMember(`Bystander ${PRIVATE}`),
  });
  signedOut = campus.client();
  pending = await world.make.account();
  // Both have every right that a role can give, so only their standing can stop them.
  const mighty = { role: 'staff', isAdmin: true };
  foreigner = await campus.addMember('Foreigner', {
    ...mighty,
    schoolId: await campus.addSchool('Other'),
  });
  suspended = await campus.addMember('Suspended', mighty);
  await world.admin.call(adminRoutes.setSuspended, {
    params: { id: suspended.entryId },
    body: { suspended: true },
  });
});
afterAll(() => campus.stop());

test('the table holds every route and socket event that the server has', async () => {
  const { paths } = await signedOut.call(systemRoutes.openApi);
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.slice('/api'.length).replace(/{(\w+)}/g, ':$1')}`
    )
  );

  expect(routeCases.map(nameOf).sort()).toEqual(served.sort());
  expect(Object.keys(eventCases).sort()).toEqual(Object.keys(clientEvents).sort());
});

test('only these routes are open to someone who is not a verified member', () => {
  const open = access =>
    routeCases.filter(({ route }) => route.access === access).map(({ route }) => route.path);

  expect(open('public')).toEqual([
    '/health',
    '/openapi.json',
    '/auth/sign-up',
    '/auth/sign-in',
    '/auth/reset/start',
    '/auth/reset/confirm',
  ]);
  expect(open('account')).toEqual([
    '/auth/sign-out',
    '/auth/password',
    '/schools',
    '/verify/start',
    '/verify/confirm',
    '/me',
  ]);
});

const ODD_VALUES = [
  null,
  true,
  -1,
  2 ** 53,
  1.5,
  '',
  '\0',
  '\ud800',
  "%_\\'",
  'x'.repeat(5000),
  [null],
  { a: 1 },
];
const namesOurs = ({ params, body = {} }) =>
  Boolean(params) || ['userId', 'userIds', 'orgId', 'ownerOrgId'].some(field => field in body);

/** A call that names this school's things is refused. Any other stays inside the caller's school. */
async function expectNothingFromAnotherSchool({ route, prepare }, input) {
  if (namesOurs(input)) {
    const { status, body } = await foreigner.attempt(route, input);
    expect([403, 404, 409, 422]).toContain(status);
    expect(JSON.stringify(body)).not.toContain(PRIVATE);
    return;
  }
  const ownInput = JSON.stringify({ ...(await prepare?.(world)), file: undefined }).replaceAll(
    PRIVATE,
    'Own'
  );
  const file =
    route === uploadRoutes.upload ? input.file : input.file?.toString().replaceAll(PRIVATE, 'Own');
  const reply = await foreigner.call(route, { ...JSON.parse(ownInput), file });
  expect(JSON.stringify(reply)).not.toContain(PRIVATE);
}

describe.for(routeCases.map(routeCase => [nameOf(routeCase), routeCase]))('%s', ([, routeCase]) => {
  const { route, by, prepare } = routeCase;
  const { access = 'member' } = route;
  const notBy = access === 'admin' ? 'teacher' : routeCase.notBy;

  test('refuses each wrong caller, and then serves the right one', async () => {
    const { caller = world[by], ...input } = (await prepare?.(world)) ?? {};
    const statusFor = async client => (await client.attempt(route, input)).status;

    if (access !== 'public') {
      expect(await statusFor(signedOut)).toBe(401);
      expect(await statusFor(suspended)).toBe(401);
    }
    if (access === 'member' || access === 'admin') {
      expect(await statusFor(pending)).toBe(403);
      if (notBy) expect([403, 404]).toContain(await statusFor(world[notBy]));
      await expectNothingFromAnotherSchool(routeCase, input);
    }
    await caller.call(route, input);
  });

  if (!(route.params ?? route.query ?? route.body)) return;
  test('answers odd input without a server error', async () => {
    const { caller = world[by], ...input } = (await prepare?.(world)) ?? {};
    const variants = [...(route.body ? ODD_VALUES.map(body => ({ body })) : [])];
    for (const part of ['params', 'query', 'body']) {
      const values = part === 'body' ? ODD_VALUES : ODD_VALUES.filter(value => value !== '\ud800');
      for (const field of Object.keys(route[part]?.shape ?? {})) {
        variants.push(...values.map(value => ({ [part]: { ...input[part], [field]: value } })));
      }
    }

    for (const variant of variants) {
      const { status, body } = await caller.attempt(route, { ...input, ...variant });
      expect(status, JSON.stringify(variant).slice(0, 300)).toBeLessThan(500);
      if (status !== 200) expect(body.message).toMatch(/\w/);
    }
  });
});

test.for(Object.entries(eventCases))(
  '%s refuses each wrong caller, and then serves the right one',
  async ([name, eventCase]) => {
    const payload = await eventCase.payload(world);
    const outcomeFor = async client => (await client.connect()).emit(name, payload);

    for (const client of [signedOut, pending, suspended]) {
      await expect(outcomeFor(client)).rejects.toThrow('unauthorised');
    }
    expect(await outcomeFor(foreigner)).toMatchObject({ ok: false, status: 404 });
    expect([403, 404]).toContain((await outcomeFor(world[eventCase.notBy])).status);
    const live = await world[eventCase.by].connect();
    for (const odd of ODD_VALUES)
      expect(await live.emit(name, odd)).toMatchObject({ ok: false, status: 422 });
    expect(await live.emit(name, payload)).toMatchObject({ ok: true });
  }
);
