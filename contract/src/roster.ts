// A school's roster: what an entry holds, and importing a file of them.
import * as z from 'zod';
import { memberNo, realName } from './accounts';
import { ORG_KINDS, type OrgKind } from './conversations';
import { email, openEnum, text } from './fields';
import { groupName } from './groups';
import { route } from './http';
import { MAX_ORG_NAME_LENGTH } from './orgs';
import { MEMBER_ROLES, STAGES } from './people';

export const MAX_ROSTER_BYTES = 20 * 2 ** 20;
export const MAX_ROSTER_ROWS = 100_000;
export const MAX_ROSTER_CLASSES = 10_000;
export const MAX_ROSTER_ORGS = 1000;
export const ROSTER_TOO_LARGE = `A roster file can be at most ${MAX_ROSTER_BYTES / 2 ** 20} MB.`;

export const ENCODING_LABELS = {
  'utf-8': 'UTF-8',
  'utf-16': 'UTF-16',
  gb18030: 'Simplified Chinese (GBK)',
  big5: 'Traditional Chinese (Big5)',
  shift_jis: 'Japanese (Shift JIS)',
  cp949: 'Korean (EUC-KR)',
  'windows-1252': 'Western European (Windows)',
  macroman: 'Western European (Mac)',
  'windows-1250': 'Central European (Windows)',
  'windows-1251': 'Cyrillic (Windows)',
} as const;
export type Encoding = keyof typeof ENCODING_LABELS;
export const ENCODINGS = Object.keys(ENCODING_LABELS) as Encoding[];

const MAX_NAMES_PER_ENTRY = 50;
const GRADE_RULE = 'The grade must be a whole number, such as 3.';

const names = (name: z.ZodString): z.ZodArray<z.ZodString> =>
  z
    .array(name.regex(/^[^|\r\n]*$/, 'The name cannot hold "|" or a line break.'))
    .max(MAX_NAMES_PER_ENTRY, `One person can be listed in at most ${MAX_NAMES_PER_ENTRY}.`);

/** Reads `A|B`, which is how a file or a form lists several classes or organisations. */
export const splitNames = (list: string): string[] =>
  list
    .split(/[|｜\n]/)
    .map(name => name.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** What a file's row or the form says of one person. A field that is left out stays as it is. */
export const listing = z.object({
  memberNo,
  realName,
  email,
  role: z.enum(MEMBER_ROLES, 'The role must be student or staff.').optional(),
  grade: z.int(GRADE_RULE).min(0, GRADE_RULE).max(9999, GRADE_RULE).nullish(),
  major: text('The major', 100).nullish(),
  stage: z.enum(STAGES, 'The stage must be undergrad, master, phd or staff.').nullish(),
  classes: names(groupName).optional(),
  orgs: names(text('The name', MAX_ORG_NAME_LENGTH)).optional(),
});
export type Listing = z.infer<typeof listing>;

export const FIELD_LABELS: Record<keyof Listing, string> = {
  memberNo: 'number',
  realName: 'name',
  email: 'e-mail',
  role: 'role',
  grade: 'grade',
  major: 'major',
  stage: 'stage',
  classes: 'class',
  orgs: 'organisations',
};

/** How many there are, with the first few in words. */
const tally = z.object({ count: z.number(), examples: z.array(z.string()) });
export type Tally = z.infer<typeof tally>;

const newOrg = z.object({
  name: z.string(),
  kind: openEnum(ORG_KINDS, 'department'),
  /** Its place among all the organisations that the file names. */
  position: z.number(),
});
export type NewRosterOrg = z.infer<typeof newOrg>;

export const rosterPreview = z.object({
  /** Null for a workbook, which has no encoding to choose. */
  encoding: z.string().nullable(),
  ignoredColumns: z.array(z.string()),
  /** While there is one, nothing can be imported. */
  problems: tally,
  added: tally,
  changed: tally,
  unchanged: z.number(),
  /** On the roster and not suspended, but not in the file. */
  missing: tally,
  /** Listed with an address outside the school's e-mail domain. */
  outsideDomain: tally,
  newClasses: tally,
  newOrgs: z.array(newOrg),
});
export type RosterPreview = z.infer<typeof rosterPreview>;

// Positions instead of names, because hundreds of names do not fit into an address.
const positions = z
  .string()
  .regex(/^[\d.]*$/, 'List organisations by their position, such as 0.3.')
  .optional();

const importQuery = z.object({
  encoding: z.enum(ENCODINGS, `The encoding must be one of ${ENCODINGS.join(', ')}.`).optional(),
  wholeRoster: z.stringbool('wholeRoster must be true or false.').optional(),
  department: positions,
  college: positions,
  club: positions,
  company: positions,
});

type KindsQuery = Partial<Record<OrgKind, string>>;

export const kindsToQuery = (orgs: NewRosterOrg[]): KindsQuery =>
  Object.fromEntries(
    ORG_KINDS.map(kind => [
      kind,
      orgs.flatMap(org => (org.kind === kind ? org.position : [])).join('.'),
    ])
  );

export const kindsFromQuery = (query: KindsQuery): Map<number, OrgKind> =>
  new Map(
    ORG_KINDS.flatMap(kind =>
      (query[kind]?.match(/\d+/g) ?? []).map(position => [Number(position), kind] as const)
    )
  );

const upload = {
  method: 'POST',
  access: 'admin',
  query: importQuery,
  file: { maxBytes: MAX_ROSTER_BYTES },
  reply: rosterPreview,
} as const;

export const rosterRoutes = {
  preview: route({
    ...upload,
    path: '/admin/roster/preview',
    summary: 'Say what importing a CSV or .xlsx file would do, and name its bad rows.',
  }),
  import: route({
    ...upload,
    path: '/admin/roster/import',
    summary:
      'Import the file, unless it has a problem. `wholeRoster` suspends those it leaves out, and ' +
      '`club=0.3` makes clubs of the new organisations at those positions in the preview.',
  }),
};
