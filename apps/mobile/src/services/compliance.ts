import { listComplianceMonths, sumComplianceCounts, type CalendarDate, type ComplianceCounts } from "@ottempera/domain";
import { and, between, count, eq, inArray, ne, sql, type SQL } from "drizzle-orm";

import type { QueryContext } from "./context";
import { listRecords } from "./records";
import { matchOptional } from "../database/cache";
import { activities, processes } from "../database/schema";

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

const COUNT_COLUMNS = {
  dueCount: count(),
  onTimeCount: sql<number>`sum(${activities.status} = 'done' and not ${activities.isLate})`,
};

function matchDueInPeriod(today: CalendarDate): SQL | undefined {
  const [firstMonth = today] = listComplianceMonths(today);
  return and(between(activities.dueDate, firstMonth, today), ne(activities.status, "cancelled"));
}

/** Returns the on-time figures of legal obligations, for the whole organization or for one module. */
export async function getCompliance(context: QueryContext, moduleKey?: string): Promise<Compliance> {
  const { database, today } = context;
  const obligationIds = database
    .select({ id: processes.id })
    .from(processes)
    .where(and(eq(processes.type, "legal_obligation"), matchOptional(processes.moduleKey, moduleKey)));
  const month = sql<CalendarDate>`substr(${activities.dueDate}, 1, 8) || '01'`;
  const rows = await database
    .select({ month, ...COUNT_COLUMNS })
    .from(activities)
    .where(and(matchDueInPeriod(today), inArray(activities.processId, obligationIds)))
    .groupBy(month);
  const orgModules = moduleKey === undefined ? await listRecords(context, "orgModules") : [];
  return {
    months: listComplianceMonths(today).map(
      (monthDate) => rows.find((row) => row.month === monthDate) ?? { month: monthDate, onTimeCount: 0, dueCount: 0 },
    ),
    total: sumComplianceCounts(rows),
    omittedModuleKeys: orgModules
      .filter((orgModule) => orgModule.hasHiddenActivities)
      .map((orgModule) => orgModule.moduleKey),
  };
}

/** Returns the period's figures by process id, for processes of any type. A process with nothing due is absent. */
export async function getComplianceByProcess({
  database,
  today,
}: QueryContext): Promise<Map<string | null, ComplianceCounts>> {
  const rows = await database
    .select({ processId: activities.processId, ...COUNT_COLUMNS })
    .from(activities)
    .where(matchDueInPeriod(today))
    .groupBy(activities.processId);
  return new Map(rows.map(({ processId, ...counts }) => [processId, counts]));
}
