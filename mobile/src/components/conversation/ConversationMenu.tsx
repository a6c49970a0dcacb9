import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import MuteSheet from '@/components/inbox/MuteSheet';
import ActionSheet from '@/components/ui/ActionSheet';
import { useThread } from '@/hooks/useThread';
import { messaging } from '@/store/messaging.store';

export type MenuSheet = 'menu' | 'mute';

interface Props {
  id: string;
  sheet: MenuSheet;
  onSheet: (sheet: MenuSheet | undefined) => void;
}

export default function ConversationMenu({ id, sheet, onSheet }: Props): ReactNode {
  const thread = useThread(id);
  const router = useRouter();
  if (!thread) return null;
  const { conversation, row } = thread;
  const { kind, title, org } = conversation;
  const close = (): void => onSheet(undefined);

  if (sheet === 'mute') return <MuteSheet visible conversation={row} onClose={close} />;
  return (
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
          onPress: () => (row.muted ? messaging().unmute(id) : onSheet('mute')),
        },
        {
          label: row.pinned ? 'Unpin conversation' : 'Pin conversation',
          icon: 'tack',
          onPress: () => messaging().pinConversation(id, !row.pinned),
        },
      ]}
    />
  );
}
