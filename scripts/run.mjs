// Runs programs from the project's root, with the terminal attached.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** @type {(...parts: string[]) => string} */
export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** @type {(file: string) => number} */
export const changedAt = file => (existsSync(file) ? statSync(file).mtimeMs : 0);

/** Returns whether it succeeded. @type {(args: string[], env?: object) => boolean} */
export const npm = (args, env) =>
  spawnSync('npm', args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    shell: process.platform === 'win32',
  }).status === 0;

export function installIfMissing() {
  const installedAt = changedAt(fromRoot('node_modules/.package-lock.json'));
  if (installedAt >= changedAt(fromRoot('package-lock.json'))) return;
  console.log('Installing and building. The first time, this takes a few minutes.');
  if (!npm(['ci', '--include=dev', '--loglevel=error'])) process.exit(1);
}
