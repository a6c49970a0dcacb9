import { onTestFinished } from 'vitest';
import { startCommand } from '../../server/src/testing/command';

/** Runs `campus serve` on a test's data, as a process that can be killed. */
export async function serve(campus, env = {}) {
  const server = await startCommand('serve', { ...campus.env, SEND_RATE_LIMIT: '1000000', ...env });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}
