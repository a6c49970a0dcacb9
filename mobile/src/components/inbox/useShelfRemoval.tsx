import { useCallback, useState, type ReactNode } from 'react';
import ActionSheet from '@/components/ui/ActionSheet';
import type { ShelfItem } from '@/services/messaging/types';
import { toast } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';

function removeForMe({ message, reason }: ShelfItem): void {
  messaging().removeFromShelf(message);
  const undo = { label: 'Undo', onPress: () => messaging().keepMessage(message, true) };
  if (reason === 'kept') toast('Unpinned.', 'success', undo);
  else toast('Dismissed. It is still in its conversation.');
}

/** Takes an item off the shelf. Someone who can also end the pin for everyone is asked which. */
export function useShelfRemoval(): { remove: (item: ShelfItem) => void; question: ReactNode } {
  const [asked, setAsked] = useState<ShelfItem>();
  const remove = useCallback((item: ShelfItem): void => {
    const canUnpin = item.reason === 'pinned' && messaging().rightsFor(item.message).unpin;
    if (canUnpin) setAsked(item);
    else removeForMe(item);
  }, []);

  const question = asked && (
    <ActionSheet
      visible
      title={asked.text}
      onClose={() => setAsked(undefined)}
      actions={[
        {
          label: 'Dismiss for me',
          description: 'Everyone else keeps it pinned.',
          icon: 'eye-off',
          onPress: () => removeForMe(asked),
        },
        {
          label: 'Unpin for everyone',
          icon: 'tack',
          destructive: true,
          onPress: () => messaging().unpinMessage(asked.message),
        },
      ]}
    />
  );
  return { remove, question };
}
