import type { Conversation, GroupType } from '@campus/contract/conversations';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import { plural } from '@/lib/plural';
import type { Thread } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';

const GROUP_NAMES: Record<GroupType, string> = {
  class: 'Class group',
  office: 'Office group',
  course: 'Course group',
  custom: 'Group',
};

function describe({ kind, groupType, memberCount }: Conversation): string[] {
  if (kind === 'direct') return [];
  if (kind === 'channel') return ['Notices'];
  return [GROUP_NAMES[groupType ?? 'custom'], plural(memberCount, 'member')];
}

export default function ConversationHeader({ thread }: { thread: Thread }): ReactNode {
  const { conversation, row } = thread;
  const { id, kind, title, org } = conversation;
  const router = useRouter();
  const [sheet, setSheet] = useState<'menu' | 'mute'>();
  const close = (): void => setSheet(undefined);

  return (
    <>
      <Header
        title={title}
        subtitle={[...describe(conversation), ...(row.muted ? ['Muted'] : [])].join(' · ')}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="Conversation options"
            onPress={() => setSheet('menu')}
          />
        }
      />
      {sheet === 'menu' && (
        <ActionSheet
          visible
          title={title}
          onClose={close}
          actions={[
            kind === 'group' && {
              label: 'Group info',
              icon: 'people',
              onPress: () => router.push(`/group/${id}`),
            },
            org && {
              label: 'Account page',
              icon: 'business',
              onPress: () => router.push(`/org/${org.id}`),
            },
            (kind === 'group' || org !== null) && {
              label: org ? 'Pinned notices' : 'Tracked and pinned',
              icon: 'albums',
              onPress: () => router.push(`/conversation/${id}/tracked`),
            },
            {
              label: row.pinned ? 'Unpin conversation' : 'Pin conversation',
              icon: 'tack',
              onPress: () => messaging().pinConversation(id, !row.pinned),
            },
          ]}
        />
      )}
    </>
  );
}
