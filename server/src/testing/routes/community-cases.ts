import { randomUUID } from 'node:crypto';
import { NO_SCOPE, orgRoutes as org } from '@campus/contract/orgs';
import { resourceRoutes as resource } from '@campus/contract/resources';
import { responsibilityRoutes as responsibility } from '@campus/contract/responsibility';
import { serviceRoutes as service } from '@campus/contract/services';
import { squareRoutes as square } from '@campus/contract/square';
import {
  on,
  PRIVATE,
  serviceFields,
  unique,
  type Prepared,
  type RouteCase,
  type World,
} from './world';

const charter = (): object => ({ name: unique('Club'), kind: 'club', scope: NO_SCOPE });
const link = (): { id: string; source: string; title: string; url: string } => {
  const id = randomUUID();
  return { id, source: PRIVATE, title: 'News', url: `https://news.example/${id}` };
};
const item = ({ org: ownerOrgId, service: serviceId }: World) =>
  ({
    id: randomUUID(),
    need: PRIVATE,
    level: 'school',
    ownerOrgId,
    serviceId,
    status: 'planned',
    note: '',
  }) as const;
const reason = { reason: 'Off topic' };

const onComment = (body?: object) => async (w: World) => on(await w.make.comment(w.post), body);
async function onFeed({ admin, make }: World): Promise<Prepared> {
  const body = { id: randomUUID(), source: PRIVATE, url: make.feedUrl() };
  return on((await admin.call(resource.addFeed, { body })).feed.id);
}
const onEditor =
  (body?: object) =>
  async ({ teacher, make, org: id }: World) => {
    const params = { id, userId: (await make.member()).id };
    await teacher.call(org.setRole, { params, body: { role: 'editor' } });
    return { params, body };
  };

const onItem = (body?: object) => async (world: World) =>
  on((await world.admin.call(responsibility.create, { body: item(world) })).item.id, body);

const forOwner = { by: 'teacher', notBy: 'student' } as const;

export const communityCases: RouteCase[] = [
  { route: org.list, by: 'student', prepare: () => ({ query: { q: '' } }) },
  { route: org.mine, by: 'teacher' },
  { route: org.recommended, by: 'student' },
  { route: org.get, by: 'student', prepare: w => on(w.org) },
  {
    route: org.follow,
    by: 'student',
    prepare: async w => on(await w.make.org(), { following: false }),
  },
  {
    route: org.configure,
    ...forOwner,
    prepare: w => on(w.org, { intro: PRIVATE, color: '#112233', menuLinks: [] }),
  },
  { route: org.roles, ...forOwner, prepare: w => on(w.org) },
  { route: org.setRole, ...forOwner, prepare: onEditor({ role: 'moderator' }) },
  { route: org.removeRole, ...forOwner, prepare: onEditor() },
  { route: org.units, by: 'admin' },
  { route: org.create, by: 'admin', prepare: () => ({ body: { id: randomUUID(), ...charter() } }) },
  { route: org.amend, by: 'admin', prepare: async w => on(await w.make.org(), charter()) },
  {
    route: org.replaceOwner,
    by: 'admin',
    prepare: async w => on(await w.make.org(), { userId: w.bystander.id }),
  },

  { route: square.feed, by: 'student' },
  { route: square.orgPosts, by: 'student', prepare: w => on(w.org) },
  { route: square.myPosts, by: 'teacher' },
  {
    route: square.createPost,
    ...forOwner,
    prepare: w => ({
      body: {
        id: randomUUID(),
        orgId: w.org,
        title: PRIVATE,
        bodyHtml: '<p>Text</p>',
        images: [],
        event: null,
      },
    }),
  },
  { route: square.post, by: 'student', prepare: w => on(w.post) },
  { route: square.deletePost, ...forOwner, prepare: async w => on(await w.make.post()) },
  { route: square.like, by: 'student', prepare: w => on(w.post, { liked: true }) },
  { route: square.report, by: 'student', prepare: async w => on(await w.make.post(), reason) },
  { route: square.comments, by: 'student', prepare: w => on(w.post) },
  {
    route: square.addComment,
    by: 'student',
    prepare: w => on(w.post, { id: randomUUID(), body: PRIVATE }),
  },
  { route: square.myComments, by: 'student' },
  { route: square.deleteComment, by: 'student', notBy: 'bystander', prepare: onComment() },
  { route: square.hideComment, ...forOwner, prepare: onComment({ hidden: true }) },
  { route: square.moderation, by: 'student' },
  { route: square.setModeration, by: 'admin', prepare: () => ({ body: { moderationOn: true } }) },
  { route: square.reviewQueue, by: 'admin' },
  { route: square.approvePost, by: 'admin', prepare: async w => on(await w.make.pendingPost()) },
  { route: square.takeDownPost, by: 'admin', prepare: async w => on(await w.make.post(), reason) },
  { route: square.takeDownComment, by: 'admin', prepare: onComment(reason) },

  { route: resource.list, by: 'student' },
  { route: resource.add, by: 'admin', prepare: () => ({ body: link() }) },
  {
    route: resource.remove,
    by: 'admin',
    async prepare({ admin }) {
      const body = link();
      await admin.call(resource.add, { body });
      return on(body.id);
    },
  },
  { route: resource.feeds, by: 'admin' },
  {
    route: resource.addFeed,
    by: 'admin',
    prepare: w => ({ body: { id: randomUUID(), source: 'News', url: w.make.feedUrl() } }),
  },
  { route: resource.refreshFeed, by: 'admin', prepare: onFeed },
  { route: resource.removeFeed, by: 'admin', prepare: onFeed },

  { route: service.recommended, by: 'student' },
  { route: service.list, by: 'student', prepare: () => ({ query: { tag: 'grades' } }) },
  { route: service.tags, by: 'student' },
  { route: service.get, by: 'student', prepare: w => on(w.service) },
  { route: service.rate, by: 'student', prepare: w => on(w.service, { useful: true }) },
  { route: service.cohorts, by: 'admin' },
  { route: service.save, by: 'admin', prepare: w => on(w.service, serviceFields) },
  { route: service.remove, by: 'admin', prepare: async w => on(await w.make.service()) },

  { route: responsibility.list, by: 'admin' },
  { route: responsibility.create, by: 'admin', prepare: w => ({ body: item(w) }) },
  { route: responsibility.get, by: 'admin', prepare: onItem() },
  { route: responsibility.update, by: 'admin', prepare: onItem({ status: 'live' }) },
];
