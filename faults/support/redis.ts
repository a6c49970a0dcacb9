import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { findRedis } from '../../scripts/programs.mjs';
import { eventually } from '../../server/src/testing/eventually';
import { freePort } from '../../server/src/testing/ports';

export async function startRedis() {
  const port = await freePort();
  let child;
  async function start() {
    child = spawn(findRedis(), ['--port', `${port}`, '--bind', '127.0.0.1', '--save', ''], {
      cwd: tmpdir(),
    });
    let output = '';
    child.stdout.on('data', text => (output += text));
    await eventually('Redis', () => output.includes('Ready to accept connections'));
  }
  await start();
  return {
    url: `redis://127.0.0.1:${port}`,
    start,
    signal: name => child.kill(name),
    stop: async () => child.kill('SIGKILL') && (await once(child, 'exit')),
  };
}
