import { open } from 'node:fs/promises';
import { uploadRoutes } from '@campus/contract/uploads';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import type { RateLimit } from '../http/rate-limits';
import { notFound } from '../http/refusal';
import { canReadUpload } from './access';
import { storeUpload, uploadFile } from './files';

const UPLOADS: RateLimit = { what: 'uploads', max: 200, perMinutes: 10 };

export function serveUploads(serve: Serve, ctx: Context): void {
  serve(uploadRoutes.upload, async ({ member, file }) => {
    await ctx.limits.consume(UPLOADS, member.id);
    return { url: await storeUpload(ctx, member, file) };
  });
  serve(uploadRoutes.download, async ({ member, params, reply }) => {
    if (!(await canReadUpload(ctx.db, member, params.id))) throw notFound('image');
    const file = await open(uploadFile(ctx, params.id)).catch((err: unknown) => {
      ctx.log.warn({ err }, 'An image cannot be read from DATA_DIR, which all nodes must share');
      throw notFound('image');
    });
    return reply.type('image/jpeg').send(file.createReadStream());
  });
}
