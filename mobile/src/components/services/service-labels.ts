import { tagLabel } from '@campus/contract/people';
import { isDueSoon } from '@campus/contract/service-score';
import type { Recommendation, Service } from '@campus/contract/services';
import { dateAndTime } from '@/lib/time';

export const topicLabel = (tag: string): string => tag.charAt(0).toUpperCase() + tag.slice(1);

export const dueLabel = (dueAt: number): string =>
  `${dueAt < Date.now() ? 'Was due' : 'Due'} ${dateAndTime(dueAt)}`;

export const serviceLook = ({
  dueAt,
}: Service): { icon: 'alarm' | 'grid'; tone: 'amber' | 'brand' } =>
  isDueSoon(dueAt, Date.now()) ? { icon: 'alarm', tone: 'amber' } : { icon: 'grid', tone: 'brand' };

export function reasonsFor({ sharedTags, dueSoon, useful }: Recommendation): string {
  const reasons = [
    sharedTags.length > 0 && `Matches ${sharedTags.map(tagLabel).join(', ')}`,
    dueSoon && 'Due within a week',
    useful === false && 'You marked it not useful',
  ];
  return reasons.filter(Boolean).join(' · ') || 'Offered by your school';
}
