import type { Conversation } from '@campus/contract/conversations';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { describeGroup } from '@/components/groups/group-labels';
import MuteSheet from '@/components/inbox/MuteSheet';
import ActionSheet from '@/components/ui/ActionSheet';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import type { Thread } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';

function describe({ kind, groupType, memberCount }: Conversation): string[] {
  if (kind === 'direct') return [];
  if (kind === 'channel') return ['Notices'];
  return [describeGroup(groupType ?? 'custom', memberCount)];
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
              label: row.muted ? 'Unmute' : 'Mute',
              icon: row.muted ? 'notifications' : 'notifications-off',
              onPress: () => (row.muted ? messaging().unmute(id) : setSheet('mute')),
            },
            {
              label: row.pinned ? 'Unpin conversation' : 'Pin conversation',
              icon: 'tack',
              onPress: () => messaging().pinConversation(id, !row.pinned),
            },
          ]}
        />
      )}
      {sheet === 'mute' && <MuteSheet visible conversation={row} onClose={close} />}
    </>
  );
}
