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

import { excludeIndexes, isInList, matchCommonValue, matchOptional } from "../../database/conditions";
import { activities, currentActivityCounts, members, processes, sites } from "../../database/schema";
import { matchIndexedSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";
import { matchPermission } from "../members/conditions";
import { listUnitsWithAncestors } from "../records";

const DUE_SOON_DAYS = 7;

export const ACTIVITY_VIEWS = ["unfinished", "overdue", "due_soon", "reassign_needed", "done", "cancelled"] as const;
type ActivityView = (typeof ACTIVITY_VIEWS)[number];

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

/** Returns the units that the assignment rule reads for the sites of `rows`. */
export function listSiteUnits(context: QueryContext, rows: { site: Site | null }[]): Promise<OrgUnit[]> {
  return listUnitsWithAncestors(
    context,
    rows.flatMap(({ site }) => site?.unitId ?? []),
  );
}

/** Applies the assignment rule once for each distinct pair of assignee and site. */
async function matchInvalidAssignments(context: QueryContext): Promise<SQL | undefined> {
  const { assigneeId, siteId, isCurrent } = currentActivityCounts;
  // Most pairs are valid whatever the unit tree, and need not be read.
  const isPlainlyValid = sql`${matchPermission("activities.perform")}
    and (${matchPermission("records.readAll")} or ${sites.unitId} is ${members.unitId})`;
  const assignments = await context.database
    .select({ siteId, assignee: members.record, site: sites.record })
    .from(currentActivityCounts)
    .innerJoin(members, eq(members.id, assigneeId))
    .leftJoin(sites, eq(sites.id, siteId))
    .where(and(eq(isCurrent, true), sql`not (${isPlainlyValid})`))
    .groupBy(assigneeId, siteId);
  const units = await listSiteUnits(context, assignments);
  const invalidAssignments = assignments.filter(({ assignee, site }) => findAssignmentError(assignee, site, units));
  return and(
    isInList(
      activities.assigneeId,
      invalidAssignments.map(({ assignee }) => assignee.id),
    ),
    isInList(
      sql`${activities.assigneeId} || coalesce(${activities.siteId}, '')`,
      invalidAssignments.map((assignment) => `${assignment.assignee.id}${assignment.siteId ?? ""}`),
    ),
  );
}

async function matchView(context: QueryContext, view: ActivityView): Promise<SQL | undefined> {
  const isUnfinished = matchCommonValue(activities.isFinished, false);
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
      return and(matchCommonValue(activities.isFinished, true), eq(activities.status, view));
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
    await matchIndexedSearch(context.database, activities, filter.search),
    matchOptional(activities.assigneeId, filter.assigneeId),
    matchOptional(activities.processId, filter.processId),
    matchOptional(activities.siteId, filter.siteId),
    matchOptional(activities.assetId, filter.assetId),
    filter.moduleKey === undefined ? undefined : inArray(excludeIndexes(activities.processId), moduleProcessIds),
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
    .orderBy(applyDirection(activities.dueDate), applyDirection(activities.rowId))
    .limit(limit)
    .offset(offset);
  const units = await listSiteUnits(context, rows);
  return rows.map((row) => ({ ...row, needsReassignment: needsReassignment(row, units) }));
}
