import type { Redis } from 'ioredis';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { Refusal } from './refusal';

export interface RateLimit {
  /** What is counted, in the plural, as the refusal names it: "messages". */
  what: string;
  max: number;
  perMinutes: number;
}

export interface RateLimits {
  /** Counts one use by `key`, and refuses with 429 past the limit. Nodes share the counts. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimits(redis: Redis | undefined): RateLimits {
  const limiters = new Map<string, RateLimiterAbstract>();

  function limiterFor({ what, max, perMinutes }: RateLimit): RateLimiterAbstract {
    let limiter = limiters.get(what);
    if (!limiter) {
      const options = { keyPrefix: `campus:${what}`, points: max, duration: perMinutes * 60 };
      const local = new RateLimiterMemory(options);
      limiter = redis
        ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: local })
        : local;
      limiters.set(what, limiter);
    }
    return limiter;
  }

  return {
    async consume(limit, key) {
      try {
        await limiterFor(limit).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const period = limit.perMinutes === 1 ? 'a minute' : `in ${limit.perMinutes} minutes`;
        throw new Refusal(
          429,
          `Too many ${limit.what}: the limit is ${limit.max} ${period}. Try again later.`,
          { retryAfterMs: error.msBeforeNext }
        );
      }
    },
    async reset(limit, key) {
      await limiterFor(limit).delete(key);
    },
  };
}
