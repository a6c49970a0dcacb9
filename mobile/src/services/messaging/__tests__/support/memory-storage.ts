import type { KeyValueStorage } from '../../ports';

export class MemoryStorage {
  readonly values = new Map<string, string>();
  /** In characters. A write past it is refused, as on a full device. */
  capacity = Infinity;
  refuses = (_key: string) => false;

  get text() {
    return [...this.values.values()].join('');
  }

  keys(part: string) {
    return [...this.values.keys()].filter(key => key.includes(part));
  }

  removeUnder(prefix: string) {
    for (const key of this.keys(prefix)) this.values.delete(key);
  }

  /** A handle whose writes stop arriving once its app is no longer alive. */
  open(isAlive: () => boolean): KeyValueStorage {
    return {
      getAllKeys: async () => [...this.values.keys()],
      getItem: async key => this.values.get(key) ?? null,
      removeItem: async key => void (isAlive() && this.values.delete(key)),
      setItem: async (key, value) => {
        if (!isAlive()) return;
        const growth = value.length - (this.values.get(key)?.length ?? 0);
        const isFull = this.capacity < Infinity && this.text.length + growth > this.capacity;
        if (isFull || this.refuses(key)) throw new Error('The disk is full.');
        this.values.set(key, value);
      },
    };
  }
}
