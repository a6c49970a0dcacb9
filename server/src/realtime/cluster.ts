// What nodes share through Redis. Nothing here is needed for delivery to be right: while Redis is
// down, each node finds the others' changes in the journal half a second later.
import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';

export interface Cluster {
  redis: Redis | undefined;
  wakeOthers(): void;
  onWake(listener: () => void): void;
  setConnected(userId: string, connected: boolean): void;
  /** Whether the member has an open socket on any node. */
  isConnected(userId: string): Promise<boolean>;
  leave(): void;
}

const WAKE_CHANNEL = 'campus:wake';
// A node subscribes for each of its members, so Redis forgets them by itself if the node dies.
const presenceChannel = (userId: string): string => `campus:connected:${userId}`;
const ignore = (): void => undefined;

export function joinCluster(redisUrl: string | undefined, log: Logger): Cluster {
  const nodeId = randomUUID();
  const connectedHere = new Set<string>();
  // A Redis that falls silent is dropped, so that only the first commands wait for it.
  const redis = redisUrl
    ? new Redis(redisUrl, { enableOfflineQueue: false, commandTimeout: 1000, socketTimeout: 1000 })
    : undefined;
  const subscriber = redis?.duplicate({ autoResubscribe: false });
  let wake = ignore;

  redis?.on('error', err => log.warn({ err }, 'Redis is not answering'));
  redis?.once('error', () => redis.on('ready', () => log.info('Redis answers again')));
  subscriber?.on('error', ignore);
  subscriber?.on('ready', () => {
    subscriber.subscribe(WAKE_CHANNEL, ...[...connectedHere].map(presenceChannel)).catch(ignore);
  });
  subscriber?.on('message', (_channel, sender) => sender !== nodeId && wake());

  return {
    redis,
    wakeOthers: () => void redis?.publish(WAKE_CHANNEL, nodeId).catch(ignore),
    onWake(listener) {
      wake = listener;
    },
    setConnected(userId, connected) {
      connectedHere[connected ? 'add' : 'delete'](userId);
      subscriber?.[connected ? 'subscribe' : 'unsubscribe'](presenceChannel(userId)).catch(ignore);
    },
    async isConnected(userId) {
      if (connectedHere.has(userId)) return true;
      const answer = await redis?.pubsub('NUMSUB', presenceChannel(userId)).catch(ignore);
      return Boolean(answer?.[1]);
    },
    leave() {
      redis?.disconnect();
      subscriber?.disconnect();
    },
  };
}
