import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import IconButton from '@/components/ui/IconButton';
import type { InboxFilter } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';

interface Props {
  filter: InboxFilter;
  hasUnreadChat: boolean;
  hasUnreadNotices: boolean;
}

/** Notices are cleared only from App messages, where they are all in view. */
function MoreMenu({ filter, hasUnreadChat, hasUnreadNotices }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      {open && (
        <ActionSheet
          visible
          title="More"
          onClose={() => setOpen(false)}
          actions={[
            filter === 'app'
              ? {
                  label: 'Mark notices as read',
                  description: 'Pinned notices stay pinned.',
                  icon: 'checkmark-done',
                  disabled: !hasUnreadNotices,
                  onPress: () => messaging().markAllNoticesRead(),
                }
              : {
                  label: 'Mark all chats as read',
                  description: 'Notices and tracked messages stay unread.',
                  icon: 'checkmark-done',
                  disabled: !hasUnreadChat,
                  onPress: () => messaging().markAllChatsRead(),
                },
            {
              label: 'Pinned notices',
              icon: 'tack',
              onPress: () => router.navigate(`/pinned?filter=${filter}`),
            },
            {
              label: 'Notification settings',
              icon: 'notifications',
              onPress: () => router.navigate('/my/notifications'),
            },
          ]}
        />
      )}
    </>
  );
}

export default memo(MoreMenu);
