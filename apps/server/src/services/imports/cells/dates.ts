import { ApiError, calendarDateSchema, type CalendarDate } from "@ottempera/domain";

const MONTH_NAMES = [
  ["gennaio", "january"],
  ["febbraio", "february"],
  ["marzo", "march"],
  ["aprile", "april"],
  ["maggio", "may"],
  ["giugno", "june"],
  ["luglio", "july"],
  ["agosto", "august"],
  ["settembre", "september"],
  ["ottobre", "october"],
  ["novembre", "november"],
  ["dicembre", "december"],
];

// A two-digit year from 70 could be in either century, so it matches no pattern.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[-/.°º ]+(?<month>\d{1,2}|[a-z]{3,})[-/. ]+(?<year>\d{4}|[0-6]\d)$/,
  /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

/** A time with a UTC offset does not match, because its date depends on the time zone. */
const LOCAL_TIME_PATTERN = /(?<=\d)[ t]\d{1,2}[:.]\d\d([:.]\d\d)?$/;

function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

/** Reads a day-first or ISO date, with the month as a number or as an Italian or English name. */
export function parseDate(text: string): CalendarDate {
  const dateText = text.toLowerCase().replace(LOCAL_TIME_PATTERN, "");
  const { year, month, day } = DATE_PATTERNS.map((pattern) => pattern.exec(dateText)?.groups).find(Boolean) ?? {};
  if (year && month && day) {
    const date = [year.padStart(4, "20"), String(parseMonth(month)).padStart(2, "0"), day.padStart(2, "0")].join("-");
    if (calendarDateSchema.safeParse(date).success) {
      return date;
    }
  }
  throw new ApiError("import_date_invalid", "value is not an existing date in day-month-year or ISO order");
}
