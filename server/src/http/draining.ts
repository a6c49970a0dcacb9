import type { FastifyInstance } from 'fastify';

/** Node would wait on a connection that falls idle after closing began, or that never speaks. */
export function hangUpOnceAnswered(app: FastifyInstance): void {
  let unanswered = 0;
  let closing = false;
  function hangUpIfDone(): void {
    if (closing && !unanswered) app.server.closeAllConnections();
  }

  app.server.on('request', (_request, response) => {
    unanswered += 1;
    response.once('close', () => {
      unanswered -= 1;
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    hangUpIfDone();
  });
}
