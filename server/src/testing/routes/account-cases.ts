import { randomUUID } from 'node:crypto';
import { accountRoutes as account } from '@campus/contract/accounts';
import { adminRoutes as admin } from '@campus/contract/admin';
import { rosterRoutes } from '@campus/contract/roster';
import { systemRoutes } from '@campus/contract/system';
import { TEST_PASSWORD as password } from '../seed';
import { newListing, on, type Prepared, type RouteCase, type World } from './world';

async function aboutToVerify({
  make,
  site,
}: World): Promise<Required<Pick<Prepared, 'caller' | 'body'>> & { email: string }> {
  const { memberNo, realName, email } = await make.entry();
  return {
    caller: await make.account(),
    body: { school: site.schoolId, memberNo, realName },
    email: email.toLowerCase(),
  };
}

function oneRowRoster(): Prepared {
  const listing = newListing();
  return { file: Buffer.from([Object.keys(listing), Object.values(listing)].join('\n')) };
}

export const accountCases: RouteCase[] = [
  { route: systemRoutes.health, by: 'student' },
  { route: systemRoutes.openApi, by: 'student' },
  {
    route: account.signUp,
    by: 'student',
    prepare: () => ({ body: { email: `${randomUUID()}@home.example`, password } }),
  },
  {
    route: account.signIn,
    by: 'student',
    prepare: ({ student }) => ({ body: { email: student.email, password } }),
  },
  {
    route: account.signOut,
    by: 'student',
    prepare: async w => ({ caller: await w.make.member() }),
  },
  {
    route: account.startReset,
    by: 'student',
    prepare: async w => ({ body: { email: (await w.make.member()).email } }),
  },
  {
    route: account.confirmReset,
    by: 'student',
    async prepare({ make, site }) {
      const { email } = await make.member();
      await site.client().call(account.startReset, { body: { email } });
      return { body: { email, password, code: await site.mailbox.takeCode(email) } };
    },
  },
  {
    route: account.changePassword,
    by: 'student',
    prepare: async w => ({
      caller: await w.make.member(),
      body: { currentPassword: password, password: 'another one' },
    }),
  },
  { route: account.schools, by: 'student' },
  { route: account.startVerify, by: 'student', prepare: aboutToVerify },
  {
    route: account.confirmVerify,
    by: 'student',
    async prepare(world) {
      const { caller, body, email } = await aboutToVerify(world);
      await caller.attempt(account.startVerify, { body });
      return { caller, body: { code: await world.site.mailbox.takeCode(email) } };
    },
  },
  { route: account.me, by: 'student' },
  {
    route: account.updateMe,
    by: 'student',
    prepare: () => ({ body: { chatAlerts: true, avatarUrl: null } }),
  },

  { route: rosterRoutes.preview, by: 'admin', prepare: oneRowRoster },
  { route: rosterRoutes.import, by: 'admin', prepare: oneRowRoster },
  { route: admin.members, by: 'admin', prepare: () => ({ query: { q: 'kes', filter: 'all' } }) },
  {
    route: admin.addEntry,
    by: 'admin',
    prepare: () => ({
      body: { ...newListing(), id: randomUUID(), grade: 2, major: 'Art', classes: [], orgs: [] },
    }),
  },
  {
    route: admin.editEntry,
    by: 'admin',
    prepare: async w => on((await w.make.member()).entryId, newListing()),
  },
  {
    route: admin.setSuspended,
    by: 'admin',
    prepare: async w => on((await w.make.member()).entryId, { suspended: true }),
  },
  {
    route: admin.setAdmin,
    by: 'admin',
    prepare: async w => on((await w.make.member()).entryId, { isAdmin: true }),
  },
  {
    route: admin.release,
    by: 'admin',
    async prepare({ make }) {
      const { entryId, id: userId } = await make.member();
      return on(entryId, { userId });
    },
  },
];
