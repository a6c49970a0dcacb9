import type { GroupType } from '@campus/contract/conversations';
import { plural } from '@/lib/plural';

const GROUP_LABELS: Record<GroupType, string> = {
  class: 'Class group',
  office: 'Office group',
  course: 'Course group',
  custom: 'Group',
};

export const describeGroup = (type: GroupType, memberCount: number): string =>
  `${GROUP_LABELS[type]} · ${plural(memberCount, 'member')}`;
