import { groupRoutes, peopleRoutes, type Group } from '@campus/contract/groups';
import type { FastifyRequest } from 'fastify';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import type { Serve } from '../http/api';
import type { RateLimit } from '../http/rate-limits';
import { requireGroup, requireRosterAccess } from './access';
import { addToGroup } from './adding';
import { byMemberNumbers } from './candidates';
import { listClasses } from './classes';
import { createGroup, renameGroup } from './creating';
import { countHeldPlaces } from './held-places';
import { joinByCode, previewGroup, replaceJoinCode } from './joining';
import { leaveGroup, removeHeldPlace, removeMember } from './leaving';
import { setAdmin, setOwner } from './ownership';
import { listHeldPlaces, listMembers, searchPeople } from './people';

const NEW_GROUPS: RateLimit = { what: 'new groups', max: 60, perMinutes: 10 };

function servePeople(serve: Serve, { db }: Context): void {
  serve(peopleRoutes.search, ({ member, query }) => searchPeople(db, member.schoolId, query));
  serve(peopleRoutes.classes, async ({ member, query }) => {
    requireRosterAccess(member, "list the roster's classes");
    return listClasses(db, member.schoolId, query);
  });
  serve(peopleRoutes.checkNumbers, async ({ member, body }) => {
    requireRosterAccess(member, 'look up member numbers');
    return byMemberNumbers(db, member.schoolId, body.memberNos);
  });
}

export function serveGroups(serve: Serve, ctx: Context): void {
  const { db, write, limits, settings } = ctx;
  const change = (work: (tx: Tx) => Promise<void>): Promise<Record<string, never>> =>
    write(work).then(() => ({}));

  async function describe(member: Member, id: string, request: FastifyRequest): Promise<Group> {
    const { joinCode, ...group } = await requireGroup(db, member, id);
    const address = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return {
      ...group,
      placeCount: await countHeldPlaces(db, id),
      joinUrl: joinCode && `${address.replace(/\/+$/, '')}/join/${joinCode}`,
    };
  }

  servePeople(serve, ctx);
  serve(groupRoutes.create, async ({ member, body, request }) => {
    await limits.consume(NEW_GROUPS, member.id);
    const id = await write(tx => createGroup(tx, member, body));
    return { group: await describe(member, id, request) };
  });
  serve(groupRoutes.info, async ({ member, params, request }) => ({
    group: await describe(member, params.id, request),
  }));
  serve(groupRoutes.members, async ({ member, params, query }) => {
    await requireGroup(db, member, params.id);
    return listMembers(db, params.id, query);
  });
  serve(groupRoutes.places, async ({ member, params, query }) => {
    await requireGroup(db, member, params.id, 'seePlaces');
    return listHeldPlaces(db, params.id, query.cursor);
  });
  serve(groupRoutes.addMembers, ({ member, params, body }) =>
    write(async tx =>
      addToGroup(tx, member, await requireGroup(tx.db, member, params.id, 'changeMembers'), body)
    )
  );
  serve(groupRoutes.rename, ({ member, params, body }) =>
    change(tx => renameGroup(tx, member, params.id, body.name))
  );
  serve(groupRoutes.removeMember, ({ member, params }) =>
    change(tx => removeMember(tx, member, params))
  );
  serve(groupRoutes.removePlace, ({ member, params }) =>
    change(tx => removeHeldPlace(tx, member, params))
  );
  serve(groupRoutes.setRole, ({ member, params, body }) =>
    change(tx => setAdmin(tx, member, params, body.role))
  );
  serve(groupRoutes.setOwner, ({ member, params, body }) =>
    change(tx => setOwner(tx, member, params.id, body.userId))
  );
  serve(groupRoutes.leave, ({ member, params }) => change(tx => leaveGroup(tx, member, params.id)));
  serve(groupRoutes.replaceCode, ({ member, params }) =>
    change(tx => replaceJoinCode(tx, member, params.id))
  );
  serve(groupRoutes.preview, ({ member, params }) => previewGroup(db, member, params.code));
  serve(groupRoutes.join, ({ member, params }) => write(tx => joinByCode(tx, member, params.code)));
}
