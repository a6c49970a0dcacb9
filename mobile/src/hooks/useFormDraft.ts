import { useEffect, useEffectEvent, useRef } from 'react';
import { storagePrefix } from '@/lib/storage-keys';
import { readStored, removeStored, store } from '@/services/storage.service';
import { useSession } from '@/store/session.store';

/** Stores `edits` under `name` as they change, and hands back what an earlier visit left. */
export function useFormDraft<Edits extends object>(
  name: string | undefined,
  edits: Edits,
  onRestore: (edits: Edits) => void
): () => void {
  const accountId = useSession(state => state.account?.id);
  const key = name && accountId && `${storagePrefix(accountId, 'kept')}form:${name}`;
  const restore = useEffectEvent(onRestore);
  const forgotten = useRef<Edits>(undefined);

  useEffect(() => {
    if (key) void readStored<Edits>(key).then(stored => stored && restore(stored));
  }, [key]);

  useEffect(() => {
    if (key && Object.keys(edits).length > 0 && edits !== forgotten.current) void store(key, edits);
  }, [key, edits]);

  return () => {
    forgotten.current = edits;
    if (key) void removeStored(key);
  };
}
