import {
  assertCurrentVersion,
  assertNotArchived,
  type CollectionName,
  type RecordByCollection,
} from "@ottempera/domain";

import type { AuditedContext } from "./context";
import { getRecord } from "./recordQueries";

/** Returns the unarchived record that an update or archiving names, provided that `version` is current. */
export function getEditableRecord<Name extends CollectionName>(
  context: AuditedContext,
  collection: Name,
  id: string,
  version: number,
): RecordByCollection[Name] {
  const record = getRecord(context, collection, id);
  assertCurrentVersion(record, version);
  assertNotArchived(record);
  return record;
}
