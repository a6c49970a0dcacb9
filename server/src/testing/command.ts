// Runs the built `campus` program, as an operator does.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { buildServer, PROGRAM } from '../../../scripts/build-steps.mjs';
import { eventually } from './eventually';

type Environment = Record<string, string | undefined>;

export interface Running {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  output(): string;
  exited: Promise<number | null>;
}

export interface RunningServer extends Running {
  url: string;
  /** Returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** `wrapper` goes before the program, for running it under a limit. */
async function launch(args: string[], env: Environment, wrapper: string[] = []): Promise<Running> {
  await buildServer();
  const [command = '', ...rest] = [...wrapper, process.execPath, PROGRAM, ...args];
  const child = spawn(command, rest, {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  return { child, output: () => output, exited: once(child, 'close').then(() => child.exitCode) };
}

export async function runCommand(
  args: string[],
  env: Environment
): Promise<{ code: number | null; output: string }> {
  const { exited, output } = await launch(args, env);
  return { code: await exited, output: output() };
}

/** Starts `campus serve` or `campus demo`, on a free port unless `env` names one. */
export async function startCommand(
  command: 'serve' | 'demo',
  env: Environment,
  wrapper?: string[]
): Promise<RunningServer> {
  const running = await launch([command], { PORT: '0', ...env, LOG_LEVEL: 'info' }, wrapper);
  const { child, output, exited } = running;
  const findAddress = (): string | undefined => {
    if (child.exitCode !== null) throw new Error(`campus ${command} ended:\n${output()}`);
    return output().match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
  };
  return {
    ...running,
    url: await eventually(`campus ${command} to listen`, findAddress, 90_000),
    stop: signal => (child.kill(signal), exited),
  };
}
