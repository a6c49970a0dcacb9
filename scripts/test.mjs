// Runs every suite that this machine can, and says which it left out. CI leaves out none.
import { findChromium, findPostgres, findRedis } from './programs.mjs';
import { npm } from './run.mjs';

const chromium = { found: findChromium(), get: 'apt install chromium, or set CHROMIUM_PATH' };
const postgres = {
  found: findPostgres(),
  get: 'apt install postgresql, or put initdb on the PATH',
};
const redis = { found: findRedis(), get: 'apt install redis-server' };

const vitest = project => ['exec', '--', 'vitest', 'run', '--project', project];
const suites = [
  { name: 'server and messaging engine on SQLite', args: vitest('sqlite'), needs: [] },
  { name: 'server on PostgreSQL', args: vitest('postgres'), needs: [postgres] },
  { name: 'several nodes', args: vitest('cluster'), needs: [postgres, redis] },
  { name: 'screens on the iOS and Android presets', args: ['test', '-w', 'mobile'], needs: [] },
  { name: 'browser', args: ['exec', '--', 'playwright', 'test'], needs: [chromium] },
];

function run({ name, args, needs }) {
  const missing = needs.filter(program => !program.found).map(program => program.get);
  if (missing.length) {
    return { name, outcome: process.env.CI === 'true' ? 'failed' : 'skipped', missing };
  }
  console.log(`\n=== ${name}`);
  return { name, outcome: npm(args) ? 'passed' : 'failed', missing };
}

const results = suites.map(run);
console.log();
for (const { name, outcome, missing } of results) {
  console.log(
    missing.length ? `left out: ${name} (to run it: ${missing.join('; ')})` : `${outcome}: ${name}`
  );
}
const count = outcome =>
  `${results.filter(result => result.outcome === outcome).length} ${outcome}`;
console.log(`Suites: ${['passed', 'failed', 'skipped'].map(count).join(', ')}`);
process.exitCode = results.some(result => result.outcome === 'failed') ? 1 : 0;
