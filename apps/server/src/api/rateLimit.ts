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

/**
 * Returns a function that runs an attempt unless `key` has had `maxFailures` rejected ones; a success clears the count.
 * The attempts of one key run in turn, so simultaneous guesses cannot exceed the limit and successes cannot reach it.
 */
export function createFailureLimit(
  maxFailures: number,
  windowSeconds: number,
): <Result>(key: string, runAttempt: () => Promise<Result>) => Promise<Result> {
  const rateLimit = createRateLimit(maxFailures, windowSeconds);
  const lastAttemptByKey = new Map<string, Promise<unknown>>();
  return (key, runAttempt) => {
    const attempt = Promise.allSettled([lastAttemptByKey.get(key)]).then(async () => {
      await rateLimit.countAttempt(key);
      const result = await runAttempt();
      await rateLimit.resetAttempts(key);
      return result;
    });
    lastAttemptByKey.set(key, attempt);
    return attempt.finally(() => {
      if (lastAttemptByKey.get(key) === attempt) {
        lastAttemptByKey.delete(key);
      }
    });
  };
}
