import { HOUR } from '@campus/contract/time';
import type { ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import type { InboxRow } from '@/services/messaging/types';
import { toast } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';

interface Props {
  conversation: Pick<InboxRow, 'id' | 'kind' | 'title'>;
  visible: boolean;
  onClose: () => void;
}

const CHOICES = [
  { label: 'For 1 hour', icon: 'time', duration: HOUR },
  { label: 'For 8 hours', icon: 'moon', duration: 8 * HOUR },
  { label: 'Until I turn it back on', icon: 'notifications-off', duration: 'forever' },
] as const;

const OUTCOMES: Record<InboxRow['kind'], string> = {
  direct: 'Muted.',
  group: 'Muted. Tracked messages from staff still show.',
  channel: 'Alerts muted. Its notices still show.',
};

export default function MuteSheet({ conversation, visible, onClose }: Props): ReactNode {
  const { id, kind, title } = conversation;
  return (
    <ActionSheet
      visible={visible}
      title={`Mute ${title}`}
      onClose={onClose}
      actions={CHOICES.map(({ duration, ...choice }) => ({
        ...choice,
        onPress() {
          messaging().mute(id, duration);
          toast(OUTCOMES[kind]);
        },
      }))}
    />
  );
}
