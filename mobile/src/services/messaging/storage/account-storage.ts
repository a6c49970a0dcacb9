// One account's corner of the device's storage. Its reads and writes happen in the order asked.
import type * as z from 'zod';
import { storagePrefix } from '@/lib/storage-keys';
import type { KeyValueStorage } from '../ports';

const VERSION = 1;

/** The session wipes `cache` when it expires, and `kept` too on signing out. */
const LIFETIMES = { outbox: 'kept', draft: 'kept', change: 'kept', cache: 'cache' } as const;
export type Area = keyof typeof LIFETIMES;

/** Undefined when it is absent or unreadable. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null
): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export class AccountStorage {
  /** Called after the cache was thrown away to make room. */
  onCacheEvicted = (): void => {};
  private tail: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly accountId: string
  ) {}

  ids(area: Area): Promise<string[]> {
    return this.inTurn(() => this.listIds(area));
  }

  /** Reads wait for earlier writes, and not for one another. */
  readText(area: Area, id: string): Promise<string | null> {
    return this.tail.then(() => this.storage.getItem(this.key(area, id)));
  }

  async read<Value>(area: Area, id: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return parseStored(schema, await this.readText(area, id));
  }

  /** When the device is full, the cache gives way to anything else. */
  write(area: Area, id: string, json: string): Promise<void> {
    if (this.closed) return Promise.resolve();
    const key = this.key(area, id);
    return this.inTurn(async () => {
      try {
        await this.storage.setItem(key, json);
      } catch (error) {
        if (area === 'cache') throw error;
        await this.clear('cache');
        this.onCacheEvicted();
        await this.storage.setItem(key, json);
      }
    });
  }

  /** Never rejects: whatever is left behind is found, and removed, again. */
  async remove(area: Area, id: string): Promise<void> {
    if (this.closed) return;
    await this.inTurn(() => this.storage.removeItem(this.key(area, id))).catch(() => {});
  }

  /** Finishes the writes already asked for, and ignores later ones. */
  async close(): Promise<void> {
    this.closed = true;
    await this.tail;
  }

  private key(area: Area, id: string): string {
    return `${storagePrefix(this.accountId, LIFETIMES[area])}messages/v${VERSION}/${area}/${id}`;
  }

  private async listIds(area: Area): Promise<string[]> {
    const prefix = this.key(area, '');
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  private async clear(area: Area): Promise<void> {
    for (const id of await this.listIds(area)) await this.storage.removeItem(this.key(area, id));
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => {});
    return result;
  }
}
