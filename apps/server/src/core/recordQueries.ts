import { ApiError, assertNotArchived, type CollectionName, type RecordByCollection } from "@ottempera/domain";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { AuditedContext, OrganizationContext, ReadContext } from "./context";
import { cacheStatement } from "./database";
import { getRecordColumns, getRecordTable, selectRecord } from "./recordTables";
import {
  getEnabledModuleCondition,
  getScopeCondition,
  getScopeParameters,
  getVisibilityCondition,
  hasRestrictedScope,
} from "./scope";

type ActorContext = ReadContext | AuditedContext;

const getByIdStatement = cacheStatement(
  (database, collection: CollectionName, isRestricted: boolean, requiresEnabledModule: boolean) => {
    const table = getRecordTable(collection);
    const getCondition = requiresEnabledModule ? getVisibilityCondition : getScopeCondition;
    return database
      .select({ record: selectRecord(table) })
      .from(table)
      .where(and(eq(table.id, sql.placeholder("id")), getCondition(collection, isRestricted)))
      .prepare();
  },
);

const getListStatement = cacheStatement((database, collection: CollectionName, ...fieldNames: string[]) => {
  const table = getRecordTable(collection);
  const columns = getRecordColumns(table);
  const fieldConditions = fieldNames.map((fieldName) => sql`${columns[fieldName]} is ${sql.placeholder(fieldName)}`);
  // With this likelihood the planner prefers an index on one of the fields to the organization index, and both to a scan.
  const isInOrganization = sql`likelihood(${table.orgId} = ${sql.placeholder("orgId")}, 0.1)`;
  return database
    .select({ record: selectRecord(table) })
    .from(table)
    .where(and(isInOrganization, isNull(table.archivedAt), getEnabledModuleCondition(collection), ...fieldConditions))
    .prepare();
});

function findVisibleRecord<Name extends CollectionName>(
  { database, organization, member }: ActorContext,
  collection: Name,
  id: string,
): RecordByCollection[Name] | undefined {
  const isRestricted = member !== null && hasRestrictedScope(member);
  const parameters = member ? { id, ...getScopeParameters(member) } : { orgId: organization.id, id };
  const record = getByIdStatement(database, collection, isRestricted, true).get(parameters)?.record;
  if (record === undefined && getByIdStatement(database, collection, isRestricted, false).get(parameters)) {
    throw new ApiError("module_disabled", `id=${id} in ${collection} belongs to a disabled module`);
  }
  return record as RecordByCollection[Name] | undefined;
}

/** Returns the record that a URL names, archived or not. Outside the caller's scope it is a 404. */
export function getRecord<Name extends CollectionName>(
  context: ActorContext,
  collection: Name,
  id: string,
): RecordByCollection[Name] {
  const record = findVisibleRecord(context, collection, id);
  if (record === undefined) {
    throw new ApiError("not_found", `id=${id} is not in ${collection}`);
  }
  return record;
}

/** As `getRecord`, for a record that a write changes or newly refers to. */
export function getUnarchivedRecord<Name extends CollectionName>(
  context: ActorContext,
  collection: Name,
  id: string,
): RecordByCollection[Name] {
  const record = getRecord(context, collection, id);
  assertNotArchived(record);
  return record;
}

/** Returns the record that a stored record refers to. It ignores the caller's scope, so `id` must not come from a request. */
export function getLinkedRecord<Name extends CollectionName>(
  context: OrganizationContext,
  collection: Name,
  id: string,
): RecordByCollection[Name] {
  const record = getByIdStatement(context.database, collection, false, false).get({
    orgId: context.organization.id,
    id,
  })?.record;
  if (record === undefined) {
    throw new Error(`Dangling reference to id=${id} in ${collection}`);
  }
  return record as RecordByCollection[Name];
}

/**
 * Returns the organization's unarchived records, outside disabled modules, whose text, number or null fields equal
 * those of `filter`, in no particular order. It ignores the caller's scope, so it serves rules and not responses.
 */
export function listRecords<Name extends CollectionName>(
  context: OrganizationContext,
  collection: Name,
  filter: {
    [Field in keyof RecordByCollection[Name]]?: RecordByCollection[Name][Field] & (string | number | null);
  } = {},
): RecordByCollection[Name][] {
  const statement = getListStatement(context.database, collection, ...Object.keys(filter));
  return statement
    .all({ ...filter, orgId: context.organization.id })
    .map((row) => row.record as RecordByCollection[Name]);
}
