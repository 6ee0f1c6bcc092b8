import { ApiError, type Timestamp } from "../schemas";

/** A clock that was reset reports a date such as 1970, 2000 or 2010. Later dates can be past work entered afterwards. */
const EARLIEST_DEVICE_TIME = "2015-01-01T00:00:00.000Z";

/** Returns the time to store for work that a device dated `deviceTime`: `now` when it is absent or in the future. */
export function resolveDeviceTime(deviceTime: Timestamp | undefined, now: Date): Timestamp {
  const currentTime = now.toISOString();
  const time = deviceTime !== undefined && deviceTime < currentTime ? deviceTime : currentTime;
  if (time < EARLIEST_DEVICE_TIME) {
    throw new ApiError(
      "device_time_invalid",
      `time=${time} precedes ${EARLIEST_DEVICE_TIME}; check the device's clock`,
    );
  }
  return time;
}
