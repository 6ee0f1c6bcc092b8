import { and, gt, inArray } from "drizzle-orm";

import type { Database } from "../database/connection";
import { outbox, type OutboxItem } from "../database/schema";

/** The statuses of items that the server has not stored. */
export const UNSENT_STATUSES: OutboxItem["status"][] = ["pending", "rejected"];

export function listOutboxItems(database: Database, statuses: OutboxItem["status"][]): Promise<OutboxItem[]> {
  return database.select().from(outbox).where(inArray(outbox.status, statuses)).orderBy(outbox.position).all();
}

export function listUnsentItems(database: Database): Promise<OutboxItem[]> {
  return listOutboxItems(database, UNSENT_STATUSES);
}

export function findNextUnsentItem(database: Database, afterPosition: number): Promise<OutboxItem | undefined> {
  const isUnsent = and(inArray(outbox.status, UNSENT_STATUSES), gt(outbox.position, afterPosition));
  return database.select().from(outbox).where(isUnsent).orderBy(outbox.position).limit(1).get();
}
