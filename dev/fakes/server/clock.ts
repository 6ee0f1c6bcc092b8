import type { Clock } from "../../../apps/server/src/core/context";

export interface FakeClock extends Clock {
  setTime(time: string | Date): void;
  advanceMinutes(minuteCount: number): void;
}

/** A clock that stands still until it is set. */
export function createFakeClock(initialTime: string | Date): FakeClock {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceMinutes(minuteCount) {
      currentTime = new Date(currentTime.getTime() + minuteCount * 60_000);
    },
  };
}
