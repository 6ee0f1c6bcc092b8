// Three-way merge of an edit onto a newer copy of its record. A request carries a list whole, so only the comparison
// with the copy that the user saw tells which of its entries they changed.
import { getChangedFields, type BaseRecord } from "@ottempera/domain";
import isEqual from "fast-deep-equal";

import type { OutboxItem } from "../database/schema";

type ListEntry = string | { id?: string };

function indexEntries(entries: ListEntry[]): Map<string, ListEntry> {
  return new Map(
    entries.map((entry) => [typeof entry === "string" ? entry : (entry.id ?? JSON.stringify(entry)), entry]),
  );
}

/** An entry that either side removed stays removed. */
function mergeList(baseList: ListEntry[], draftList: ListEntry[], serverList: ListEntry[]): ListEntry[] {
  const baseEntries = indexEntries(baseList);
  const draftEntries = indexEntries(draftList);
  const serverEntries = indexEntries(serverList);
  const draftKeys = [...draftEntries.keys()];
  const leadingKeys = isEqual(draftKeys, [...baseEntries.keys()]) ? [] : draftKeys;

  return [...new Set([...leadingKeys, ...serverEntries.keys()])].flatMap((key) => {
    const [base, draft, server] = [baseEntries.get(key), draftEntries.get(key), serverEntries.get(key)];
    if (base === undefined) {
      return draft ?? server ?? [];
    }
    if (draft === undefined || server === undefined) {
      return [];
    }
    return typeof server === "string" ? server : { ...server, ...getChangedFields(base as object, draft as object) };
  });
}

/** Returns `fields`, which were edited on `baseRecord`, with each list merged entry by entry onto `serverRecord`. */
export function mergeFields(baseRecord: object, fields: object, serverRecord: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, value]) => {
      const baseValue: unknown = Reflect.get(baseRecord, fieldName);
      const serverValue: unknown = Reflect.get(serverRecord, fieldName);
      const isList = Array.isArray(value) && Array.isArray(baseValue) && Array.isArray(serverValue);
      return [
        fieldName,
        isList ? mergeList(baseValue as ListEntry[], value as ListEntry[], serverValue as ListEntry[]) : value,
      ];
    }),
  );
}

/** Returns one record's consecutive `edits` as if they had been made on `serverRecord`, and the record after them. */
export function rebaseEdits(
  edits: OutboxItem[],
  serverRecord: BaseRecord,
): { rebasedEdits: OutboxItem[]; draftRecord: BaseRecord } {
  let draftRecord = serverRecord;
  const rebasedEdits = edits.map((edit) => {
    const body = mergeFields(edit.localChanges[0]?.baseRecord ?? {}, edit.body, draftRecord);
    const localChanges = edit.localChanges.map((change) => {
      if (change.baseRecord.id !== serverRecord.id) {
        return change;
      }
      const baseRecord = draftRecord;
      const changedFields = mergeFields(change.baseRecord, change.changedFields, baseRecord);
      draftRecord = { ...baseRecord, ...changedFields };
      return { ...change, baseRecord, changedFields };
    });
    return { ...edit, body, localChanges, version: edit.version === null ? null : serverRecord.version };
  });
  return { rebasedEdits, draftRecord };
}
