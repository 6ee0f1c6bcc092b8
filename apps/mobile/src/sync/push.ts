import { and, eq, gt } from "drizzle-orm";

import { commitAccountChange, commitStoredState, invalidateQueries, type Account } from "./account";
import { createDependencyTracker } from "./dependencies";
import { rebaseLocalChanges } from "./localChanges";
import { findNextUnsentItem } from "./outboxQueries";
import { isRejection } from "../api/errors";
import type { ApiRequest } from "../api/http";
import { outbox, type OutboxItem, type Rejection } from "../database/schema";

/** The Pending changes screen reads the whole outbox, so a query after every item would make a push quadratic. */
const INVALIDATION_INTERVAL_MS = 1000;

function buildRequest({ adapters }: Account, { id, method, path, body, file, version }: OutboxItem): ApiRequest {
  const request = { method, path, headers: { "Idempotency-Key": id } };
  if (file) {
    return { ...request, body: adapters.files.createFormData(body as Record<string, string>, file) };
  }
  const fields = version === null ? body : { ...body, version };
  return method === "DELETE" ? { ...request, query: fields } : { ...request, body: fields };
}

async function markRejected(account: Account, items: OutboxItem[]): Promise<void> {
  if (items.length === 0) {
    return;
  }
  await commitAccountChange(account, (database) =>
    rebaseLocalChanges(database, async () => {
      for (const { position, status, rejection } of items) {
        await database.update(outbox).set({ status, rejection }).where(eq(outbox.position, position));
      }
    }),
  );
  items.forEach((lastRejectedItem) => account.store.setState({ lastRejectedItem }));
}

function markSent(account: Account, item: OutboxItem, savedVersion: number | undefined): Promise<void> {
  const sentAt = account.adapters.system.getCurrentTime().toISOString();
  return commitStoredState(account, async (database) => {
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

/** Returns why `item` needs attention, or null when the server stored it. Throws when it must be retried. */
async function sendItem(account: Account, item: OutboxItem): Promise<Rejection | null> {
  if (item.file && account.adapters.files.getSize(item.file.relativeName) === null) {
    return { code: "file_missing" };
  }
  await account.database
    .update(outbox)
    .set({ attempts: item.attempts + 1 })
    .where(eq(outbox.position, item.position));
  try {
    const response = await account.api.sendRequest<{ version?: number }>(buildRequest(account, item));
    await markSent(account, item, response.version);
    return null;
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    return { code: error.code, details: error.details, serverRecord: error.serverRecord };
  }
}

/** Has the screens query again after commits. Returns the function that does so a last time and stops. */
function startPeriodicInvalidation(account: Account): () => void {
  let queriedState = account.store.getState();
  function invalidateIfChanged(): void {
    if (account.store.getState() !== queriedState) {
      invalidateQueries(account);
      queriedState = account.store.getState();
    }
  }
  const timer = setInterval(invalidateIfChanged, INVALIDATION_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    invalidateIfChanged();
  };
}

/** Sends the pending items in order. A rejected item holds only the items that depend on it. */
export async function pushOutbox(account: Account): Promise<void> {
  const heldItems = createDependencyTracker();
  const rejectedItems: OutboxItem[] = [];
  const stopInvalidation = startPeriodicInvalidation(account);
  try {
    // Each item is read when its turn comes, because the previous response or the user may have changed it.
    let item = await findNextUnsentItem(account.database, 0);
    while (item) {
      const isHeld = item.status === "rejected" || heldItems.isLinked(item);
      const rejection = isHeld ? null : await sendItem(account, item);
      if (rejection) {
        rejectedItems.push({ ...item, status: "rejected", rejection });
      }
      if (isHeld || rejection) {
        heldItems.addItem(item);
      }
      item = await findNextUnsentItem(account.database, item.position);
    }
  } finally {
    stopInvalidation();
    // This applies the whole outbox again, so it runs once. After a crash the items are still pending and are resent.
    await markRejected(account, rejectedItems);
  }
}
