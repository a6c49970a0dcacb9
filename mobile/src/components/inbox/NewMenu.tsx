import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import IconButton from '@/components/ui/IconButton';
import type { InboxRow } from '@/services/messaging/types';
import { useMessagingStore } from '@/store/messaging.store';
import { ORG_ICONS } from './conversation-look';

type Menu = { step: 'start' | 'channel'; channels: InboxRow[] };

const writableChannels = (): InboxRow[] =>
  [...useMessagingStore.getState().threads.values()]
    .filter(({ row, canSend }) => row.kind === 'channel' && canSend)
    .map(({ row }) => row)
    .sort((a, b) => a.title.localeCompare(b.title));

const openChannel = ({ id }: InboxRow): void => router.navigate(`/conversation/${id}`);

/** The + button, and what it can start. */
function NewMenu(): ReactNode {
  const [menu, setMenu] = useState<Menu>();
  const channels = menu?.channels ?? [];
  const [first] = channels;
  const close = (): void => setMenu(undefined);
  return (
    <>
      <IconButton
        icon="add"
        label="New"
        variant="primary"
        onPress={() => setMenu({ step: 'start', channels: writableChannels() })}
      />
      {menu?.step === 'start' && (
        <ActionSheet
          visible
          title="New"
          onClose={close}
          actions={[
            { label: 'New chat', icon: 'chatbubble', onPress: () => router.navigate('/new-chat') },
            { label: 'New group', icon: 'people', onPress: () => router.navigate('/new-group') },
            { label: 'Scan to join', icon: 'qr-code', onPress: () => router.navigate('/scan') },
            first && {
              label: 'New notice',
              description: channels.length === 1 ? `From ${first.title}` : undefined,
              icon: 'megaphone',
              onPress: () =>
                channels.length === 1 ? openChannel(first) : setMenu({ step: 'channel', channels }),
            },
          ]}
        />
      )}
      {menu?.step === 'channel' && (
        <ActionSheet
          visible
          title="Send a notice from"
          onClose={close}
          actions={channels.map(channel => ({
            label: channel.title,
            icon: ORG_ICONS[channel.orgKind ?? 'department'],
            onPress: () => openChannel(channel),
          }))}
        />
      )}
    </>
  );
}

export default memo(NewMenu);
