// Invariant: a cached record equals the server's copy with the unconfirmed outbox items applied in order.
// Server copies come from pulls alone, never from the response to a write, which can be an old one replayed.
import type { BaseRecord, CollectionName } from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { collectLinkedItems, isTransition, listCreatedIds } from "./dependencies";
import { listOutboxItems } from "./outboxQueries";
import { deleteRecords, findCachedRecord, putRecords } from "../database/cache";
import type { Database } from "../database/connection";
import { serverCopies, type OutboxItem, type Rejection } from "../database/schema";

const ACCESS_REJECTION_CODES: Rejection["code"][] = ["forbidden", "module_disabled", "not_found"];

export async function applyLocalChanges(
  database: Database,
  item: Pick<OutboxItem, "localChanges" | "recordId" | "version">,
): Promise<void> {
  for (const { collection, baseRecord, changedFields } of item.localChanges) {
    const cachedRecord = await findCachedRecord(database, collection, baseRecord.id);
    await database
      .insert(serverCopies)
      .values({ collection, recordId: baseRecord.id, record: cachedRecord })
      .onConflictDoNothing();
    const record = { ...(cachedRecord ?? baseRecord), ...changedFields };
    // The change hides newer values of its fields, so a further edit must conflict with them as this one does.
    const version = item.version !== null && record.id === item.recordId ? item.version : record.version;
    await putRecords(database, collection, [{ ...record, version }]);
  }
}

/** Returns the record as the latest pull delivered it, without local changes. */
export async function findServerCopy(
  database: Database,
  collection: CollectionName,
  recordId: string,
): Promise<BaseRecord | null> {
  const isCopy = and(eq(serverCopies.collection, collection), eq(serverCopies.recordId, recordId));
  const row = await database.select().from(serverCopies).where(isCopy).get();
  return row ? row.record : findCachedRecord(database, collection, recordId);
}

/**
 * Returns the unconfirmed items with the local changes that the cache shows. The others stay in the outbox, where the
 * user can read them, but would misstate the record: a refused completion must not hide work that is still due, and
 * an edit must not bring back a record that left the member's scope.
 */
async function listDisplayedItems(database: Database): Promise<OutboxItem[]> {
  const items = await listOutboxItems(database, ["pending", "rejected", "sent"]);
  const deniedItems = new Set(
    collectLinkedItems(items, ({ rejection }) => rejection !== null && ACCESS_REJECTION_CODES.includes(rejection.code)),
  );
  const createdIds = new Set(items.flatMap(listCreatedIds));
  return items
    .filter((item) => !(isTransition(item) && (item.status === "rejected" || deniedItems.has(item))))
    .map((item) =>
      deniedItems.has(item)
        ? { ...item, localChanges: item.localChanges.filter((change) => createdIds.has(change.baseRecord.id)) }
        : item,
    );
}

/** Restores the server's copies, runs `changeState`, and applies the items that are then unconfirmed. */
export async function rebaseLocalChanges(database: Database, changeState: () => Promise<unknown>): Promise<void> {
  for (const { collection, recordId, record } of await database.delete(serverCopies).returning()) {
    await (record ? putRecords(database, collection, [record]) : deleteRecords(database, collection, [recordId]));
  }
  await changeState();
  for (const item of await listDisplayedItems(database)) {
    await applyLocalChanges(database, item);
  }
}
