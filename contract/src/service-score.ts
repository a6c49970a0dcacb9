// How well a service suits a member.
import type { Recommendation, Service } from './services';
import { DAY } from './time';

export const DUE_SOON_MS = 7 * DAY;
export const PUSH_SCORE = 4;
const PER_SHARED_TAG = 2;
const DUE_SOON_BONUS = 3;
const NOT_USEFUL_PENALTY = 5;

export type Rating = Pick<Recommendation, 'score' | 'sharedTags' | 'dueSoon'>;

export const isDueSoon = (dueAt: number | null, now: number): boolean =>
  dueAt !== null && dueAt >= now && dueAt <= now + DUE_SOON_MS;

export function scoreService(
  { targetTags, dueAt, useful }: Pick<Service, 'targetTags' | 'dueAt' | 'useful'>,
  memberTags: string[],
  now: number
): Rating {
  const sharedTags = memberTags.filter(tag => targetTags.includes(tag));
  const dueSoon = isDueSoon(dueAt, now);
  const score =
    PER_SHARED_TAG * sharedTags.length +
    (dueSoon ? DUE_SOON_BONUS : 0) -
    (useful === false ? NOT_USEFUL_PENALTY : 0);
  return { score, sharedTags, dueSoon };
}
