import { ApiError, type Activity, type CalendarDate, type Recurrence } from "../../schemas";
import { addCalendarMonths, getCalendarDate, getDayOfMonth } from "../calendar";

const MONTHS_BY_RECURRENCE = { none: null, monthly: 1, quarterly: 3, yearly: 12 };

type RecurrenceFields = Pick<Activity, "recurrence" | "intervalMonths">;

export function getIntervalMonths({ recurrence, intervalMonths }: RecurrenceFields): number | null {
  return recurrence === "custom" ? intervalMonths : MONTHS_BY_RECURRENCE[recurrence];
}

/** Returns the named recurrence for `monthCount`, or a custom one where no name exists. */
export function getRecurrenceFields(monthCount: number | null): RecurrenceFields {
  const namedEntry = Object.entries(MONTHS_BY_RECURRENCE).find(([, months]) => months === monthCount);
  return namedEntry
    ? { recurrence: namedEntry[0] as Recurrence, intervalMonths: null }
    : { recurrence: "custom", intervalMonths: monthCount };
}

/** Returns the `intervalMonths` to store for `recurrence`. */
export function normalizeIntervalMonths({ recurrence, intervalMonths }: RecurrenceFields): number | null {
  if (recurrence === "custom" && intervalMonths === null) {
    throw new ApiError("interval_required", "recurrence=custom requires intervalMonths");
  }
  return recurrence === "custom" ? intervalMonths : null;
}

export function calculateFilingDeadline(expiryDate: CalendarDate, filingLeadMonths: number | null): CalendarDate {
  return filingLeadMonths === null ? expiryDate : addCalendarMonths(expiryDate, -filingLeadMonths);
}

interface NextSchedule {
  dueDate: CalendarDate;
  anchorDay: number;
}

function restartSchedule(dueDate: CalendarDate): NextSchedule {
  return { dueDate, anchorDay: getDayOfMonth(dueDate) };
}

/**
 * Returns the schedule of the occurrence after `activity`, or null when it does not recur. A cancelled occurrence has
 * no completion to count from, so under every anchor its series continues from `seriesDate`.
 */
export function calculateNextSchedule(activity: Activity, timeZone: string): NextSchedule | null {
  const intervalMonths = getIntervalMonths(activity);
  if (intervalMonths === null) {
    return null;
  }
  if (
    activity.recurrenceAnchor === "document_expiry" &&
    activity.completedAt !== null &&
    activity.expiryDate !== null
  ) {
    return restartSchedule(calculateFilingDeadline(activity.expiryDate, activity.filingLeadMonths));
  }
  if (activity.recurrenceAnchor === "completion_date" && activity.completedAt !== null) {
    const { completedAt, expiryDate } = activity;
    const latestDueDate = addCalendarMonths(getCalendarDate(completedAt, timeZone), intervalMonths);
    // The interval is a legal maximum, so an expiry date can shorten it and never extend it.
    return restartSchedule(expiryDate !== null && expiryDate < latestDueDate ? expiryDate : latestDueDate);
  }
  return {
    dueDate: addCalendarMonths(activity.seriesDate, intervalMonths, activity.anchorDay),
    anchorDay: activity.anchorDay,
  };
}
