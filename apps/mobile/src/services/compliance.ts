import {
  getStartOfMonth,
  listComplianceMonths,
  sumComplianceCounts,
  type CalendarDate,
  type ComplianceCounts,
} from "@ottempera/domain";
import { and, between, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";

import type { QueryContext } from "./context";
import { listRecords } from "./records";
import { excludeIndexes, matchOptional } from "../database/conditions";
import { activities, monthlyActivityCounts, processes } from "../database/schema";

export interface MonthlyCompliance extends ComplianceCounts {
  /** The first day of the month. */
  month: CalendarDate;
}

export interface Compliance {
  months: MonthlyCompliance[];
  total: ComplianceCounts;
  /** Disabled modules whose activities the figures leave out. */
  omittedModuleKeys: string[];
}

/** Sums the period's figures by `groupKey`. Past months come from their summary, and the current one ends today. */
async function sumPeriodCounts(
  { database, today }: QueryContext,
  groupKey: "dueMonth" | "processId",
  processCondition: SQL | undefined,
): Promise<Map<string | null, ComplianceCounts>> {
  const currentMonth = getStartOfMonth(today);
  const pastMonths = database
    .select()
    .from(monthlyActivityCounts)
    .where(inArray(monthlyActivityCounts.dueMonth, listComplianceMonths(today).slice(0, -1)));
  const currentMonthToDate = database
    .select({
      dueMonth: sql<CalendarDate>`${currentMonth}`,
      processId: activities.processId,
      isOnTime: activities.isOnTime,
      rowCount: sql<number>`1`,
    })
    .from(activities)
    // The index of due dates starts with `isFinished`.
    .where(and(inArray(activities.isFinished, [false, true]), between(activities.dueDate, currentMonth, today)));
  const period = pastMonths.unionAll(currentMonthToDate).as("period");
  const processIds = database.select({ id: processes.id }).from(processes).where(processCondition);
  const rows = await database
    .select({
      key: period[groupKey],
      dueCount: sql<number>`sum(${period.rowCount})`,
      onTimeCount: sql<number>`sum(${period.rowCount} * ${period.isOnTime})`,
    })
    .from(period)
    .where(and(isNotNull(period.isOnTime), inArray(excludeIndexes(period.processId), processIds)))
    .groupBy(period[groupKey]);
  return new Map(rows.map(({ key, ...counts }) => [key, counts]));
}

/** Returns the on-time figures of legal obligations, for the whole organization or for one module. */
export async function getCompliance(context: QueryContext, moduleKey?: string): Promise<Compliance> {
  const isObligation = and(eq(processes.type, "legal_obligation"), matchOptional(processes.moduleKey, moduleKey));
  const countsByMonth = await sumPeriodCounts(context, "dueMonth", isObligation);
  const months = listComplianceMonths(context.today).map((month) => ({
    month,
    onTimeCount: 0,
    dueCount: 0,
    ...countsByMonth.get(month),
  }));
  const orgModules = moduleKey === undefined ? await listRecords(context, "orgModules") : [];
  return {
    months,
    total: sumComplianceCounts(months),
    omittedModuleKeys: orgModules
      .filter((orgModule) => orgModule.hasHiddenActivities)
      .map((orgModule) => orgModule.moduleKey),
  };
}

/** Returns the period's figures by process id, for processes of any type. A process with nothing due is absent. */
export function getComplianceByProcess(
  context: QueryContext,
  processCondition?: SQL,
): Promise<Map<string | null, ComplianceCounts>> {
  return sumPeriodCounts(context, "processId", processCondition);
}
