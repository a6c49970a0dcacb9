// Works out what a roster file would change, and whether it may. It writes nothing.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_GROUP_MEMBERS, type OrgKind } from '@campus/contract/conversations';
import {
  FIELD_LABELS,
  MAX_ROSTER_CLASSES,
  MAX_ROSTER_ORGS,
  type Encoding,
  type Listing,
  type NewRosterOrg,
  type RosterPreview,
} from '@campus/contract/roster';
import { partition, pick } from 'es-toolkit';
import { lastAdminRefusal } from '../admin/last-admin';
import type { Db } from '../db/schema';
import { chunksOf } from '../db/values';
import { classSizes, readCatalogue, type Names } from './catalogue';
import {
  changedFields,
  selectEntries,
  withClassesAndUnits,
  type EntryRow,
  type StoredEntry,
} from './entries';
import { readRosterFile } from './file';
import { likelyKind } from './spellings';
import { count, emptyTally } from './tally';

export interface PlanOptions {
  encoding?: Encoding;
  /** Suspends those whom the file leaves out. */
  wholeRoster?: boolean;
  /** Overrules the kind that a new organisation's name suggests. */
  kindOf?(org: NewRosterOrg): OrgKind | undefined;
}

export interface ImportPlan {
  schoolId: string;
  preview: RosterPreview;
  newClasses: string[];
  /** For an existing entry, without the optional fields that stay as they are. */
  toSave: Listing[];
  /** Entry ids. */
  toRestore: string[];
  toSuspend: string[];
}

/** How often each name is listed, under its first spelling. */
type Mentions = Map<string, { name: string; people: number }>;

const ROWS_PER_TURN = 500;

const describe = ({ memberNo, realName }: Pick<Listing, 'memberNo' | 'realName'>): string =>
  `${realName} (${memberNo})`;

export const classTooLarge = (name: string, people: number): string =>
  `The class "${name}" would have ${people.toLocaleString('en')} people, and a group can have ` +
  `at most ${MAX_GROUP_MEMBERS.toLocaleString('en')}.`;

function mention(mentions: Mentions, listed: string[], { keyOf }: Names, people = 1): void {
  const keys = listed.map(keyOf);
  keys.forEach((key, index) => {
    if (!mentions.has(key)) mentions.set(key, { name: listed[index]!, people: 0 });
    if (keys.indexOf(key) === index) mentions.get(key)!.people += people;
  });
}

async function* storedEntries(db: Db, schoolId: string): AsyncGenerator<EntryRow[]> {
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const rows: EntryRow[] = await selectEntries(db, schoolId)
      .where('memberNo', '>', after)
      .orderBy('memberNo')
      .limit(ROWS_PER_TURN)
      .execute();
    yield rows;
    after = rows.at(-1)?.memberNo;
  }
}

export async function planImport(
  db: Db,
  schoolId: string,
  bytes: Uint8Array,
  { encoding, wholeRoster, kindOf }: PlanOptions = {}
): Promise<ImportPlan> {
  const { people, ...file } = await readRosterFile(bytes, encoding);
  const preview: RosterPreview = {
    ...file,
    added: emptyTally(),
    changed: emptyTally(),
    unchanged: 0,
    missing: emptyTally(),
    outsideDomain: emptyTally(),
    newClasses: emptyTally(),
    newOrgs: [],
  };
  const plan: ImportPlan = {
    schoolId,
    preview,
    newClasses: [],
    toSave: [],
    toRestore: [],
    toSuspend: [],
  };
  if (preview.problems.count) return plan;
  const refuse = (problem: string): void => count(preview.problems, problem);

  const catalogue = await readCatalogue(db, schoolId);
  const { emailDomain } = await db
    .selectFrom('schools')
    .select('emailDomain')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  const [classes, orgs]: [Mentions, Mentions] = [new Map(), new Map()];
  const unmatched = new Map<string, Listing>();
  const byEmail = new Map<string, (typeof people)[number]>();
  for (const chunk of chunksOf(people, ROWS_PER_TURN)) {
    for (const person of chunk) {
      const { listing } = person;
      unmatched.set(listing.memberNo, listing);
      byEmail.set(listing.email, person);
      mention(classes, listing.classes ?? [], catalogue.classes);
      mention(orgs, listing.orgs ?? [], catalogue.units);
      if (!listing.email.replace('@', '.').endsWith(`.${emailDomain}`)) {
        count(preview.outsideDomain, `${describe(listing)}: ${listing.email}`);
      }
    }
    await nextTurn();
  }
  if (classes.size > MAX_ROSTER_CLASSES || orgs.size > MAX_ROSTER_ORGS) {
    refuse(
      `A file can name at most ${MAX_ROSTER_CLASSES.toLocaleString('en')} classes and ` +
        `${MAX_ROSTER_ORGS.toLocaleString('en')} organisations.`
    );
    return plan;
  }

  function matchListed(entry: StoredEntry, listing: Listing): void {
    unmatched.delete(entry.memberNo);
    const replaced = listing.classes ? entry.classes.map(({ name }) => name) : [];
    mention(classes, replaced, catalogue.classes, -1);
    const fields = changedFields(listing, entry, catalogue);
    const changes = fields.map(field => FIELD_LABELS[field]);
    if (fields.length)
      plan.toSave.push(pick(listing, ['memberNo', 'realName', 'email', ...fields]));
    if (entry.leftRoster) {
      plan.toRestore.push(entry.id);
      changes.push('no longer suspended');
    }
    if (changes.length) count(preview.changed, `${describe(entry)}: ${changes.join(', ')}`);
    else preview.unchanged += 1;
  }

  function matchMissing(entry: EntryRow): void {
    const sameMailbox = byEmail.get(entry.email);
    if (sameMailbox?.listing.memberNo === entry.memberNo.replace(/^0+/, '')) {
      refuse(
        `Row ${sameMailbox.row}: A spreadsheet dropped the leading zeros of ${entry.memberNo}. ` +
          'Format that column as text, and enter it again.'
      );
    }
    if (entry.suspended) return;
    count(preview.missing, describe(entry));
    if (wholeRoster) plan.toSuspend.push(entry.id);
  }

  for (const { name, places } of await classSizes(db, schoolId)) {
    mention(classes, [name], catalogue.classes, places);
  }
  for await (const entries of storedEntries(db, schoolId)) {
    const [listed, missing] = partition(entries, entry => unmatched.has(entry.memberNo));
    missing.forEach(matchMissing);
    for (const entry of await withClassesAndUnits(db, listed)) {
      matchListed(entry, unmatched.get(entry.memberNo)!);
    }
  }
  for (const chunk of chunksOf([...unmatched.values()], ROWS_PER_TURN)) {
    for (const listing of chunk) count(preview.added, describe(listing));
    plan.toSave.push(...chunk);
    await nextTurn();
  }

  for (const { name, people: size } of classes.values()) {
    if (size > MAX_GROUP_MEMBERS) refuse(classTooLarge(name, size));
    if (catalogue.classes.idOf(name)) continue;
    plan.newClasses.push(name);
    count(preview.newClasses, name);
  }
  preview.newOrgs = [...orgs.values()]
    .map(({ name }, position) => ({ name, position, kind: likelyKind(name) }))
    .filter(({ name }) => !catalogue.units.idOf(name))
    .map(org => ({ ...org, kind: kindOf?.(org) ?? org.kind }));
  const lastAdmin = await lastAdminRefusal(db, schoolId, plan.toSuspend);
  if (lastAdmin) refuse(`${lastAdmin.message} Or add them to the file.`);
  return plan;
}
