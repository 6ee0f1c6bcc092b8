// Arithmetic on calendar dates. Each function parses and formats in one time zone, so the host's time zone cancels out.
import { addDays, addMonths, formatISO, getDaysInMonth, parseISO, setDate } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { fromZonedTime, toZonedTime } from "date-fns-tz";

import type { CalendarDate, Timestamp } from "../schemas";

/** Returns the calendar date of `date` in the host's time zone, such as the value of a date picker. */
export function formatCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: "date" });
}

// A time zone conversion takes as long as a small request, and the server converts the current time for most of them.
let lastConversion = { epochSeconds: Number.NaN, timeZone: "", date: "" };

/** Returns the calendar date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date | Timestamp, timeZone: string): CalendarDate {
  const epochSeconds = Math.floor(new Date(instant).getTime() / 1000);
  if (epochSeconds !== lastConversion.epochSeconds || timeZone !== lastConversion.timeZone) {
    lastConversion = { epochSeconds, timeZone, date: formatCalendarDate(toZonedTime(instant, timeZone)) };
  }
  return lastConversion.date;
}

/** Returns the first instant of `date` in `timeZone`. */
export function getStartOfDay(date: CalendarDate, timeZone: string): Timestamp {
  return fromZonedTime(`${date}T00:00:00`, timeZone).toISOString();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getStartOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns day `anchorDay` of the month `monthCount` months from `date`, clamped to the end of that month. */
export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
  anchorDay: number = getDayOfMonth(date),
): CalendarDate {
  const targetMonth = addMonths(parseISO(date), monthCount);
  return formatCalendarDate(setDate(targetMonth, Math.min(anchorDay, getDaysInMonth(targetMonth))));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // `Date.parse` reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
