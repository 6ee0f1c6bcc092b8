// Resolves the ids inside field values to the names of cached records.
import {
  formatFieldValue,
  getRecordName,
  type EntityType,
  type FormatContext,
  type NamedCollection,
} from "@ottempera/domain";

import type { QueryContext } from "./context";
import { listRecordsByIds } from "./records";

type IdsByCollection = Partial<Record<NamedCollection, string[]>>;

/** Returns the ids whose names are needed to format the fields of each object in `fieldSets`. */
export function collectReferences(
  context: Omit<FormatContext, "getReferenceName">,
  entityType: EntityType,
  fieldSets: object[],
): IdsByCollection {
  const idsByCollection: IdsByCollection = {};
  function collectReference(collection: NamedCollection, id: string): string {
    (idsByCollection[collection] ??= []).push(id);
    return "";
  }
  for (const [fieldName, value] of fieldSets.flatMap((fields) => Object.entries(fields))) {
    formatFieldValue({ ...context, getReferenceName: collectReference }, entityType, fieldName, value);
  }
  return idsByCollection;
}

/** Returns names by id. A record outside the cache has no entry. */
export async function getReferenceNames(
  context: QueryContext,
  idsByCollection: IdsByCollection,
): Promise<Record<string, string>> {
  const namesById: Record<string, string> = {};
  for (const [collection, ids] of Object.entries(idsByCollection)) {
    for (const record of await listRecordsByIds(context, collection as NamedCollection, ids)) {
      namesById[record.id] = getRecordName(record);
    }
  }
  return namesById;
}
