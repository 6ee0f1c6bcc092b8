import { type Member, type NonConformity, type NonConformityStatus, type Severity, type Site } from "@ottempera/domain";
import { and, desc, eq, isNull, type SQL } from "drizzle-orm";

import { matchCommonValue, matchOptional } from "../../database/conditions";
import { members, nonConformities, sites } from "../../database/schema";
import { matchIndexedSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";

export interface NonConformityLinks {
  assetId?: string;
  activityId?: string;
  processId?: string;
  surveyId?: string;
}

export interface NonConformityFilter extends NonConformityLinks {
  /** Defaults to `open`. */
  status?: NonConformityStatus | "all";
  search?: string;
  severity?: Severity;
  assigneeId?: string;
  siteId?: string;
  isModelViolation?: boolean;
}

export interface NonConformitySummary {
  nonConformity: NonConformity;
  assignee: Member | null;
  site: Site | null;
}

/** Lists and counts share this condition, so a count equals the length of the list that it opens. */
async function matchFilter(
  { database }: QueryContext,
  { status = "open", ...filter }: NonConformityFilter,
): Promise<SQL | undefined> {
  return and(
    isNull(nonConformities.archivedAt),
    status === "all" ? undefined : matchCommonValue(nonConformities.status, status),
    await matchIndexedSearch(database, nonConformities, filter.search),
    matchOptional(nonConformities.assigneeId, filter.assigneeId),
    matchOptional(nonConformities.siteId, filter.siteId),
    matchOptional(nonConformities.assetId, filter.assetId),
    matchOptional(nonConformities.activityId, filter.activityId),
    matchOptional(nonConformities.processId, filter.processId),
    matchOptional(nonConformities.surveyId, filter.surveyId),
    matchOptional(nonConformities.severity, filter.severity),
    filter.isModelViolation ? eq(nonConformities.isModelViolation, true) : undefined,
  );
}

export async function countNonConformities(context: QueryContext, filter: NonConformityFilter): Promise<number> {
  return context.database.$count(nonConformities, await matchFilter(context, filter));
}

export function countOpenNonConformities(context: QueryContext): Promise<number> {
  return countNonConformities(context, {});
}

/** Open ones come first, and the most recent first within each status. */
export async function listNonConformities(
  context: QueryContext,
  filter: NonConformityFilter,
  { offset, limit }: PageRange,
): Promise<NonConformitySummary[]> {
  return context.database
    .select({ nonConformity: nonConformities.record, assignee: members.record, site: sites.record })
    .from(nonConformities)
    .leftJoin(members, eq(members.id, nonConformities.assigneeId))
    .leftJoin(sites, eq(sites.id, nonConformities.siteId))
    .where(await matchFilter(context, filter))
    .orderBy(desc(nonConformities.status), desc(nonConformities.openedAt), desc(nonConformities.rowId))
    .limit(limit)
    .offset(offset);
}
