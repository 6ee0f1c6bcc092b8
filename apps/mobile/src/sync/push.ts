import { and, eq, gt } from "drizzle-orm";

import { commitAccountChange, type Account } from "./account";
import { dependsOnItem } from "./dependencies";
import { rebaseLocalChanges } from "./localChanges";
import { findNextUnsentItem } from "./outboxQueries";
import { isRejection } from "../api/errors";
import type { ApiRequest } from "../api/http";
import { outbox, type OutboxItem, type Rejection } from "../database/schema";

function buildRequest({ adapters }: Account, { id, method, path, body, file, version }: OutboxItem): ApiRequest {
  const request = { method, path, headers: { "Idempotency-Key": id } };
  if (file) {
    return { ...request, body: adapters.files.createFormData(body as Record<string, string>, file) };
  }
  const fields = version === null ? body : { ...body, version };
  return method === "DELETE" ? { ...request, query: fields } : { ...request, body: fields };
}

async function markRejected(account: Account, item: OutboxItem, rejection: Rejection): Promise<void> {
  const changes = { status: "rejected", rejection } as const;
  await commitAccountChange(account, (database) =>
    rebaseLocalChanges(database, () => database.update(outbox).set(changes).where(eq(outbox.position, item.position))),
  );
  account.store.setState({ lastRejectedItem: { ...item, ...changes } });
}

function markSent(account: Account, item: OutboxItem, savedVersion: number | undefined): Promise<void> {
  const sentAt = account.adapters.system.getCurrentTime().toISOString();
  return commitAccountChange(account, async (database) => {
    await database
      .update(outbox)
      .set({ status: "sent", savedVersion, sentAt })
      .where(eq(outbox.position, item.position));
    if (item.version !== null && savedVersion !== undefined) {
      const isFollowingEdit = and(
        eq(outbox.recordId, item.recordId),
        gt(outbox.position, item.position),
        eq(outbox.version, item.version),
      );
      await database.update(outbox).set({ version: savedVersion }).where(isFollowingEdit);
    }
  });
}

/** Returns true when the server stored `item` and false when it needs attention. Throws when it must be retried. */
async function sendItem(account: Account, item: OutboxItem): Promise<boolean> {
  if (item.file && account.adapters.files.getSize(item.file.relativeName) === null) {
    await markRejected(account, item, { code: "file_missing" });
    return false;
  }
  await account.database
    .update(outbox)
    .set({ attempts: item.attempts + 1 })
    .where(eq(outbox.position, item.position));
  try {
    const response = await account.api.sendRequest<{ version?: number }>(buildRequest(account, item));
    await markSent(account, item, response.version);
    return true;
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await markRejected(account, item, { code: error.code, details: error.details, serverRecord: error.serverRecord });
    return false;
  }
}

/** Sends the pending items in order. A rejected item holds only the items that depend on it. */
export async function pushOutbox(account: Account): Promise<void> {
  const heldItems: OutboxItem[] = [];
  // Each item is read when its turn comes, because the previous response or the user may have changed it.
  let item = await findNextUnsentItem(account.database, 0);
  while (item) {
    const currentItem = item;
    const isHeld = item.status === "rejected" || heldItems.some((heldItem) => dependsOnItem(currentItem, heldItem));
    if (isHeld || !(await sendItem(account, item))) {
      heldItems.push(item);
    }
    item = await findNextUnsentItem(account.database, item.position);
  }
}
