// Changes to unsent items. Each also brings the cache in line with the changed outbox.
import { eq, inArray } from "drizzle-orm";

import { rebaseLocalChanges } from "./localChanges";
import type { Database } from "../database/connection";
import { outbox, type OutboxItem } from "../database/schema";

/** Stores `items` at their positions as pending. */
export function requeueItems(database: Database, items: OutboxItem[]): Promise<void> {
  return rebaseLocalChanges(database, async () => {
    for (const { position, id, body, version, localChanges } of items) {
      await database
        .update(outbox)
        .set({ id, body, version, localChanges, status: "pending", rejection: null, attempts: 0 })
        .where(eq(outbox.position, position));
    }
  });
}

export function deleteItems(database: Database, items: OutboxItem[]): Promise<void> {
  const positions = items.map((item) => item.position);
  return rebaseLocalChanges(database, () => database.delete(outbox).where(inArray(outbox.position, positions)));
}
