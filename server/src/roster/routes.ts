import { kindsFromQuery, rosterRoutes } from '@campus/contract/roster';
import type { Context } from '../context';
import type { Call, Serve } from '../http/api';
import type { RateLimit } from '../http/rate-limits';
import { applyPlan } from './import';
import { planImport, type ImportPlan } from './plan';

const FILES: RateLimit = { what: 'roster files', max: 200, perMinutes: 5 };

export function serveRoster(serve: Serve, ctx: Context): void {
  async function planFor({
    member,
    query,
    file,
  }: Call<typeof rosterRoutes.import | typeof rosterRoutes.preview>): Promise<ImportPlan> {
    await ctx.limits.consume(FILES, member.id);
    const kinds = kindsFromQuery(query);
    return planImport(ctx.db, member.schoolId, file, {
      ...query,
      kindOf: org => kinds.get(org.position),
    });
  }

  serve(rosterRoutes.preview, async call => (await planFor(call)).preview);
  serve(rosterRoutes.import, async call => {
    const plan = await planFor(call);
    await applyPlan(ctx, plan, { ownerId: call.member.id });
    return plan.preview;
  });
}
