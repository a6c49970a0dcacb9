import type { Message } from '@campus/contract/messages';
import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';
import ActionSheet from '@/components/ui/ActionSheet';
import { openWebLink } from '@/components/ui/web-links';
import type { TimelineEntry } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { toast } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';
import PinSheet from '../PinSheet';
import { imageOf, isDeleted } from './message-host';
import { askToDelete, askToDiscard } from './removal';
import { partsOf } from './text-links';

interface Props {
  /** The menu is closed while there is none. */
  entry: TimelineEntry | undefined;
  onViewImage: (entryId: string) => void;
  onClose: () => void;
}

type Actions = ComponentProps<typeof ActionSheet>['actions'];

async function copy(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? 'Copied' : 'The text could not be copied.', copied ? 'success' : 'error');
}

/** A phone's screen reader takes a message as one thing, so its links are offered here too. */
function linkActions(text: string): Actions {
  if (Platform.OS === 'web') return [];
  const hrefs = new Set(partsOf(text).flatMap(part => part.href ?? []));
  return [...hrefs].map(href => ({
    label: `Open ${href}`,
    icon: 'open-outline',
    onPress: () => openWebLink(href),
  }));
}

export default function MessageMenu({ entry, onViewImage, onClose }: Props): ReactNode {
  const router = useRouter();
  const [pinning, setPinning] = useState<Message>();

  function actionsFor(chosen: TimelineEntry): Actions {
    const { id, message, delivery } = chosen;
    const actions = messaging();
    const may = actions.rightsFor(message);
    return [
      delivery === 'failed' && {
        label: 'Retry',
        icon: 'refresh',
        onPress: () => actions.retry(id),
      },
      message.body !== '' && {
        label: 'Copy text',
        icon: 'copy',
        onPress: () => copy(message.body),
      },
      !!imageOf(chosen) && { label: 'View photo', icon: 'image', onPress: () => onViewImage(id) },
      ...linkActions(message.body),
      may.readDetail && {
        label: 'Read detail',
        icon: 'eye',
        onPress: () => router.push(`/read-detail/${id}`),
      },
      may.pin && { label: 'Pin for everyone', icon: 'tack', onPress: () => setPinning(message) },
      may.unpin && {
        label: 'Unpin for everyone',
        icon: 'tack',
        onPress: () => actions.unpinMessage(message),
      },
      (may.keep || may.unkeep) && {
        label: may.keep ? 'Pin for me' : 'Unpin for me',
        icon: 'bookmark',
        onPress: () => actions.keepMessage(message, may.keep),
      },
      may.delete && {
        label: 'Delete',
        icon: 'trash',
        destructive: true,
        onPress: () => askToDelete(message),
      },
      delivery !== 'sent' && {
        label: 'Discard',
        icon: 'trash',
        destructive: true,
        onPress: () => askToDiscard(id),
      },
    ];
  }

  return (
    <>
      {entry && !isDeleted(entry) && (
        <ActionSheet
          visible
          title={summaryOf(entry.message)}
          actions={actionsFor(entry)}
          onClose={onClose}
        />
      )}
      {pinning && (
        <PinSheet
          action="Pin"
          onChoose={until => messaging().pinMessage(pinning, until)}
          onClose={() => setPinning(undefined)}
        />
      )}
    </>
  );
}
