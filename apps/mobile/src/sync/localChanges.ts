// Invariant: a cached record equals the server's copy with the unconfirmed outbox items applied in order.
// Server copies come from pulls alone, never from the response to a write, which can be an old one replayed.
import { listOutboxItems } from "./outboxQueries";
import { deleteRecords, findCachedRecord, putRecords } from "../database/cache";
import type { Database } from "../database/connection";
import { serverCopies, type OutboxItem } from "../database/schema";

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

/** Restores the server's copies, runs `changeState`, and applies the items that are then unconfirmed. */
export async function rebaseLocalChanges(database: Database, changeState: () => Promise<unknown>): Promise<void> {
  for (const { collection, recordId, record } of await database.delete(serverCopies).returning()) {
    await (record ? putRecords(database, collection, [record]) : deleteRecords(database, collection, [recordId]));
  }
  await changeState();
  for (const item of await listOutboxItems(database, ["pending", "rejected", "sent"])) {
    await applyLocalChanges(database, item);
  }
}
