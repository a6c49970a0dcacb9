// The icon, tag and colour that tell the kinds of conversation apart.
import type { GroupType, OrgKind } from '@campus/contract/conversations';
import type { IconName } from '@/components/ui/Icon';
import type { InboxRow } from '@/services/messaging/types';

export const GROUP_ICONS: Record<GroupType, IconName> = {
  class: 'school',
  course: 'book',
  office: 'briefcase',
  custom: 'people',
};

export const ORG_ICONS: Record<OrgKind, IconName> = {
  department: 'business',
  college: 'library',
  club: 'flag',
  company: 'storefront',
};

const GROUP_TAGS: Record<GroupType, string | null> = {
  class: 'Class',
  course: 'Course',
  office: 'Office',
  custom: null,
};

export function tagOf({ kind, groupType }: InboxRow): string | null {
  if (kind === 'channel') return 'Notice';
  return groupType && GROUP_TAGS[groupType];
}
