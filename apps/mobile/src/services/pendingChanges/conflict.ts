import type { AuditDiff, BaseRecord } from "@ottempera/domain";

import { compareRecords } from "./diff";
import type { OutboxItem } from "../../database/schema";
import { collectRecordEdits } from "../../sync/dependencies";
import { findServerCopy } from "../../sync/localChanges";
import { rebaseEdits } from "../../sync/merge";
import { listUnsentItems } from "../../sync/outboxQueries";
import type { QueryContext } from "../context";

export interface Conflict {
  item: OutboxItem;
  serverRecord: BaseRecord;
  /** From the server's values to those that reapplying would store. */
  draftDiff: AuditDiff;
  /** What other people changed, less what reapplying would overwrite. */
  keptDiff: AuditDiff;
}

/** Returns null when the item at `position` has no conflict, or there is no server copy to compare it with. */
export async function findConflict({ database }: QueryContext, position: number): Promise<Conflict | null> {
  const edits = collectRecordEdits(await listUnsentItems(database), position);
  const [item] = edits;
  if (item?.rejection?.code !== "version_conflict") {
    return null;
  }
  // A pull can have delivered a newer copy than the one in the rejection.
  const pulledRecord = await findServerCopy(database, item.collection, item.recordId);
  const rejectedRecord = item.rejection.serverRecord;
  const serverRecord = (pulledRecord?.version ?? 0) >= (rejectedRecord?.version ?? 0) ? pulledRecord : rejectedRecord;
  if (!serverRecord) {
    return null;
  }
  const { draftRecord } = rebaseEdits(edits, serverRecord);
  const originalDraft = rebaseEdits(edits, item.localChanges[0]?.baseRecord ?? serverRecord).draftRecord;
  return {
    item,
    serverRecord,
    draftDiff: compareRecords(serverRecord, draftRecord),
    keptDiff: compareRecords(originalDraft, draftRecord),
  };
}
