import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import IconDisc from '@/components/ui/IconDisc';
import type { InboxRow } from '@/services/messaging/types';
import { sizes } from '@/theme';
import { GROUP_ICONS, ORG_ICONS } from './conversation-look';

interface Props {
  of: Pick<InboxRow, 'kind' | 'title'> &
    Partial<Pick<InboxRow, 'avatarUrl' | 'groupType' | 'orgKind'>>;
  size?: number;
}

/** A person's avatar, a teal icon for a group, or an amber one for a channel. */
export default function ConversationIcon({ of, size = sizes.avatar.row }: Props): ReactNode {
  if (of.kind === 'direct') return <Avatar name={of.title} url={of.avatarUrl} size={size} />;
  if (of.kind === 'group')
    return <IconDisc icon={GROUP_ICONS[of.groupType ?? 'custom']} size={size} />;
  return <IconDisc tone="amber" icon={of.orgKind ? ORG_ICONS[of.orgKind] : 'grid'} size={size} />;
}
