import type { OrgKind } from '@campus/contract/conversations';
import type { OrgRole } from '@campus/contract/orgs';
import type { IconName } from '@/components/ui/Icon';

export const ORG_KIND_LABELS: Record<OrgKind, { one: string; many: string; icon: IconName }> = {
  department: { one: 'Department', many: 'Departments', icon: 'business' },
  college: { one: 'College', many: 'Colleges', icon: 'library' },
  club: { one: 'Club', many: 'Clubs', icon: 'people' },
  company: { one: 'Company', many: 'Companies', icon: 'briefcase' },
};

export const ORG_ROLE_LABELS: Record<OrgRole, { name: string; may: string }> = {
  owner: { name: 'Owner', may: 'Can do everything' },
  editor: { name: 'Editor', may: 'Publishes posts and sends notices' },
  moderator: { name: 'Moderator', may: "Hides comments on the account's posts" },
};
