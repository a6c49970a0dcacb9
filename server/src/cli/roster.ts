import { readFile, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline/promises';
import { ORG_KINDS, type OrgKind } from '@campus/contract/conversations';
import {
  ENCODINGS,
  MAX_ROSTER_BYTES,
  ROSTER_TOO_LARGE,
  type Encoding,
} from '@campus/contract/roster';
import { Command, InvalidArgumentError, Option } from 'commander';
import { listSchools, type School } from '../accounts/schools';
import type { Context } from '../context';
import { nameKeyOf } from '../orgs/create';
import { applyPlan, describeProblems, type Pace } from '../roster/import';
import { planImport } from '../roster/plan';
import { OperatorError } from '../settings';
import { openExisting } from './existing-data';
import { printable, printPreview, progressPrinter } from './roster-report';
import { withContext } from './with-context';

type Kinds = Map<string, OrgKind>;

interface ImportOptions {
  school?: string;
  encoding?: Encoding;
  kind?: Kinds;
  wholeRoster?: boolean;
  preview?: boolean;
  yes?: boolean;
}

// A running server writes in the pauses. While SQLite is locked, it looks again every 25 ms at most,
// and less often after 128 ms.
const BESIDE_A_SERVER: Pace = { writeMs: 65, pauseMs: 27 };

function addKind(typed: string, kinds: Kinds = new Map()): Kinds {
  const kind = ORG_KINDS.find(known => typed.toLowerCase().endsWith(`=${known}`));
  if (!kind) throw new InvalidArgumentError(`End it with =${ORG_KINDS.join(', =')}.`);
  return kinds.set(nameKeyOf(typed.slice(0, typed.lastIndexOf('=')).trim()), kind);
}

async function readBytes(file: string): Promise<Buffer> {
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw new OperatorError(`There is no file ${file}.`);
  if (found.size > MAX_ROSTER_BYTES) throw new OperatorError(ROSTER_TOO_LARGE);
  return readFile(file);
}

async function findSchool({ db }: Context, wanted?: string): Promise<School> {
  const schools = await listSchools(db);
  const [match, rival] = schools.filter(
    ({ id, name, emailDomain }) =>
      !wanted || [id, nameKeyOf(name), emailDomain].includes(nameKeyOf(wanted))
  );
  if (match && !rival) return match;
  const names = schools.map(school => `"${school.name}"`).join(', ');
  throw new OperatorError(`Give --school one of these: ${names}.`);
}

async function isAgreed({ yes }: ImportOptions, suspending: number): Promise<boolean> {
  if (yes) return true;
  if (!process.stdin.isTTY) {
    if (suspending) throw new OperatorError(`Add --yes to suspend the ${suspending} missing.`);
    return true;
  }
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question('Import this? [y/N] ').finally(() => terminal.close());
  return /^y/i.test(answer);
}

async function importFile(file: string, options: ImportOptions): Promise<void> {
  const bytes = await readBytes(file);
  await withContext(openExisting, async ctx => {
    const school = await findSchool(ctx, options.school);
    console.log(`Reading ${file} for ${school.name}`);
    const plan = await planImport(ctx.db, school.id, bytes, {
      ...options,
      kindOf: org => options.kind?.get(nameKeyOf(org.name)),
    });
    const { encoding, problems, newOrgs } = plan.preview;
    if (encoding) console.log(`Encoding: ${encoding} (change it with --encoding)`);
    if (problems.count) throw new OperatorError(printable(describeProblems(problems)));
    printPreview(plan.preview, options.wholeRoster);
    for (const name of options.kind?.keys() ?? []) {
      if (newOrgs.some(org => nameKeyOf(org.name) === name)) continue;
      console.log(`--kind has no effect on "${name}", which is not a new organisation.`);
    }
    if (options.preview || !(await isAgreed(options, plan.toSuspend.length))) {
      return console.log('Nothing was imported.');
    }
    await applyPlan(ctx, plan, { pace: BESIDE_A_SERVER, onProgress: progressPrinter() });
    console.log('The roster is imported.');
  });
}

export const rosterCommand = new Command('roster').description("look after a school's roster");

rosterCommand
  .command('import')
  .description('preview and import a roster, also while the server runs')
  .argument('<file>', 'a CSV or .xlsx file')
  .option('--school <name>', 'its name or mail domain, if the server has several')
  .option('--preview', 'show what would change, and stop')
  .option('--whole-roster', 'suspend everyone whom the file leaves out')
  .option(
    '--kind <name=kind>',
    'a new organisation\'s kind, such as "Chess=club"; repeatable',
    addKind
  )
  .addOption(new Option('--encoding <name>', "a CSV file's encoding").choices(ENCODINGS))
  .option('-y, --yes', 'import without asking')
  .action(importFile);
