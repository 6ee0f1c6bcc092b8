// The only way to change a business record: each function writes the row and its audit event together.
import {
  ApiError,
  buildBaseRecord,
  ENTITY_TYPE_BY_COLLECTION,
  getChangedFields,
  type AuditAction,
  type AuditDiff,
  type CollectionName,
  type NewRecord,
  type RecordByCollection,
  type RecordChanges,
} from "@ottempera/domain";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { appendAuditEvent } from "./auditChain";
import type { AuditedContext } from "./context";
import { cacheStatement } from "./database";
import { createPlaceholders } from "./placeholders";
import { getRecordLabel } from "./recordLabel";
import { getRecordTable } from "./recordTables";
import { recordScopeChange } from "./scopeVersion";

interface UpdateOptions {
  action?: AuditAction;
  /** False for a derived change, which must not conflict with offline edits. */
  raisesVersion?: boolean;
  /** Values for the audit event that are not changed fields, such as a reason. Undefined values are omitted. */
  auditDetails?: Record<string, unknown>;
}

const getInsertStatement = cacheStatement((database, collection: CollectionName) => {
  const table = getRecordTable(collection);
  return database
    .insert(table)
    .values(createPlaceholders(getTableColumns(table)))
    .onConflictDoNothing({ target: table.id })
    .prepare();
});

const getUpdateStatement = cacheStatement((database, collection: CollectionName, ...fieldNames: string[]) => {
  const table = getRecordTable(collection);
  return database
    .update(table)
    .set(Object.fromEntries(fieldNames.map((fieldName) => [fieldName, sql.placeholder(fieldName)])))
    .where(and(eq(table.id, sql.placeholder("id")), eq(table.version, sql.placeholder("previousVersion"))))
    .prepare();
});

/** Returns the diff from `previousValues` to `values`. A field that `previousValues` lacks was null. */
export function buildAuditDiff(previousValues: object, values: object): AuditDiff {
  const diff: AuditDiff = {};
  for (const [fieldName, to] of Object.entries(values)) {
    const from: unknown = Reflect.get(previousValues, fieldName) ?? null;
    if (to !== undefined && to !== from) {
      diff[fieldName] = { from, to };
    }
  }
  return diff;
}

/** Appends an audit event about `record` and returns its sequence number. */
export function auditRecord<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  record: RecordByCollection[Name],
  action: AuditAction,
  diff: AuditDiff,
): number {
  recordScopeChange(context, collection, diff);
  const entityType = ENTITY_TYPE_BY_COLLECTION[collection];
  const entityLabel = getRecordLabel(context, collection, record);
  return appendAuditEvent(context, { entityType, entityId: record.id, entityLabel, action, diff });
}

export function insertRecord<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  newRecord: NewRecord<RecordByCollection[Name]>,
): RecordByCollection[Name] {
  const { id, ...fields } = newRecord;
  const record = {
    ...(fields as object),
    ...buildBaseRecord(id, context.organization.id, context.now),
  } as RecordByCollection[Name];
  const sequence = auditRecord(context, collection, record, "create", buildAuditDiff({}, fields));
  if (getInsertStatement(context.database, collection).run({ ...record, sequence }).changes === 0) {
    throw new ApiError("duplicate_id", `id=${id} already exists in ${collection}`);
  }
  return record;
}

function writeChanges<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  record: RecordByCollection[Name],
  changedFields: object,
  { action = "update", raisesVersion = true, auditDetails = {} }: UpdateOptions,
): RecordByCollection[Name] {
  const version = raisesVersion ? record.version + 1 : record.version;
  const values = { ...changedFields, version, updatedAt: context.now.toISOString() };
  const updatedRecord = { ...record, ...values };
  const diff = { ...buildAuditDiff({}, auditDetails), ...buildAuditDiff(record, changedFields) };
  const sequence = auditRecord(context, collection, updatedRecord, action, diff);
  const statement = getUpdateStatement(context.database, collection, ...Object.keys(values), "sequence");
  if (statement.run({ id: record.id, previousVersion: record.version, ...values, sequence }).changes === 0) {
    throw new Error(`version=${record.version} of id=${record.id} was replaced earlier in this transaction`);
  }
  return updatedRecord;
}

/** Writes the entries of `changes` that are defined and differ from `record`. With none, it writes nothing. */
export function updateRecord<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  record: RecordByCollection[Name],
  changes: RecordChanges<RecordByCollection[Name]>,
  options: UpdateOptions = {},
): RecordByCollection[Name] {
  const changedFields = getChangedFields(record, changes);
  return Object.keys(changedFields).length === 0
    ? record
    : writeChanges(context, collection, record, changedFields, options);
}

export function archiveRecord<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  record: RecordByCollection[Name],
  changes: RecordChanges<RecordByCollection[Name]> = {},
): RecordByCollection[Name] {
  const changedFields = { ...getChangedFields(record, changes), archivedAt: context.now.toISOString() };
  return writeChanges(context, collection, record, changedFields, { action: "archive" });
}
