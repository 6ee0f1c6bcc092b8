import { baseRecordSchema, getChangedFields, type AuditDiff } from "@ottempera/domain";

import type { OutboxItem } from "../../database/schema";

/** Of the fields that all records share, only `archivedAt` is the user's doing. */
export function compareRecords(previousRecord: object, record: object): AuditDiff {
  return Object.fromEntries(
    Object.entries<unknown>(getChangedFields(previousRecord, { ...record }))
      .filter(([fieldName]) => fieldName === "archivedAt" || !(fieldName in baseRecordSchema.shape))
      .map(([fieldName, to]) => [fieldName, { from: Reflect.get(previousRecord, fieldName) as unknown, to }]),
  );
}

/** Returns what `item` does to its record. */
export function getItemDiff({ action, recordId, localChanges }: OutboxItem): AuditDiff {
  const changes = localChanges.filter((change) => change.baseRecord.id === recordId);
  const baseRecord: object = changes[0]?.baseRecord ?? {};
  const record = changes.reduce((fields, change) => ({ ...fields, ...change.changedFields }), baseRecord);
  return compareRecords(action === "create" ? {} : baseRecord, record);
}
