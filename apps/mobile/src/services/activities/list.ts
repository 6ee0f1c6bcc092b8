import {
  addCalendarDays,
  findAssignmentError,
  isActivityFinished,
  type Activity,
  type Member,
  type OrgUnit,
  type Site,
} from "@ottempera/domain";
import { and, asc, between, desc, eq, inArray, lt, sql, type SQL } from "drizzle-orm";

import { matchOptional } from "../../database/cache";
import { activities, members, processes, sites } from "../../database/schema";
import { matchSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";
import { listRecords } from "../records";

const DUE_SOON_DAYS = 7;

export const ACTIVITY_VIEWS = ["unfinished", "overdue", "due_soon", "reassign_needed", "done", "cancelled"] as const;
export type ActivityView = (typeof ACTIVITY_VIEWS)[number];

export interface ActivityFilter {
  view?: ActivityView;
  search?: string;
  assigneeId?: string;
  processId?: string;
  siteId?: string;
  assetId?: string;
  moduleKey?: string;
}

export interface ActivitySummary {
  activity: Activity;
  assignee: Member | null;
  site: Site | null;
  needsReassignment: boolean;
}

export function needsReassignment(
  { activity, assignee, site }: Omit<ActivitySummary, "needsReassignment">,
  units: OrgUnit[],
): boolean {
  return !isActivityFinished(activity) && assignee !== null && findAssignmentError(assignee, site, units) !== null;
}

/** Applies the assignment rule once for each distinct pair of assignee and site. */
async function matchInvalidAssignments(context: QueryContext): Promise<SQL> {
  const units = await listRecords(context, "units");
  const assignmentKey = sql<string>`${activities.assigneeId} || coalesce(${activities.siteId}, '')`;
  const assignments = await context.database
    .select({ key: assignmentKey, assignee: members.record, site: sites.record })
    .from(activities)
    .innerJoin(members, eq(members.id, activities.assigneeId))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .where(eq(activities.isFinished, false))
    .groupBy(activities.assigneeId, activities.siteId);
  const invalidAssignments = assignments.filter(({ assignee, site }) => findAssignmentError(assignee, site, units));
  return inArray(
    assignmentKey,
    invalidAssignments.map(({ key }) => key),
  );
}

async function matchView(context: QueryContext, view: ActivityView): Promise<SQL | undefined> {
  const isUnfinished = eq(activities.isFinished, false);
  switch (view) {
    case "unfinished":
      return isUnfinished;
    case "overdue":
      return and(isUnfinished, lt(activities.dueDate, context.today));
    case "due_soon":
      return and(
        isUnfinished,
        between(activities.dueDate, context.today, addCalendarDays(context.today, DUE_SOON_DAYS)),
      );
    case "reassign_needed":
      return and(isUnfinished, await matchInvalidAssignments(context));
    case "done":
    case "cancelled":
      return and(eq(activities.isFinished, true), eq(activities.status, view));
  }
}

/** Lists and counts share this condition, so a count equals the length of the list that it opens. */
async function matchFilter(context: QueryContext, filter: ActivityFilter): Promise<SQL | undefined> {
  const moduleProcessIds = context.database
    .select({ id: processes.id })
    .from(processes)
    .where(matchOptional(processes.moduleKey, filter.moduleKey));
  return and(
    await matchView(context, filter.view ?? "unfinished"),
    matchSearch(activities, filter.search),
    matchOptional(activities.assigneeId, filter.assigneeId),
    matchOptional(activities.processId, filter.processId),
    matchOptional(activities.siteId, filter.siteId),
    matchOptional(activities.assetId, filter.assetId),
    filter.moduleKey === undefined ? undefined : inArray(activities.processId, moduleProcessIds),
  );
}

export async function countActivities(context: QueryContext, filter: ActivityFilter): Promise<number> {
  return context.database.$count(activities, await matchFilter(context, filter));
}

/** Unfinished activities come most urgent first, and finished ones most recent first. */
export async function listActivities(
  context: QueryContext,
  filter: ActivityFilter,
  { offset, limit }: PageRange,
): Promise<ActivitySummary[]> {
  const applyDirection = filter.view === "done" || filter.view === "cancelled" ? desc : asc;
  const rows = await context.database
    .select({ activity: activities.record, assignee: members.record, site: sites.record })
    .from(activities)
    .leftJoin(members, eq(members.id, activities.assigneeId))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .where(await matchFilter(context, filter))
    .orderBy(applyDirection(activities.dueDate), applyDirection(sql`${activities}.rowid`))
    .limit(limit)
    .offset(offset);
  const units = await listRecords(context, "units");
  return rows.map((row) => ({ ...row, needsReassignment: needsReassignment(row, units) }));
}
