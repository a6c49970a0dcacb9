import { memo, useState, type ReactNode } from 'react';
import { describeGroup } from '@/components/groups/group-labels';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import type { Thread } from '@/services/messaging/types';
import ConversationMenu, { type MenuSheet } from './ConversationMenu';

export function subtitleOf({ conversation, row }: Thread): string {
  const { kind, groupType, memberCount } = conversation;
  return [
    kind === 'channel' && 'Notices',
    kind === 'group' && describeGroup(groupType ?? 'custom', memberCount),
    row.muted && 'Muted',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  id: string;
  title: string;
  subtitle: string;
}

function ConversationHeader({ id, title, subtitle }: Props): ReactNode {
  const [sheet, setSheet] = useState<MenuSheet>();
  return (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="Conversation options"
            onPress={() => setSheet('menu')}
          />
        }
      />
      {sheet && <ConversationMenu id={id} sheet={sheet} onSheet={setSheet} />}
    </>
  );
}

export default memo(ConversationHeader);
