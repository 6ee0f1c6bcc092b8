import {
  addCalendarDays,
  getStartOfDay,
  type AuditDiff,
  type AuditEvent,
  type AuditFilter,
  type ListAuditEventsQuery,
  type Page,
} from "@ottempera/domain";
import { and, desc, eq, gte, inArray, sql } from "drizzle-orm";
import { z } from "zod";

import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { buildPage, decodeCursor, iterateRows } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { attachments, auditEvents } from "../../models";

const sortKeySchema = z.tuple([z.string(), z.int()]);
type SortKey = z.infer<typeof sortKeySchema>;

/** Sorts after every stored timestamp. */
const MAX_TIME = "9999";

const entityId = sql.placeholder("entityId");
const attachmentIds = sql`select ${attachments.id} from ${attachments} where ${attachments.ownerId} = ${entityId}`;

/** The first filter that a query has selects its index. Without statistics, the planner can choose a far slower one. */
const FILTERS = {
  entityId: {
    indexName: "audit_events_entity",
    condition: sql`${auditEvents.entityId} in (select ${entityId} union all ${attachmentIds})`,
  },
  actorId: { indexName: "audit_events_actor", condition: eq(auditEvents.actorId, sql.placeholder("actorId")) },
  entityType: { indexName: "audit_events_type", condition: eq(auditEvents.entityType, sql.placeholder("entityType")) },
  action: { indexName: "audit_events_action", condition: eq(auditEvents.action, sql.placeholder("action")) },
};
type FilterName = keyof typeof FILTERS;
const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

const newestFirst = sql`${desc(auditEvents.at)}, ${desc(auditEvents.sequence)}`;

const getPageStatement = cacheStatement((database, ...filterNames: FilterName[]) => {
  const filters = filterNames.map((filterName) => FILTERS[filterName]);
  const index = sql.identifier(filters[0]?.indexName ?? "audit_events_time");
  const condition = and(
    eq(auditEvents.orgId, sql.placeholder("orgId")),
    gte(auditEvents.at, sql.placeholder("startTime")),
    sql`(${auditEvents.at}, ${auditEvents.sequence}) < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeSequence")})`,
    ...filters.map((filter) => filter.condition),
  );
  const pageRowIds = sql`(select rowid from ${auditEvents} indexed by ${index}
    where ${condition} order by ${newestFirst} limit ${limitPlaceholder})`;
  return database
    .select()
    .from(auditEvents)
    .where(inArray(sql`rowid`, pageRowIds))
    .orderBy(newestFirst)
    .prepare();
});

function getSortKey(event: AuditEvent): SortKey {
  return [event.at, event.sequence];
}

function readEvents(
  { database, organization }: OrganizationContext,
  filter: AuditFilter,
  beforeKey: SortKey | undefined,
  limit: number,
): AuditEvent[] {
  const startTime = filter.from ? getStartOfDay(filter.from, organization.timeZone) : "";
  const endTime = filter.to ? getStartOfDay(addCalendarDays(filter.to, 1), organization.timeZone) : MAX_TIME;
  const [beforeTime, beforeSequence] = beforeKey ?? [endTime, 0];
  const filterNames = FILTER_NAMES.filter((filterName) => filter[filterName] !== undefined);
  return getPageStatement(database, ...filterNames)
    .all({ ...filter, orgId: organization.id, startTime, beforeTime, beforeSequence, limit })
    .map((row) => ({ ...row, diff: JSON.parse(row.diff) as AuditDiff }));
}

/** Lists the events that match `query`, newest first. */
export function listAuditEvents(context: OrganizationContext, query: ListAuditEventsQuery): Page<AuditEvent> {
  const beforeKey = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : undefined;
  return buildPage(readEvents(context, query, beforeKey, query.limit + 1), query.limit, getSortKey);
}

export function iterateFilteredEvents(context: OrganizationContext, filter: AuditFilter): AsyncIterable<AuditEvent> {
  return iterateRows<AuditEvent>((lastEvent, limit) =>
    readEvents(context, filter, lastEvent && getSortKey(lastEvent), limit),
  );
}
