import { useCallback, useState } from 'react';
import type { Draft } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';

/** The composer's text, stored as it is typed. Use it where the conversation's thread exists. */
export function useDraft(conversationId: string): [Draft, (draft: Draft) => void] {
  const [draft, setDraft] = useState(() => messaging().draftOf(conversationId));
  const save = useCallback(
    (next: Draft) => {
      setDraft(next);
      messaging().saveDraft(conversationId, next);
    },
    [conversationId]
  );
  return [draft, save];
}
