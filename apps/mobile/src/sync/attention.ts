// What the user can do with a rejected item. To correct one, they edit its record: see `amendRejectedItem`.
import { eq, inArray } from "drizzle-orm";

import { collectLinkedItems, dependsOnItem } from "./dependencies";
import type { OutboxContext } from "./enqueue";
import { rebaseLocalChanges } from "./localChanges";
import { listOutboxItems, UNSENT_STATUSES } from "./outboxQueries";
import type { Database } from "../database/connection";
import { outbox, type OutboxItem } from "../database/schema";

/** Returns the rejected item at `position` and the items that make no sense without it. */
export async function listItemsToDiscard(database: Database, position: number): Promise<OutboxItem[]> {
  const items = await listOutboxItems(database, UNSENT_STATUSES);
  const rejectedItem = items.find((item) => item.position === position && item.status === "rejected");
  const isInseparable = (item: OutboxItem, earlierItem: OutboxItem): boolean =>
    item.recordId === earlierItem.recordId || (item.action === "create" && dependsOnItem(item, earlierItem));
  return rejectedItem ? collectLinkedItems(items, rejectedItem, isInseparable) : [];
}

export async function discardItem({ database }: OutboxContext, position: number): Promise<void> {
  const positions = (await listItemsToDiscard(database, position)).map((item) => item.position);
  await rebaseLocalChanges(database, () => database.delete(outbox).where(inArray(outbox.position, positions)));
}

/** Queues the rejected item again under a new id. After a conflict, it and the edits behind it take the server's version. */
export async function reapplyItem({ database, adapters }: OutboxContext, position: number): Promise<void> {
  const items = await listOutboxItems(database, UNSENT_STATUSES);
  const rejectedItem = items.find((item) => item.position === position && item.status === "rejected");
  if (!rejectedItem) {
    return;
  }
  const version = rejectedItem.rejection?.serverRecord?.version ?? rejectedItem.version;
  const edits = collectLinkedItems(
    items,
    rejectedItem,
    (item) => item.recordId === rejectedItem.recordId && item.version === rejectedItem.version,
  );
  await rebaseLocalChanges(database, async () => {
    for (const item of edits) {
      await database
        .update(outbox)
        .set({ id: adapters.system.generateId(), version, status: "pending", rejection: null, attempts: 0 })
        .where(eq(outbox.position, item.position));
    }
  });
}
