// Invariant: a cached record equals the server's copy with the unconfirmed outbox items applied in order.
// Server copies come from pulls alone, never from the response to a write, which can be an old one replayed.
import type { BaseRecord, CollectionName } from "@ottempera/domain";
import { and, eq, sql } from "drizzle-orm";

import { collectLinkedItems, isTransition, listCreatedIds } from "./dependencies";
import { listOutboxItems } from "./outboxQueries";
import { deleteRecords, findCachedRecord, getCacheTable, putRecords, readCachedRecords } from "../database/cache";
import type { Database } from "../database/connection";
import { serverCopies, type LocalChange, type OutboxItem, type Rejection } from "../database/schema";

const ACCESS_REJECTION_CODES: Rejection["code"][] = ["forbidden", "module_disabled", "not_found"];

type ItemChanges = Pick<OutboxItem, "localChanges" | "recordId" | "version">;

function groupByCollection<Entry extends { collection: CollectionName }>(
  entries: Entry[],
): [CollectionName, Entry[]][] {
  const collections = new Set(entries.map((entry) => entry.collection));
  return [...collections].map((collection) => [collection, entries.filter((entry) => entry.collection === collection)]);
}

/** An edit hides newer values of its fields, so it also keeps its version: a further edit must conflict as it does. */
function listVersionedChanges({ localChanges, recordId, version }: ItemChanges): LocalChange[] {
  return localChanges.map((change) =>
    version !== null && change.baseRecord.id === recordId
      ? { ...change, changedFields: { ...change.changedFields, version } }
      : change,
  );
}

/** Takes three statements for each collection, whatever the number of `items`. */
export async function applyLocalChanges(database: Database, items: ItemChanges[]): Promise<void> {
  for (const [collection, changes] of groupByCollection(items.flatMap(listVersionedChanges))) {
    const ids = [...new Set(changes.map((change) => change.baseRecord.id))];
    await database.run(sql`
      insert or ignore into ${serverCopies} (collection, record_id, record)
      select ${collection}, value, cached.record
      from json_each(${JSON.stringify(ids)}) left join ${getCacheTable(collection)} cached on cached.id = value`);
    const recordById = await readCachedRecords(database, collection, ids);
    for (const { baseRecord, changedFields } of changes) {
      recordById.set(baseRecord.id, { ...(recordById.get(baseRecord.id) ?? baseRecord), ...changedFields });
    }
    await putRecords(database, collection, [...recordById.values()]);
  }
}

async function restoreServerCopies(database: Database): Promise<void> {
  for (const [collection, copies] of groupByCollection(await database.delete(serverCopies).returning())) {
    await putRecords(
      database,
      collection,
      copies.flatMap(({ record }) => record ?? []),
    );
    await deleteRecords(
      database,
      collection,
      copies.filter(({ record }) => record === null).map(({ recordId }) => recordId),
    );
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
  await restoreServerCopies(database);
  await changeState();
  await applyLocalChanges(database, await listDisplayedItems(database));
}
