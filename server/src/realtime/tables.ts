export interface JournalTables {
  /** One row. Every write moves it, which also puts the writes of all nodes in one order. */
  write_counter: { revision: number; prunedThrough: number };
  /** The last few minutes' changes, a row per commit, for the other processes to deliver. */
  journal: { revision: number; changes: string; createdAt: number };
}
