import { orgRoutes } from '@campus/contract/orgs';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import { configureOrg, followOrg } from './account';
import { amendOrg, listUnits, openOrg } from './charter';
import { listOrgs, recommendOrgs, requireOrg } from './queries';
import { changeRole, listRoles, replaceOwner } from './team';

export function serveOrgs(serve: Serve, ctx: Context): void {
  const { db } = ctx;

  serve(orgRoutes.list, ({ member, query }) => listOrgs(db, member, query));
  serve(orgRoutes.mine, ({ member, query }) => listOrgs(db, member, { ...query, mine: true }));
  serve(orgRoutes.recommended, async ({ member }) => ({ orgs: await recommendOrgs(db, member) }));
  serve(orgRoutes.get, async ({ member, params }) => ({
    org: await requireOrg(db, member, params.id),
  }));
  serve(orgRoutes.follow, async ({ member, params, body }) => ({
    org: await ctx.write(tx => followOrg(tx, member, params.id, body.following)),
  }));
  serve(orgRoutes.configure, async ({ member, params, body }) => ({
    org: await ctx.write(tx => configureOrg(ctx, tx, member, params.id, body)),
  }));

  serve(orgRoutes.roles, ({ member, params, query }) =>
    listRoles(db, member, params.id, query.cursor)
  );
  serve(orgRoutes.setRole, async ({ member, params, body }) => {
    await ctx.write(tx => changeRole(tx, member, params.id, params.userId, body.role));
    return {};
  });
  serve(orgRoutes.removeRole, async ({ member, params }) => {
    await ctx.write(tx => changeRole(tx, member, params.id, params.userId, null));
    return {};
  });

  serve(orgRoutes.units, ({ member, query }) => listUnits(db, member, query));
  serve(orgRoutes.create, async ({ member, body }) => ({
    org: await ctx.write(tx => openOrg(ctx, tx, member, body)),
  }));
  serve(orgRoutes.amend, async ({ member, params, body }) => ({
    org: await ctx.write(tx => amendOrg(ctx, tx, member, params.id, body)),
  }));
  serve(orgRoutes.replaceOwner, async ({ member, params, body }) => {
    await ctx.write(tx => replaceOwner(tx, member, params.id, body.userId));
    return {};
  });
}
