import type { Activity } from "../../schemas";
import { getIntervalMonths } from "../activities";

export const LONG_NOTICE_DAYS = 90;
const LONG_INTERVAL_MONTHS = 12;

/** Returns the days of notice before a deadline: 90 for an interval of a year or more, otherwise `shortNoticeDays`. */
export function getNoticeDays(
  activity: Pick<Activity, "recurrence" | "intervalMonths">,
  shortNoticeDays: number,
): number {
  return (getIntervalMonths(activity) ?? 0) >= LONG_INTERVAL_MONTHS ? LONG_NOTICE_DAYS : shortNoticeDays;
}
