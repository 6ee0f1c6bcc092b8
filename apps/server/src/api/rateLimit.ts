import { ApiError } from "@ottempera/domain";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

export interface RateLimit {
  /** Counts one attempt for `key`, and throws a 429 when the limit is exceeded. */
  countAttempt(key: string): Promise<void>;
  resetAttempts(key: string): Promise<void>;
}

export function createRateLimit(maxAttempts: number, windowSeconds: number): RateLimit {
  const limiter = new RateLimiterMemory({ points: maxAttempts, duration: windowSeconds });
  return {
    async countAttempt(key) {
      await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
        const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
        throw new ApiError("rate_limited", `more than ${maxAttempts} attempts in ${windowSeconds} seconds`, {
          retryAfterSeconds,
        });
      });
    },
    async resetAttempts(key) {
      await limiter.delete(key);
    },
  };
}
