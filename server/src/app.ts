// Builds the HTTP and socket application. Listening is `server.ts`'s job.
import { systemRoutes } from '@campus/contract/system';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from './context';
import { currentRevision } from './db/writer';
import { features } from './features';
import { createServe } from './http/api';
import { hangUpOnceAnswered } from './http/draining';
import { asRefusal, MAX_JSON_BYTES } from './http/errors';
import { createTurnstile, queueRequests } from './http/turnstile';
import { serveWebApp } from './http/web-app';
import { attachSockets } from './realtime/sockets';

const contentSecurityPolicy = {
  directives: {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    // A demo on a local network is plain HTTP.
    upgradeInsecureRequests: null,
  },
};

export async function buildApp(ctx: Context, webDir?: string): Promise<FastifyInstance> {
  function refuse(error: unknown, _request: unknown, reply: FastifyReply): void {
    const { status, message, details } = asRefusal(error, ctx.log);
    if (details.retryAfterMs) reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
    void reply.status(status).send({ message, ...details });
  }

  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: ctx.settings.TRUST_PROXY,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error } : { value: data };
  });
  // Parsing a reply drops every field that the contract does not name.
  app.setSerializerCompiler<ZodType>(({ schema }) => reply => {
    const { data, error } = schema.safeParse(reply);
    if (error) throw new Error(`A reply breaks the contract: ${error.message}`);
    return JSON.stringify(data);
  });
  // Many clients label every POST as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done)
  );

  await app.register(helmet, { contentSecurityPolicy });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Campus API', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const awaitTurn = createTurnstile();
  queueRequests(app, awaitTurn);

  const serve = createServe(app, ctx);
  serve(systemRoutes.openApi, async () => app.swagger());
  serve(systemRoutes.health, async () => {
    await currentRevision(ctx.db);
    return { status: 'ok' as const };
  });
  for (const serveFeature of features) serveFeature(serve, ctx);
  await serveWebApp(app, webDir);
  await attachSockets(app, ctx, awaitTurn);
  hangUpOnceAnswered(app);
  return app;
}
