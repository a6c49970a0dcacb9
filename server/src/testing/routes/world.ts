// A school with one of everything, and ways to make more, for calling every route with real input.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { accountRoutes } from '@campus/contract/accounts';
import { adminRoutes } from '@campus/contract/admin';
import { groupRoutes } from '@campus/contract/groups';
import type { Route } from '@campus/contract/http';
import { NO_SCOPE, orgRoutes } from '@campus/contract/orgs';
import { serviceRoutes } from '@campus/contract/services';
import { squareRoutes } from '@campus/contract/square';
import sharp from 'sharp';
import type { TestCampus } from '../campus';
import type { Client } from '../client';
import { TEST_PASSWORD, type TestMember } from '../seed';

/** In every name and text of this school, so that a leak to another shows. */
export const PRIVATE = 'Kestrel';

export type Site = Pick<TestCampus, 'schoolId' | 'addMember' | 'client' | 'mailbox'>;

/** The teacher owns `group` and `org`. The student is in both. The bystander is in neither. */
export type Cast = Record<'admin' | 'teacher' | 'student' | 'bystander', TestMember>;

export interface Prepared {
  /** Replaces the case's usual caller, for a call that uses up its session or account. */
  caller?: Client;
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: Uint8Array;
}

export interface RouteCase {
  route: Route;
  /** Who may call it. */
  by: keyof Cast;
  /** A member of the same school who may not. */
  notBy?: keyof Cast;
  prepare?(world: World): Prepared | Promise<Prepared>;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export const on = (id: string, body?: object): Prepared => ({ params: { id }, body });
export const unique = (label: string): string => `${label} ${PRIVATE} ${randomUUID().slice(0, 8)}`;

export const serviceFields = {
  name: `Grades ${PRIVATE}`,
  description: '',
  url: 'https://school.example/grades',
  serviceTags: ['grades'],
  targetTags: ['grade:3'],
  dueAt: null,
};

export function newListing(): { memberNo: string; realName: string; email: string } {
  const memberNo = `N${randomUUID().slice(0, 8)}`;
  return { memberNo, realName: `Nia ${PRIVATE}`, email: `${memberNo}@test.example` };
}

const FEED = `<rss version="2.0"><channel><title>News</title>
  <item><title>${PRIVATE}</title><link>https://news.example/1</link></item></channel></rss>`;

/** The server must run with FEEDS_ALLOW_PRIVATE. A benchmark passes a large `group` and `org`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It defines `World`.
export async function createWorld(site: Site, cast: Cast, large?: { group: string; org: string }) {
  const { admin, teacher, student } = cast;
  const feeds = createServer((_, response) => response.end(FEED))
    .listen(0, '127.0.0.1')
    .unref();
  await once(feeds, 'listening');
  const create = { width: 1200, height: 900, channels: 3, background: 'teal' } as const;

  const make = {
    member: () => site.addMember(unique('Member')),
    feedUrl: () => `http://127.0.0.1:${(feeds.address() as AddressInfo).port}/${randomUUID()}`,
    async group(...members: TestMember[]) {
      const userIds = members.map(member => member.id);
      const body = { id: randomUUID(), type: 'course', name: unique('Course'), userIds } as const;
      return (await teacher.call(groupRoutes.create, { body })).group;
    },
    async org() {
      const id = randomUUID();
      await admin.call(orgRoutes.create, {
        body: { id, name: unique('Club'), kind: 'club', scope: NO_SCOPE },
      });
      await admin.call(orgRoutes.replaceOwner, { params: { id }, body: { userId: teacher.id } });
      await student.call(orgRoutes.follow, { params: { id }, body: { following: true } });
      return id;
    },
    async service() {
      const id = randomUUID();
      await admin.call(serviceRoutes.save, { params: { id }, body: serviceFields });
      return id;
    },
    async entry() {
      const listing = newListing();
      const { id } = await admin.call(adminRoutes.addEntry, {
        body: { ...listing, id: randomUUID() },
      });
      return { id, ...listing };
    },
    async account() {
      const body = { email: `${randomUUID()}@home.example`, password: TEST_PASSWORD };
      return site.client((await site.client().call(accountRoutes.signUp, { body })).token);
    },
    async pendingPost(orgId?: string) {
      const body = { id: randomUUID(), orgId, title: unique('Post'), bodyHtml: '<p>Text</p>' };
      return (await teacher.call(squareRoutes.createPost, { body })).post.id;
    },
    async post(orgId?: string) {
      const id = await make.pendingPost(orgId);
      await admin.call(squareRoutes.approvePost, { params: { id } });
      return id;
    },
    async comment(postId: string) {
      const body = { id: randomUUID(), body: unique('Comment') };
      await student.call(squareRoutes.addComment, { params: { id: postId }, body });
      return body.id;
    },
  };

  const org = large?.org ?? (await make.org());
  return {
    ...cast,
    site,
    make,
    org,
    group: large?.group ?? (await make.group(student)).id,
    post: await make.post(org),
    service: await make.service(),
    image: await sharp({ create }).jpeg().toBuffer(),
  };
}
