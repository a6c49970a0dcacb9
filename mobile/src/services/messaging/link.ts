import type { Connection } from './connection';
import type { EnginePorts } from './ports';
import type { Replica } from './replica';
import type { AccountStorage } from './storage/account-storage';
import type { Cache } from './storage/cache';
import type { Sync } from './sync';

/** The parts of the engine that its two queues work through. */
export interface Link {
  ports: EnginePorts;
  storage: AccountStorage;
  connection: Connection;
  replica: Replica;
  sync: Sync;
  cache: Cache;
  onChange(conversationId: string): void;
}
