// Serves the contract's routes. Each demands a verified member unless it says otherwise.
import { errorReply, type Route, type RouteReply, type RouteRequest } from '@campus/contract/http';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { requireMember, requireSession, type Member, type Session } from '../accounts/sessions';
import type { Context } from '../context';
import type { RateLimit } from './rate-limits';
import { forbidden, invalid, Refusal } from './refusal';

type Caller<R extends Route> = R extends { access: 'public' }
  ? object
  : R extends { access: 'account' }
    ? { session: Session }
    : { session: Session; member: Member };

export type Call<R extends Route> = RouteRequest<R> &
  Caller<R> &
  (R extends { file: object } ? { file: Buffer } : object) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

export type Serve = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R>>
) => void;

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | undefined;
  }
}

const WRITES: RateLimit = { what: 'changes', max: 3000, perMinutes: 1 };

async function readFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = new Refusal(413, `A file can be at most ${maxBytes / 2 ** 20} MB.`);
  const FORM_OVERHEAD_BYTES = 10_000;
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge;
  const part = await request
    .file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } })
    .catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` does not always throw when it is the last chunk that passes the limit.
  if (part?.file.truncated) throw tooLarge;
  if (!bytes) throw invalid('Send one file as multipart/form-data, in the field "file".', 'file');
  return bytes;
}

export function createServe(app: FastifyInstance, ctx: Context): Serve {
  app.decorateRequest('session');

  return (route, handle) => {
    const { method, access = 'member', params, query, body, file } = route;

    async function admit(request: FastifyRequest): Promise<void> {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
      const session = await requireSession(ctx, token);
      request.session = session;
      if (method !== 'GET') await ctx.limits.consume(WRITES, session.userId);
      if (access === 'account') return;
      const { isAdmin } = requireMember(session);
      if (access === 'admin' && !isAdmin) throw forbidden('Only a school admin can do this.');
    }

    app.route({
      method,
      url: `/api${route.path}`,
      schema: {
        summary: route.summary,
        security: access === 'public' ? [] : [{ bearer: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(file && { consumes: ['multipart/form-data'] }),
        response: { 200: route.reply, default: errorReply },
      },
      onRequest: access === 'public' ? [] : [admit],
      handler: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        return handle({
          request,
          reply,
          params: request.params,
          query: request.query,
          body: request.body,
          session: request.session,
          member: request.session?.member,
          file: file && (await readFile(request, file.maxBytes)),
        } as unknown as Parameters<typeof handle>[0]);
      },
    });
  };
}
