import type { Obligation } from "../../modules";
import {
  ApiError,
  type Activity,
  type AdoptionDateType,
  type AdoptObligationRequest,
  type CalendarDate,
} from "../../schemas";
import { calculateFilingDeadline } from "../activities";
import { addCalendarDays, addCalendarMonths, getDayOfMonth } from "../calendar";

const MONTHS_PER_YEAR = 12;
const DEFAULT_FIRST_DUE_DAYS = 30;

export type AdoptionTiming = Pick<AdoptObligationRequest, "variantIndex" | "dateType" | "date">;

/** Returns the interval of the chosen variant or, for an obligation without variants, its own. */
export function getAdoptedIntervalMonths(obligation: Obligation, variantIndex: number | undefined): number {
  const { key, intervalVariants } = obligation;
  if (intervalVariants.length === 0 && variantIndex === undefined) {
    return obligation.intervalMonths ?? MONTHS_PER_YEAR;
  }
  const variant = variantIndex === undefined ? undefined : intervalVariants[variantIndex];
  if (!variant) {
    const message = `variantIndex=${variantIndex} selects none of the ${intervalVariants.length} variants of obligationKey=${key}`;
    throw new ApiError("interval_variant_invalid", message);
  }
  return variant.intervalMonths;
}

/** A deadline that the calendar fixes does not depend on an earlier completion. */
export function listAdoptionDateTypes(obligation: Obligation): [AdoptionDateType, ...AdoptionDateType[]] {
  if (obligation.fixedDate !== null || obligation.anchorDay !== null) {
    return ["first_due"];
  }
  return ["first_due", obligation.recurrenceAnchor === "document_expiry" ? "document_expiry" : "last_completion"];
}

/** Returns the deadline that the obligation fixes in the year or month of `date`; null when it fixes none. */
function findFixedDeadline({ fixedDate, anchorDay }: Obligation, date: CalendarDate): CalendarDate | null {
  if (fixedDate !== null) {
    return `${date.slice(0, 4)}-${fixedDate}`;
  }
  return anchorDay === null ? null : addCalendarMonths(date, 0, anchorDay);
}

export function getDefaultFirstDueDate(obligation: Obligation, today: CalendarDate): CalendarDate {
  const fixedDeadline = findFixedDeadline(obligation, today);
  if (fixedDeadline !== null) {
    return fixedDeadline >= today ? fixedDeadline : addCalendarMonths(fixedDeadline, MONTHS_PER_YEAR);
  }
  const { nextStatutoryDueDate } = obligation;
  return nextStatutoryDueDate !== null && nextStatutoryDueDate >= today
    ? nextStatutoryDueDate
    : addCalendarDays(today, DEFAULT_FIRST_DUE_DAYS);
}

export function calculateFirstDueDate(
  obligation: Obligation,
  { variantIndex, dateType, date }: AdoptionTiming,
): CalendarDate {
  switch (dateType) {
    case "first_due":
      return date;
    case "last_completion":
      return addCalendarMonths(date, getAdoptedIntervalMonths(obligation, variantIndex));
    case "document_expiry":
      return calculateFilingDeadline(date, obligation.filingLeadMonths);
  }
}

/** A first due date that differs from a fixed deadline moves that occurrence alone: the series returns to the deadline. */
export function calculateFirstSchedule(
  obligation: Obligation,
  timing: AdoptionTiming,
): Pick<Activity, "dueDate" | "seriesDate" | "anchorDay"> {
  const dueDate = calculateFirstDueDate(obligation, timing);
  const seriesDate = findFixedDeadline(obligation, dueDate) ?? dueDate;
  const anchorDate = timing.dateType === "last_completion" ? timing.date : seriesDate;
  return { dueDate, seriesDate, anchorDay: obligation.anchorDay ?? getDayOfMonth(anchorDate) };
}

export function assertValidAdoptionDate(
  obligation: Obligation,
  { dateType, date }: AdoptionTiming,
  today: CalendarDate,
): void {
  const dateTypes = listAdoptionDateTypes(obligation);
  if (!dateTypes.includes(dateType)) {
    const message = `obligationKey=${obligation.key} accepts dateType=${dateTypes.join("|")}, not dateType=${dateType}`;
    throw new ApiError("adoption_date_type_invalid", message);
  }
  if (dateType === "last_completion" && date > today) {
    throw new ApiError("last_completion_in_future", `date=${date} of the last completion is after today=${today}`);
  }
}
