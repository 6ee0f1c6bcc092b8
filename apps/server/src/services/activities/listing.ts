import type { ListActivitiesQuery } from "@ottempera/domain";
import { and, eq, lte, sql } from "drizzle-orm";
import { z } from "zod";

import type { ReadContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { buildPage, decodeCursor } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { selectRecordJson } from "../../core/recordTables";
import { getScopeParameters, getVisibilityCondition, hasRestrictedScope } from "../../core/scope";
import { activities } from "../../models";

const sortKeySchema = z.tuple([z.string(), z.string()]);

const FILTER_CONDITIONS = {
  processId: eq(activities.processId, sql.placeholder("processId")),
  assigneeId: eq(activities.assigneeId, sql.placeholder("assigneeId")),
  siteId: eq(activities.siteId, sql.placeholder("siteId")),
  status: eq(activities.status, sql.placeholder("status")),
  dueTo: lte(activities.dueDate, sql.placeholder("dueTo")),
};
type FilterName = keyof typeof FILTER_CONDITIONS;
const FILTER_NAMES = Object.keys(FILTER_CONDITIONS) as FilterName[];

const getPageStatement = cacheStatement((database, isRestricted: boolean, ...filterNames: FilterName[]) => {
  const isVisible = getVisibilityCondition("activities", isRestricted);
  // The unary plus makes the planner sort the rows of one process or site, instead of scanning all by due date.
  const hasParentFilter = filterNames.includes("processId") || filterNames.includes("siteId");
  return database
    .select({ dueDate: activities.dueDate, id: activities.id, json: selectRecordJson(activities) })
    .from(activities)
    .where(
      and(
        hasParentFilter ? sql`+(${isVisible})` : isVisible,
        sql`(${activities.dueDate}, ${activities.id}) > (${sql.placeholder("afterDueDate")}, ${sql.placeholder("afterId")})`,
        ...filterNames.map((filterName) => FILTER_CONDITIONS[filterName]),
      ),
    )
    .orderBy(activities.dueDate, activities.id)
    .limit(limitPlaceholder)
    .prepare();
});

/**
 * Lists the caller's activities by due date, including the old ones that the sync feed leaves out. The result is a
 * serialized `Page<Activity>`, because parsing and serializing the records again would double the time.
 */
export function getActivityPageJson({ database, member }: ReadContext, query: ListActivitiesQuery): string {
  const [afterDueDate, afterId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [query.dueFrom ?? "", ""];
  const filterNames = FILTER_NAMES.filter((filterName) => query[filterName] !== undefined);
  const parameters = { ...query, ...getScopeParameters(member), afterDueDate, afterId, limit: query.limit + 1 };
  const rows = getPageStatement(database, hasRestrictedScope(member), ...filterNames).all(parameters);
  const { items, nextCursor } = buildPage(rows, query.limit, ({ dueDate, id }) => [dueDate, id]);
  return `{"items":[${items.map((row) => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
