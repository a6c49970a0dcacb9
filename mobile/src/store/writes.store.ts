// Every write but a message goes through `write`. Credentials and roster imports use `call`.
import { accountRoutes } from '@campus/contract/accounts';
import type { Route, RouteInput, RouteReply } from '@campus/contract/http';
import { create } from 'zustand';
import { newId } from '@/lib/ids';
import { storagePrefix } from '@/lib/storage-keys';
import { http } from '@/services/api';
import { readReply, send, type RequestParts } from '@/services/create-call';
import { discardImage, uploadImage, type LocalImage } from '@/services/image.service';
import { readAllUnder, removeStored, store } from '@/services/storage.service';
import { WriteQueue, type QueuedWrite, type WriteResult } from '@/services/write-queue';
import { onResume } from './connection.store';
import { toast } from './feedback.store';
import { invalidate } from './query.store';
import { onSession, refreshAccount } from './session.store';

interface WriteOptions {
  /** What it is, such as "Comment". */
  label: string;
  /** What was typed, shown again if the write is refused after waiting. */
  text?: string;
  /** Local images whose `uri` stands in the body. They are uploaded first, and discarded after. */
  images?: LocalImage[];
  /** The routes to reload once it has landed. */
  refresh?: Route[];
}

export const useWrites = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

let queue: WriteQueue | undefined;

function reloadAfter({ refresh }: QueuedWrite): void {
  invalidate(...refresh.map(path => ({ path })));
  // The account lives in the session, outside the query cache.
  if (refresh.includes(accountRoutes.me.path)) void refreshAccount();
}

function settle(queued: QueuedWrite): void {
  for (const uri of Object.keys(queued.images)) void discardImage({ uri });
  reloadAfter(queued);
}

function openQueue(accountId: string): WriteQueue {
  const prefix = `${storagePrefix(accountId, 'kept')}write:`;
  return new WriteQueue({
    send: ({ endpoint }, input) => send(http, endpoint, input),
    upload: uri => uploadImage({ uri }),
    load: () => readAllUnder<QueuedWrite>(prefix),
    save: queued => store(prefix + queued.id, queued),
    remove: queued => removeStored(prefix + queued.id),
    onChange: writes => useWrites.setState({ writes }),
    onSent: settle,
    onFailed: failed => {
      toast(`Not saved: ${failed.label}`, 'error');
      reloadAfter(failed);
    },
  });
}

/** Sends at once, or queues if the network fails. Throws the server's refusal. */
export async function write<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { label, text, images = [], refresh = [] }: WriteOptions
): Promise<WriteResult<RouteReply<R>>> {
  if (!queue) throw new Error('Sign in first.');
  const result = await queue.submit({
    version: 1,
    id: newId(),
    queuedAt: Date.now(),
    endpoint: { method: route.method, path: route.path },
    input: input as RequestParts,
    label,
    text,
    images: Object.fromEntries(images.map(({ uri }) => [uri, null])),
    refresh: refresh.map(({ path }) => path),
  });
  if (!result.queued) return { queued: false, reply: readReply(route, result.reply) };
  toast("Saved on this device. It will be sent when you're back online.", 'info');
  return result;
}

export const retryWrite = async (failed: QueuedWrite): Promise<void> => queue?.retry(failed);

export async function discardWrite(queued: QueuedWrite): Promise<void> {
  await queue?.discard(queued);
  settle(queued);
}

onSession({
  start({ accountId }) {
    queue = openQueue(accountId);
    return queue.flush();
  },
  end() {
    queue?.stop();
    queue = undefined;
    useWrites.setState({ writes: [] });
  },
  unsent: () => useWrites.getState().writes.length,
  beforeRefresh: () => queue?.flush(),
});
onResume(() => void queue?.flush());
