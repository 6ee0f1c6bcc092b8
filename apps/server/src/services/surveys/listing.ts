import type { ListSurveysQuery, Page, Survey } from "@ottempera/domain";
import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";

import type { ReadContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { buildPage, decodeCursor } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { selectRecord } from "../../core/recordTables";
import { getScopeParameters, getVisibilityCondition, hasRestrictedScope } from "../../core/scope";
import { surveys } from "../../models";

const sortKeySchema = z.tuple([z.string(), z.string()]);

const FILTER_CONDITIONS = {
  assetId: eq(surveys.assetId, sql.placeholder("assetId")),
  activityId: eq(surveys.activityId, sql.placeholder("activityId")),
  cursor: sql`(${surveys.takenAt}, ${surveys.id}) < (${sql.placeholder("beforeTakenAt")}, ${sql.placeholder("beforeId")})`,
};
type FilterName = keyof typeof FILTER_CONDITIONS;
const FILTER_NAMES = Object.keys(FILTER_CONDITIONS) as FilterName[];

const getPageStatement = cacheStatement((database, isRestricted: boolean, ...filterNames: FilterName[]) =>
  database
    .select({ record: selectRecord(surveys) })
    .from(surveys)
    .where(
      and(
        getVisibilityCondition("surveys", isRestricted),
        ...filterNames.map((filterName) => FILTER_CONDITIONS[filterName]),
      ),
    )
    .orderBy(desc(surveys.takenAt), desc(surveys.id))
    .limit(limitPlaceholder)
    .prepare(),
);

/** Lists the surveys in the caller's scope, latest first, including the superseded ones that the sync feed leaves out. */
export function listSurveys({ database, member }: ReadContext, query: ListSurveysQuery): Page<Survey> {
  const [beforeTakenAt, beforeId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [];
  const filterNames = FILTER_NAMES.filter((filterName) => query[filterName]);
  const parameters = { ...query, ...getScopeParameters(member), beforeTakenAt, beforeId, limit: query.limit + 1 };
  const rows = getPageStatement(database, hasRestrictedScope(member), ...filterNames).all(parameters);
  const records = rows.map((row) => row.record);
  return buildPage(records, query.limit, (survey) => [survey.takenAt, survey.id]);
}
