import { type Member, type NonConformity, type NonConformityStatus, type Severity, type Site } from "@ottempera/domain";
import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";

import { matchOptional } from "../../database/cache";
import { members, nonConformities, sites } from "../../database/schema";
import { matchSearch } from "../../database/search";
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

function matchRecordField(fieldName: keyof NonConformity, value: string | number | undefined): SQL | undefined {
  return value === undefined ? undefined : sql`${nonConformities.record} ->> ${fieldName} = ${value}`;
}

/** Lists and counts share this condition, so a count equals the length of the list that it opens. */
function matchFilter({ status = "open", ...filter }: NonConformityFilter): SQL | undefined {
  return and(
    isNull(nonConformities.archivedAt),
    status === "all" ? undefined : eq(nonConformities.status, status),
    matchSearch(nonConformities, filter.search),
    matchOptional(nonConformities.assigneeId, filter.assigneeId),
    matchOptional(nonConformities.siteId, filter.siteId),
    matchOptional(nonConformities.assetId, filter.assetId),
    matchOptional(nonConformities.activityId, filter.activityId),
    matchOptional(nonConformities.processId, filter.processId),
    matchRecordField("surveyId", filter.surveyId),
    matchRecordField("severity", filter.severity),
    matchRecordField("isModelViolation", filter.isModelViolation ? 1 : undefined),
  );
}

export function countNonConformities({ database }: QueryContext, filter: NonConformityFilter): Promise<number> {
  return database.$count(nonConformities, matchFilter(filter));
}

export function countOpenNonConformities(context: QueryContext): Promise<number> {
  return countNonConformities(context, {});
}

/** Open ones come first, and the most recent first within each status. */
export function listNonConformities(
  context: QueryContext,
  filter: NonConformityFilter,
  { offset, limit }: PageRange,
): Promise<NonConformitySummary[]> {
  return context.database
    .select({ nonConformity: nonConformities.record, assignee: members.record, site: sites.record })
    .from(nonConformities)
    .leftJoin(members, eq(members.id, nonConformities.assigneeId))
    .leftJoin(sites, eq(sites.id, nonConformities.siteId))
    .where(matchFilter(filter))
    .orderBy(desc(nonConformities.status), desc(nonConformities.openedAt), desc(sql`${nonConformities}.rowid`))
    .limit(limit)
    .offset(offset);
}
