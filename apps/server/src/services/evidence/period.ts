// What belongs to an export's period. Disabled modules are included, so that disabling one hides no evidence.
import {
  addCalendarDays,
  getStartOfDay,
  type Activity,
  type CalendarDate,
  type RecordByCollection,
  type Timestamp,
} from "@ottempera/domain";
import { and, desc, eq, gt, isNull, lt, lte, sql } from "drizzle-orm";

import { CHAIN_START, type ChainPosition } from "../../core/auditChain";
import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { iterateRows } from "../../core/paging";
import { getRecordColumns, getRecordTable } from "../../core/recordTables";
import { activities, attachments, auditEvents } from "../../models";

export interface Period {
  from: CalendarDate;
  to: CalendarDate;
  startTime: Timestamp;
  /** The first instant after the period. */
  endTime: Timestamp;
}

export function getPeriod(from: CalendarDate, to: CalendarDate, timeZone: string): Period {
  return {
    from,
    to,
    startTime: getStartOfDay(from, timeZone),
    endTime: getStartOfDay(addCalendarDays(to, 1), timeZone),
  };
}

export function getPositionBefore({ database, organization }: OrganizationContext, time: Timestamp): ChainPosition {
  const position = database
    .select({ sequence: auditEvents.sequence, hash: auditEvents.hash })
    .from(auditEvents)
    .where(and(eq(auditEvents.orgId, organization.id), lt(auditEvents.at, time)))
    .orderBy(desc(auditEvents.at), desc(auditEvents.sequence))
    .get();
  return position ?? CHAIN_START;
}

/** Yields the activities that were due in the period, by due date. */
export function iterateDueActivities(
  { database, organization }: OrganizationContext,
  { from, to }: Period,
): AsyncIterable<Activity> {
  return iterateRows<Activity>((lastActivity, limit) =>
    database
      .select(getRecordColumns(activities))
      .from(activities)
      .where(
        and(
          eq(activities.orgId, organization.id),
          sql`(${activities.dueDate}, ${activities.id}) > (${lastActivity?.dueDate ?? from}, ${lastActivity?.id ?? ""})`,
          lte(activities.dueDate, to),
        ),
      )
      .orderBy(activities.dueDate, activities.id)
      .limit(limit)
      .all(),
  );
}

/** Yields, oldest first, the records that were open at some time in the period. A null end means still open. */
export async function* iterateOpenRecords<Name extends "approvalRequests" | "nonConformities">(
  { database, organization }: OrganizationContext,
  { startTime, endTime }: Period,
  collection: Name,
  getInterval: (record: RecordByCollection[Name]) => [Timestamp, Timestamp | null],
): AsyncGenerator<RecordByCollection[Name]> {
  const table = getRecordTable(collection);
  const rowId = sql<number>`rowid`;
  const rows = iterateRows<{ rowId: number; record: unknown }>((lastRow, limit) =>
    database
      .select({ rowId, record: getRecordColumns(table) })
      .from(table)
      // The unary plus keeps the planner off the organization index, with which it would sort every row for each page.
      .where(and(sql`+${table.orgId} = ${organization.id}`, gt(rowId, lastRow?.rowId ?? 0)))
      .orderBy(rowId)
      .limit(limit)
      .all(),
  );
  for await (const row of rows) {
    const record = row.record as RecordByCollection[Name];
    const [openedAt, closedAt] = getInterval(record);
    if (openedAt < endTime && (closedAt === null || closedAt >= startTime)) {
      yield record;
    }
  }
}

const getAttachmentIdsStatement = cacheStatement((database) =>
  database
    .select({ id: attachments.id })
    .from(attachments)
    .where(
      and(
        eq(attachments.ownerId, sql.placeholder("ownerId")),
        sql`+${attachments.orgId} = ${sql.placeholder("orgId")}`,
        isNull(attachments.archivedAt),
      ),
    )
    .prepare(),
);

export function listAttachmentIds({ database, organization }: OrganizationContext, ownerId: string): string[] {
  return getAttachmentIdsStatement(database)
    .all({ ownerId, orgId: organization.id })
    .map(({ id }) => id);
}
