// The part of the query cache that outlives a restart.
import Constants from 'expo-constants';
import { storagePrefix } from '@/lib/storage-keys';
import { readStored, store } from './storage.service';

type SavedReply = [key: string, reply: unknown];

/** Android gives an app 6 MB of storage in all, and unsent messages must always fit. */
const MAX_CHARACTERS = 500_000;

// Another version of the app may expect other fields, so it starts with an empty cache.
const version = Constants.expoConfig?.version;

const keyOf = (accountId: string): string => `${storagePrefix(accountId, 'cache')}replies`;

export async function readSavedReplies(accountId: string): Promise<SavedReply[]> {
  const saved = await readStored<{ version?: string; replies: SavedReply[] }>(
    keyOf(accountId)
  ).catch(() => null);
  return saved && saved.version === version ? saved.replies : [];
}

/** Saves as many as fit, from the first. A full device only costs the offline copy. */
export async function saveReplies(accountId: string, all: SavedReply[]): Promise<void> {
  let room = MAX_CHARACTERS;
  const replies = all.filter(reply => {
    const { length } = JSON.stringify(reply);
    if (length > room) return false;
    room -= length;
    return true;
  });
  await store(keyOf(accountId), { version, replies }).catch(() => {});
}
