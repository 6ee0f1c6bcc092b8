import { COLLECTION_NAMES, type SyncResponse } from "@ottempera/domain";
import { eq, lt } from "drizzle-orm";

import { commitAccountChange, type Account } from "./account";
import { rebaseLocalChanges } from "./localChanges";
import { pullStateSetting, type PullState } from "./pullState";
import { deleteRecords, getCacheTable, putRecords } from "../database/cache";
import type { Database } from "../database/connection";
import { outbox } from "../database/schema";

/** A commit rewrites most pages of every index on random ids. No screen waits for the database in a first sync. */
const FIRST_SYNC_PAGES_PER_COMMIT = 8;

const isSent = eq(outbox.status, "sent");

async function deleteEarlierGenerations(database: Database, generation: number): Promise<void> {
  for (const table of COLLECTION_NAMES.map(getCacheTable)) {
    await database.delete(table).where(lt(table.generation, generation));
  }
}

/** Returns the state after `page`. A reset removes nothing before its last page. */
async function applyPage(
  database: Database,
  page: SyncResponse,
  previousState: PullState,
  now: Date,
): Promise<PullState> {
  const generation = page.resetReason ? previousState.generation + 1 : previousState.generation;
  const isResetting = previousState.isResetting || page.resetReason !== null;
  for (const collection of COLLECTION_NAMES) {
    // An older server lacks the collections that were added after its release.
    await putRecords(database, collection, page.records[collection] ?? [], generation);
    await deleteRecords(database, collection, page.removedIds[collection] ?? []);
  }
  if (!page.hasMore && isResetting) {
    await deleteEarlierGenerations(database, generation);
  }
  if (!page.hasMore) {
    // Push and pull never overlap, so the feed has now delivered the result of every sent item.
    await database.update(outbox).set({ status: "confirmed" }).where(isSent);
  }
  return {
    cursor: page.cursor,
    collectionNames: COLLECTION_NAMES,
    generation,
    isResetting: isResetting && page.hasMore,
    isRestoreUnchecked: previousState.isRestoreUnchecked || page.resetReason === "database_restored",
    lastSyncedAt: page.hasMore ? previousState.lastSyncedAt : now.toISOString(),
  };
}

/** After an app update that adds a collection, the feed starts again: the cursor is past that collection's records. */
async function readPullState(database: Database): Promise<PullState> {
  const state = await pullStateSetting.read(database);
  const isCursorValid = state.cursor === null || COLLECTION_NAMES.every((name) => state.collectionNames.includes(name));
  return isCursorValid
    ? state
    : { ...state, cursor: null, generation: state.generation + 1, isResetting: true, isRestoreUnchecked: true };
}

async function storePages(account: Account, pages: SyncResponse[], state: PullState): Promise<void> {
  const now = account.adapters.system.getCurrentTime();
  if (pages.at(-1)?.cursor === state.cursor && (await account.database.$count(outbox, isSent)) === 0) {
    // Nothing is new, so the screens need not query again.
    await pullStateSetting.write(account.database, { ...state, lastSyncedAt: now.toISOString() });
    return;
  }
  await commitAccountChange(account, (database) =>
    rebaseLocalChanges(database, async () => {
      let nextState = state;
      for (const page of pages) {
        nextState = await applyPage(database, page, nextState, now);
      }
      await pullStateSetting.write(database, nextState);
    }),
  );
}

/** Pages commit with their cursor, so an interrupted pull resumes. Returns true when the feed has more pages. */
async function pullPages(account: Account): Promise<boolean> {
  const state = await readPullState(account.database);
  const maxPageCount = state.lastSyncedAt === null ? FIRST_SYNC_PAGES_PER_COMMIT : 1;
  const pages: SyncResponse[] = [];
  let hasMore = true;
  try {
    while (hasMore && pages.length < maxPageCount) {
      const query = { cursor: pages.at(-1)?.cursor ?? state.cursor };
      const page = await account.api.sendRequest<SyncResponse>({ method: "GET", path: "/sync", query });
      pages.push(page);
      hasMore = page.hasMore;
      account.store.setState({ syncProgress: page.progress });
    }
  } finally {
    if (pages.length > 0) {
      await storePages(account, pages, state);
    }
  }
  return hasMore;
}

export async function pullChanges(account: Account): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPages(account);
  }
}
