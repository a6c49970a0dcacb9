// An ordered queue with a storage key for each item, which several browser tabs can share.
import type * as z from 'zod';
import type { AccountStorage, Area } from './account-storage';

interface Queued {
  id: string;
  conversationId: string;
  order: number;
}

export class StoredQueue<Item extends Queued> {
  private readonly items = new Map<string, Item>();
  /** In memory only, because storage refused them. */
  private readonly unstored = new Set<string>();
  /** Done with, though their keys are not yet gone. */
  private readonly leaving = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly area: Area,
    private readonly schema: z.ZodType<Item>,
    private readonly onChange: (conversationId: string) => void
  ) {}

  get(id: string): Item | undefined {
    return this.items.get(id);
  }

  all(): Item[] {
    return [...this.items.values()].sort((a, b) => a.order - b.order);
  }

  /** A place after every item here, even if the device's clock was set back. */
  nextOrder(now: number): number {
    this.lastOrder = Math.max(now, this.lastOrder + 1);
    return this.lastOrder;
  }

  /** Takes over what is stored now, including what another tab added, changed or removed. */
  async reload(): Promise<void> {
    const ids = await this.storage.ids(this.area).catch(() => []);
    await Promise.all([...new Set([...ids, ...this.items.keys()])].map(id => this.refresh(id)));
  }

  async refresh(id: string): Promise<Item | undefined> {
    const known = this.items.get(id);
    if (this.unstored.has(id) || this.leaving.has(id)) return known;
    const stored = await this.storage.read(this.area, id, this.schema).catch(() => known);
    if (this.items.get(id) === known && !this.leaving.has(id)) {
      if (stored) this.show(stored);
      else this.hide(id);
    }
    return this.items.get(id);
  }

  /** Stores it before it shows, and rejects if it cannot be stored. */
  async add(item: Item): Promise<void> {
    await this.storage.write(this.area, item.id, JSON.stringify(item));
    this.show(item);
  }

  /** Shows it at once, and carries on from memory if it cannot be stored. */
  async put(item: Item): Promise<void> {
    this.show(item);
    try {
      await this.storage.write(this.area, item.id, JSON.stringify(item));
      this.unstored.delete(item.id);
    } catch {
      this.unstored.add(item.id);
    }
  }

  /** Its key stays until `replaced` resolves, so that a crash in between loses nothing. */
  async remove(id: string, replaced?: Promise<void>): Promise<void> {
    this.leaving.add(id);
    this.hide(id);
    await replaced;
    await this.storage.remove(this.area, id);
    this.leaving.delete(id);
    this.unstored.delete(id);
  }

  private show(item: Item): void {
    this.lastOrder = Math.max(this.lastOrder, item.order);
    this.items.set(item.id, item);
    this.onChange(item.conversationId);
  }

  private hide(id: string): void {
    const item = this.items.get(id);
    this.items.delete(id);
    if (item) this.onChange(item.conversationId);
  }
}
