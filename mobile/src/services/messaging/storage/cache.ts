// Stores the replica, a key for each conversation, beside an index that holds the mark.
//
// The index names the snapshot that each key must hold. A crash, a failed write or another tab can
// leave a different one, and then the mark is not used: it is never ahead of what was stored.
import * as z from 'zod';
import { conversation } from '@campus/contract/conversations';
import { message } from '@campus/contract/messages';
import { SECOND } from '@campus/contract/time';
import type { Clock } from '../ports';
import type { CachedConversation, Replica } from '../replica';
import { Alarm } from '../timers';
import { parseStored, type AccountStorage } from './account-storage';

/** In characters. Android gives the whole app 6 MB, and a character can take three bytes. */
const TOTAL_BUDGET = 1_500_000;
const CONVERSATION_BUDGET = 100_000;
const SAVE_DELAY_MS = SECOND;
/** How long to work before letting the screen draw. */
const SLICE_MS = 12;
const INDEX = 'index';

const storedIndex = z.object({
  mark: z.string().optional(),
  heard: z.number(),
  clockOffset: z.number(),
  revisions: z.record(z.string(), z.number()),
});
const storedConversation = z.object({ conversation, messages: z.array(message) });

/** The snapshot, and as many of the latest messages as fit. */
function serialise({ conversation, messages }: CachedConversation, budget: number): string {
  const snapshot = JSON.stringify(conversation);
  const latest: string[] = [];
  let room = budget - snapshot.length;
  for (let index = messages.length - 1; index >= 0; index -= 1) {
    const text = JSON.stringify(messages[index]);
    room -= text.length;
    if (room < 0) break;
    latest.unshift(text);
  }
  return `{"conversation":${snapshot},"messages":[${latest.join(',')}]}`;
}

export class Cache {
  private budget = TOTAL_BUDGET;
  private readonly unsaved = new Set<string>();
  private saving: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private sliceStart = 0;
  private readonly alarm: Alarm;

  constructor(
    private readonly storage: AccountStorage,
    private readonly replica: Replica,
    private readonly time: { clockOffset: number },
    private readonly clock: Clock
  ) {
    this.alarm = new Alarm(clock, () => void this.save());
    storage.onCacheEvicted = () => {
      this.budget /= 2;
      for (const id of replica.conversations.keys()) this.changed(id);
    };
  }

  /** Resolves with whether there was anything to restore. */
  async restore(): Promise<boolean> {
    const index = await this.storage.read('cache', INDEX, storedIndex);
    const ids = (await this.storage.ids('cache')).filter(id => id !== INDEX);
    const texts = await Promise.all(
      ids.map(id => this.storage.readText('cache', id).catch(() => null))
    );
    this.sliceStart = this.clock.now();
    for (const [place, id] of ids.entries()) {
      const listed = !index || id in index.revisions;
      const stored = listed && parseStored(storedConversation, texts[place] ?? null);
      if (stored) this.replica.put(stored.conversation, stored.messages);
      else await this.storage.remove('cache', id);
      this.unsaved.delete(id);
      await this.pauseIfBusy();
    }
    if (!index) return this.replica.conversations.size > 0;

    const intact = Object.entries(index.revisions).every(
      ([id, revision]) => this.replica.conversations.get(id)?.conversation.revision === revision
    );
    if (intact) this.replica.mark = index.mark;
    this.replica.heard = index.heard;
    this.time.clockOffset = index.clockOffset;
    return intact || this.replica.conversations.size > 0;
  }

  /** Without an id, only the mark changed. */
  changed(conversationId?: string): void {
    if (conversationId) this.unsaved.add(conversationId);
    this.alarm.within(SAVE_DELAY_MS);
  }

  /** After the screen has had its turn. */
  saveSoon(): void {
    this.alarm.within(0);
  }

  /** Saves everything that has changed so far. Never rejects. */
  save(): Promise<void> {
    this.next ??= this.saving.then(() => {
      this.next = null;
      return this.write();
    });
    this.saving = this.next;
    return this.next;
  }

  stop(): void {
    this.alarm.stop();
  }

  private async write(): Promise<void> {
    this.alarm.cancel();
    const { conversations, mark, heard } = this.replica;
    if (mark === undefined && this.unsaved.size === 0) return;
    const index: z.infer<typeof storedIndex> = {
      mark,
      heard,
      clockOffset: this.time.clockOffset,
      revisions: Object.fromEntries(
        [...conversations].map(([id, cached]) => [id, cached.conversation.revision])
      ),
    };
    const changed = [...this.unsaved].map(id => [id, conversations.get(id)] as const);
    const budget = Math.min(CONVERSATION_BUDGET, this.budget / conversations.size);
    this.unsaved.clear();

    this.sliceStart = this.clock.now();
    for (const [id, cached] of changed) {
      if (cached) await this.replace(id, serialise(cached, budget));
      else await this.storage.remove('cache', id);
      await this.pauseIfBusy();
    }
    await this.replace(INDEX, JSON.stringify(index));
  }

  /** An old copy may hold text that has since been deleted, so it goes even if the new one fails. */
  private async replace(id: string, json: string): Promise<void> {
    await this.storage.write('cache', id, json).catch(() => this.storage.remove('cache', id));
  }

  /** A browser's storage is synchronous, so awaiting it alone never yields to the screen. */
  private async pauseIfBusy(): Promise<void> {
    if (this.clock.now() - this.sliceStart < SLICE_MS) return;
    await new Promise<void>(resume => this.clock.after(0, resume));
    this.sliceStart = this.clock.now();
  }
}
