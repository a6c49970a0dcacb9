import { randomUUID } from 'node:crypto';
import { conversationRoutes as conversation } from '@campus/contract/conversations';
import { groupRoutes as group, peopleRoutes } from '@campus/contract/groups';
import { messageRoutes as message } from '@campus/contract/messages';
import type { ClientEventName } from '@campus/contract/socket';
import { uploadRoutes } from '@campus/contract/uploads';
import { on, PRIVATE, unique, type Prepared, type RouteCase, type World } from './world';

const trackedIn = async ({ teacher, group: id }: World): Promise<string> =>
  (await teacher.send(id, PRIVATE, { tracked: true, pin: {} })).id;
const onTracked = (body?: object) => async (world: World) => on(await trackedIn(world), body);
const onGroup = (body?: object) => (world: World) => on(world.group, body);

const onNewMember =
  (body?: object) =>
  async ({ teacher, make, group: id }: World) => {
    const userId = (await make.member()).id;
    await teacher.call(group.addMembers, { params: { id }, body: { userIds: [userId] } });
    return { params: { id, userId }, body };
  };
async function onJoinCode({ make }: World): Promise<Prepared> {
  return { params: { code: (await make.group()).joinUrl!.split('/').at(-1)! } };
}

const forMembers = { by: 'student', notBy: 'bystander' } as const;
const forManagers = { by: 'teacher', notBy: 'student' } as const;

export const messageCases: RouteCase[] = [
  { route: conversation.list, by: 'student' },
  { route: conversation.sync, by: 'student', prepare: () => ({ query: { mark: '', heard: 0 } }) },
  {
    route: conversation.openDirect,
    by: 'student',
    prepare: async w => ({ body: { userId: (await w.make.member()).id } }),
  },
  {
    route: conversation.history,
    ...forMembers,
    prepare: w => ({ ...on(w.group), query: { before: 9000, limit: 50 } }),
  },
  { route: conversation.trackedAndPinned, ...forMembers, prepare: onGroup() },
  { route: conversation.markRead, ...forMembers, prepare: onGroup({ seq: 1 }) },
  {
    route: conversation.configure,
    ...forMembers,
    prepare: onGroup({ pinned: true, mutedUntil: null }),
  },
  { route: conversation.reach, ...forManagers, prepare: w => on(w.org) },

  {
    route: message.send,
    ...forManagers,
    prepare: w => on(w.org, { id: randomUUID(), kind: 'app', body: PRIVATE, pin: null }),
  },
  { route: message.remove, ...forManagers, prepare: onTracked() },
  { route: message.markSeen, ...forMembers, prepare: onTracked() },
  { route: message.pin, ...forManagers, prepare: onTracked({ until: Date.UTC(2100, 0) }) },
  { route: message.unpin, ...forManagers, prepare: onTracked() },
  { route: message.dismissPin, by: 'teacher', notBy: 'bystander', prepare: onTracked() },
  { route: message.keep, ...forMembers, prepare: onTracked({ kept: true }) },
  { route: message.readDetail, ...forManagers, prepare: onTracked() },
  { route: message.remind, ...forManagers, prepare: onTracked() },
  { route: message.mine, by: 'student' },

  { route: uploadRoutes.upload, by: 'student', prepare: w => ({ file: w.image }) },
  {
    route: uploadRoutes.download,
    ...forMembers,
    async prepare({ teacher, group: id, image }) {
      const { url: imageUrl } = await teacher.call(uploadRoutes.upload, { file: image });
      await teacher.send(id, '', { imageUrl });
      return on(imageUrl.split('/').at(-1)!);
    },
  },

  { route: peopleRoutes.search, by: 'student', prepare: () => ({ query: { q: 'kes' } }) },
  { route: peopleRoutes.classes, ...forManagers, prepare: () => ({ query: { q: '' } }) },
  {
    route: peopleRoutes.checkNumbers,
    ...forManagers,
    prepare: w => ({ body: { memberNos: [w.student.memberNo] } }),
  },
  {
    route: group.create,
    ...forManagers,
    prepare: w => ({
      body: { id: randomUUID(), type: 'office', name: unique('Office'), userIds: [w.admin.id] },
    }),
  },
  { route: group.info, ...forMembers, prepare: onGroup() },
  { route: group.rename, ...forManagers, prepare: onGroup({ name: unique('Course') }) },
  { route: group.members, ...forMembers, prepare: onGroup() },
  {
    route: group.addMembers,
    ...forManagers,
    prepare: async w => on(w.group, { userIds: [(await w.make.member()).id] }),
  },
  { route: group.removeMember, ...forManagers, prepare: onNewMember() },
  { route: group.setRole, ...forManagers, prepare: onNewMember({ role: 'admin' }) },
  {
    route: group.setOwner,
    ...forManagers,
    prepare: async w => on((await w.make.group(w.student)).id, { userId: w.student.id }),
  },
  { route: group.leave, ...forMembers, prepare: async w => on((await w.make.group(w.student)).id) },
  { route: group.places, ...forManagers, prepare: onGroup() },
  {
    route: group.removePlace,
    ...forManagers,
    async prepare({ teacher, make, group: id }) {
      const { id: entryId, memberNo } = await make.entry();
      await teacher.call(group.addMembers, { params: { id }, body: { memberNos: [memberNo] } });
      return { params: { id, entryId } };
    },
  },
  { route: group.replaceCode, ...forManagers, prepare: onGroup() },
  { route: group.preview, by: 'bystander', prepare: onJoinCode },
  { route: group.join, by: 'bystander', prepare: onJoinCode },
];

export type EventCase = Required<Pick<RouteCase, 'by' | 'notBy'>> & {
  payload(world: World): object | Promise<object>;
};

const aboutTracked = async (world: World): Promise<object> => ({
  messageId: await trackedIn(world),
});

export const eventCases: Record<ClientEventName, EventCase> = {
  'message:send': {
    ...forMembers,
    payload: w => ({ id: randomUUID(), conversationId: w.group, body: PRIVATE }),
  },
  'message:read': { ...forMembers, payload: aboutTracked },
  'conversation:read': { ...forMembers, payload: w => ({ conversationId: w.group, seq: 2 }) },
  'reminder:send': { ...forManagers, payload: aboutTracked },
};
