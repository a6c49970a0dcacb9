// Builds dist/: the server as one file, and the web app beside it. Each is skipped when up to date.
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { changedAt, fromRoot, npm } from './run.mjs';

export const PROGRAM = fromRoot('dist/campus.js');
const WEB = fromRoot('dist/web');
const NOT_SOURCE = ['node_modules', 'dist', '.expo', '__tests__', 'android', 'ios'];

/** @type {(folder: string) => number} */
const newestIn = folder =>
  Math.max(
    0,
    ...readdirSync(folder, { withFileTypes: true })
      .filter(entry => !NOT_SOURCE.includes(entry.name))
      .map(entry => (entry.isDirectory() ? newestIn : changedAt)(path.join(folder, entry.name)))
  );

/** @type {(output: string, workspace: string) => boolean} */
const isFresh = (output, workspace) =>
  changedAt(output) >
  Math.max(
    newestIn(fromRoot(workspace)),
    newestIn(fromRoot('contract')),
    changedAt(fromRoot('package-lock.json'))
  );

export async function buildServer() {
  if (isFresh(PROGRAM, 'server')) return;
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
  await build({
    entryPoints: {
      campus: fromRoot('server/src/cli/main.ts'),
      'feed-worker': fromRoot('server/src/resources/feed-worker.mjs'),
      'table-worker': fromRoot('server/src/roster/table-worker.mjs'),
    },
    outdir: path.dirname(PROGRAM),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // An installed package has no workspaces, so only the contract is bundled in.
    external: Object.keys(dependencies),
  });
}

export function buildWeb() {
  if (isFresh(path.join(WEB, 'index.html'), 'mobile')) return;
  // The web app talks to the origin that serves it, whatever address a phone build was given.
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_SERVER_URL: '',
  };
  if (!npm(['run', 'export:web', '-w', 'mobile'], env)) process.exit(1);
  const unfinished = `${WEB}.unfinished`;
  for (const folder of [WEB, unfinished]) rmSync(folder, { recursive: true, force: true });
  cpSync(fromRoot('mobile/dist/web'), unfinished, { recursive: true });
  for (const name of readdirSync(unfinished, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(unfinished, name);
    if (/\.(js|css|ttf|wasm)$/.test(name))
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  renameSync(unfinished, WEB);
}
