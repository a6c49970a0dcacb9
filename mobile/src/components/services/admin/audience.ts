// Counts the roster's people for the target tags of a service.
import { PUSH_SCORE, scoreService } from '@campus/contract/service-score';
import type { Cohort, Service } from '@campus/contract/services';

/** Each tag with its people, in reading order. A chosen tag stays, though nobody has it now. */
export function peopleByTag(cohorts: Cohort[], chosen: string[]): [tag: string, people: number][] {
  const counts = new Map(chosen.map(tag => [tag, 0]));
  for (const { tags, people } of cohorts) {
    for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + people);
  }
  return [...counts].sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
}

export function audienceOf(
  cohorts: Cohort[],
  service: Pick<Service, 'targetTags' | 'dueAt'>
): { matching: number; notified: number } {
  const audience = { matching: 0, notified: 0 };
  for (const { tags, people } of cohorts) {
    const { score, sharedTags } = scoreService({ ...service, useful: null }, tags, Date.now());
    if (sharedTags.length) audience.matching += people;
    if (score >= PUSH_SCORE) audience.notified += people;
  }
  return audience;
}
