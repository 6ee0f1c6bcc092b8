import type { CalendarDate } from "../schemas";
import { addCalendarMonths, getStartOfMonth } from "./calendar";

const COMPLIANCE_MONTH_COUNT = 6;

/** Counts of obligation activities that were due in a period, cancelled ones excluded. */
export interface ComplianceCounts {
  onTimeCount: number;
  dueCount: number;
}

/** Returns the first day of each month of the compliance period, oldest first. The period ends on `today`. */
export function listComplianceMonths(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: COMPLIANCE_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(getStartOfMonth(today), index + 1 - COMPLIANCE_MONTH_COUNT),
  );
}

/** Returns a whole percentage, or null when nothing was due. */
export function calculateCompliancePercentage({ onTimeCount, dueCount }: ComplianceCounts): number | null {
  return dueCount === 0 ? null : Math.round((onTimeCount * 100) / dueCount);
}

export function sumComplianceCounts(countsList: ComplianceCounts[]): ComplianceCounts {
  return {
    onTimeCount: countsList.reduce((sum, counts) => sum + counts.onTimeCount, 0),
    dueCount: countsList.reduce((sum, counts) => sum + counts.dueCount, 0),
  };
}
