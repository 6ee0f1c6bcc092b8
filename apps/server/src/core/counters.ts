import { getCalendarDate } from "@ottempera/domain";
import { and, eq, sql } from "drizzle-orm";

import { counters } from "../models";
import type { AuditedContext, OrganizationContext } from "./context";
import { cacheStatement } from "./database";

const getIncrementStatement = cacheStatement((database) =>
  database
    .insert(counters)
    .values({ orgId: sql.placeholder("orgId"), name: sql.placeholder("name"), value: 1 })
    .onConflictDoUpdate({ target: [counters.orgId, counters.name], set: { value: sql`${counters.value} + 1` } })
    .returning({ value: counters.value })
    .prepare(),
);

const getValueStatement = cacheStatement((database) =>
  database
    .select({ value: counters.value })
    .from(counters)
    .where(and(eq(counters.orgId, sql.placeholder("orgId")), eq(counters.name, sql.placeholder("name"))))
    .prepare(),
);

export function incrementCounter(context: AuditedContext, name: string): number {
  return getIncrementStatement(context.database).get({ orgId: context.organization.id, name }).value;
}

export function getCounterValue(context: OrganizationContext, name: string): number {
  return getValueStatement(context.database).get({ orgId: context.organization.id, name })?.value ?? 0;
}

/** Returns the next readable reference, such as `PR-2027-0042`. Numbers restart each year. */
export function generateReference(context: AuditedContext, prefix: "PR" | "NC"): string {
  const year = getCalendarDate(context.now, context.organization.timeZone).slice(0, 4);
  const counterName = `${prefix}-${year}`;
  return `${counterName}-${String(incrementCounter(context, counterName)).padStart(4, "0")}`;
}
