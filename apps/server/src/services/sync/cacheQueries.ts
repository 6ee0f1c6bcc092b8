// Queries for the records that a device caches: the member's scope, less the history that retention leaves out.
import {
  addCalendarMonths,
  getCalendarDate,
  getStartOfMonth,
  UNFINISHED_ACTIVITY_STATUSES,
  type CalendarDate,
  type CollectionName,
} from "@ottempera/domain";
import { and, gt, inArray, lte, sql, type SQL } from "drizzle-orm";

import type { ReadContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { isInJsonArray } from "../../core/placeholders";
import { getRecordTable, selectRecordJson } from "../../core/recordTables";
import { getScopeParameters, getVisibilityCondition, hasRestrictedScope, matchAttachmentOwner } from "../../core/scope";
import { activities, assets, attachments, surveys } from "../../models";

const RETENTION_MONTHS = 13;

export interface SyncContext extends ReadContext {
  /** Finished activities due before this date are not cached. */
  retentionDate: CalendarDate;
}

/** A half-open range of audit sequence numbers: after `afterSequence`, up to and including `lastSequence`. */
export interface SequenceRange {
  afterSequence: number;
  lastSequence: number;
}

export interface SerializedRecord {
  id: string;
  json: string;
}

export function getRetentionDate({ now, organization }: ReadContext): CalendarDate {
  return addCalendarMonths(getStartOfMonth(getCalendarDate(now, organization.timeZone)), -RETENTION_MONTHS);
}

const isActivityUnfinished = inArray(activities.status, UNFINISHED_ACTIVITY_STATUSES);

function getRetentionCondition(collection: CollectionName): SQL {
  switch (collection) {
    case "activities":
      return sql`(${isActivityUnfinished} or ${activities.dueDate} >= ${sql.placeholder("retentionDate")})`;
    case "surveys":
      return sql`(
        exists (select 1 from ${assets} where ${assets.lastSurveyId} = ${surveys.id})
        or exists (select 1 from ${activities} where ${activities.id} = ${surveys.activityId} and ${isActivityUnfinished})
      )`;
    case "attachments":
      return sql`(${attachments.archivedAt} is null and ${matchAttachmentOwner(getRetentionCondition)})`;
    default:
      return sql`true`;
  }
}

const getChangedStatement = cacheStatement((database, collection: CollectionName, isRestricted: boolean) => {
  const table = getRecordTable(collection);
  const isInRange = and(
    gt(table.sequence, sql.placeholder("afterSequence")),
    lte(table.sequence, sql.placeholder("lastSequence")),
  );
  const isCached = and(getRetentionCondition(collection), getVisibilityCondition(collection, isRestricted));
  return database
    .select({ id: sql<string>`${table.id}`, json: selectRecordJson(table) })
    .from(table)
    .where(and(isInRange, isCached))
    .prepare();
});

const getByIdsStatement = cacheStatement(
  (database, collection: CollectionName, isRestricted: boolean, isRetained: boolean) => {
    const table = getRecordTable(collection);
    const retentionCondition = isRetained
      ? getRetentionCondition(collection)
      : sql`not ${getRetentionCondition(collection)}`;
    // The unary plus hides the other conditions from the planner, which leaves it the primary key.
    const isMatch = sql`+(${getVisibilityCondition(collection, isRestricted)} and ${retentionCondition})`;
    return database
      .select({ id: sql<string>`${table.id}`, json: selectRecordJson(table) })
      .from(table)
      .where(and(isInJsonArray(table.id, "ids"), isMatch))
      .prepare();
  },
);

/** Returns the cached records whose latest change is in `range`. */
export function listChangedRecords(
  { database, member, retentionDate }: SyncContext,
  collection: CollectionName,
  range: SequenceRange,
): SerializedRecord[] {
  const statement = getChangedStatement(database, collection, hasRestrictedScope(member));
  return statement.all({ ...getScopeParameters(member), ...range, retentionDate });
}

/** Returns the visible records among `ids` that retention keeps, or those that it leaves out. */
export function listVisibleRecords(
  { database, member, retentionDate }: SyncContext,
  collection: CollectionName,
  ids: string[],
  retention: "retained" | "expired",
): SerializedRecord[] {
  const statement = getByIdsStatement(database, collection, hasRestrictedScope(member), retention === "retained");
  return statement.all({ ...getScopeParameters(member), ids: JSON.stringify(ids), retentionDate });
}
