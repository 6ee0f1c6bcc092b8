import isEqual from "fast-deep-equal";

import { ApiError, type BaseRecord } from "../schemas";

/** A record before the write path, or the device cache, adds the common fields. */
export type NewRecord<StoredRecord extends BaseRecord> = Omit<StoredRecord, keyof BaseRecord> & { id: string };

/** The fields of a record that a service can change. */
export type RecordChanges<StoredRecord extends BaseRecord> = Partial<Omit<StoredRecord, keyof BaseRecord>>;

export function buildBaseRecord(id: string, orgId: string, now: Date): BaseRecord {
  const createdAt = now.toISOString();
  return { id, orgId, version: 1, createdAt, updatedAt: createdAt, archivedAt: null };
}

/** Returns the entries of `values` that are defined and differ from those of `record`. */
export function getChangedFields<Values extends object>(record: object, values: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([fieldName, value]) => value !== undefined && !isEqual(value, Reflect.get(record, fieldName)),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

export function assertCurrentVersion(record: BaseRecord, version: number): void {
  if (record.version !== version) {
    const message = `version=${version} of id=${record.id} is stale; the current version is ${record.version}`;
    throw new ApiError("version_conflict", message, undefined, record);
  }
}

export function assertNotArchived(record: BaseRecord): void {
  if (record.archivedAt !== null) {
    throw new ApiError("record_archived", `id=${record.id} was archived at ${record.archivedAt}`);
  }
}
