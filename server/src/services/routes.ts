import { responsibilityRoutes } from '@campus/contract/responsibility';
import { serviceRoutes } from '@campus/contract/services';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import { rateService, removeService, saveService } from './catalogue';
import {
  listCohorts,
  listServices,
  listServiceTags,
  recommendServices,
  requireService,
} from './queries';
import { createItem, listItems, requireItem, updateItem } from './responsibility';

export function serveServices(serve: Serve, ctx: Context): void {
  const { db } = ctx;

  serve(serviceRoutes.recommended, async ({ member }) => ({
    services: await recommendServices(db, member, ctx.clock.now()),
  }));
  serve(serviceRoutes.list, ({ member, query }) => listServices(db, member, query));
  serve(serviceRoutes.tags, async ({ member }) => ({ tags: await listServiceTags(db, member) }));
  serve(serviceRoutes.get, async ({ member, params }) => ({
    service: await requireService(db, member, params.id),
  }));
  serve(serviceRoutes.rate, async ({ member, params, body }) => ({
    service: await ctx.write(tx => rateService(tx, member, params.id, body.useful)),
  }));

  serve(serviceRoutes.cohorts, async ({ member }) => ({ cohorts: await listCohorts(db, member) }));
  serve(serviceRoutes.save, async ({ member, params, body }) => ({
    service: await ctx.write(tx => saveService(ctx, tx, member, params.id, body)),
  }));
  serve(serviceRoutes.remove, async ({ member, params }) => {
    await ctx.write(tx => removeService(tx, member, params.id));
    return {};
  });

  serve(responsibilityRoutes.list, ({ member, query }) => listItems(db, member, query));
  serve(responsibilityRoutes.get, async ({ member, params }) => ({
    item: await requireItem(db, member, params.id),
  }));
  serve(responsibilityRoutes.create, async ({ member, body }) => ({
    item: await ctx.write(tx => createItem(tx, member, body)),
  }));
  serve(responsibilityRoutes.update, async ({ member, params, body }) => ({
    item: await ctx.write(tx => updateItem(tx, member, params.id, body)),
  }));
}
