// What members see of one another. It never holds a member number or an e-mail address.
import * as z from 'zod';
import { openEnum } from './fields';

export const MEMBER_ROLES = ['student', 'staff'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const STAGES = ['undergrad', 'master', 'phd', 'staff'] as const;
export type Stage = (typeof STAGES)[number];

export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: openEnum(MEMBER_ROLES, 'student'),
});
export type Person = z.infer<typeof person>;

export const TAG_KINDS = ['grade', 'major', 'stage'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

/** A member's tags, written `kind:value`, such as `grade:3` or `major:CS`. */
export const tagsOf = (entry: Record<TagKind, string | number | null>): string[] =>
  TAG_KINDS.filter(kind => entry[kind] !== null).map(kind => `${kind}:${entry[kind]}`);

const STAGE_LABELS: Record<string, string> = {
  undergrad: 'Undergraduate',
  master: "Master's",
  phd: 'PhD',
  staff: 'Staff',
} satisfies Record<Stage, string>;

export function tagLabel(tag: string): string {
  const value = tag.slice(tag.indexOf(':') + 1);
  if (tag.startsWith('grade:')) return `Grade ${value}`;
  return (tag.startsWith('stage:') && STAGE_LABELS[value]) || value;
}
