import type { CalendarDate } from "@ottempera/domain";

/** `DD/MM/YYYY`, as in both Italian and British English. */
export function formatNumericDate(date: CalendarDate): string {
  return date.split("-").reverse().join("/");
}
