// Everything that the engine needs from outside, so that it runs the same on a phone and in Node.
import type { Call } from '../create-call';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Cancel = () => void;

export interface Clock {
  now(): number;
  after(ms: number, task: () => void): Cancel;
}

/** The part of a Socket.IO socket that the engine uses. */
export interface ChatSocket {
  on(event: string, listener: (payload: unknown) => void): unknown;
  emit(event: string, ...args: unknown[]): unknown;
  disconnect(): unknown;
}

export interface Transport {
  call: Call;
  /** A new socket that makes one attempt to connect. */
  openSocket(): ChatSocket;
}

export interface ImageFiles {
  /** Resolves with the upload's address. */
  upload(uri: string): Promise<string>;
  remove(uri: string): Promise<void>;
  /** Drops a deleted message's image from this device's caches. */
  evict(url: string): void;
}

interface EngineListener {
  /** The server refused a change for good. */
  onRefusal(message: string): void;
  onUnauthorised(): void;
  onAccountChanged(): void;
}

export interface EnginePorts {
  storage: KeyValueStorage;
  transport: Transport;
  clock: Clock;
  images: ImageFiles;
  listener: EngineListener;
  newId(): string;
}
