// The app's web export takes every path outside /api.
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

const HASHED_FILES = /[\\/](_expo|assets)[\\/]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets)(\/|$)/;

export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          HASHED_FILES.test(file.slice(webDir.length)) ? 'max-age=31536000, immutable' : 'no-cache'
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!webDir || request.method !== 'GET' || NOT_A_SCREEN.test(request.url)) {
      throw new Refusal(404, 'There is no such route. See /api/openapi.json.');
    }
    // Returned, it would be awaited, which adds one listener more than Node allows in silence.
    void reply.sendFile('index.html');
  });
}
