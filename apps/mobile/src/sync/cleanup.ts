import { COLLECTION_NAMES } from "@ottempera/domain";
import { subDays } from "date-fns";
import { and, eq, isNotNull, lt, notInArray } from "drizzle-orm";

import { commitAccountChange, type Account } from "./account";
import { UNSENT_STATUSES } from "./outboxQueries";
import { pullStateSetting } from "./pullState";
import { getCacheTable } from "../database/cache";
import { drafts, outbox, searchPostings, searchSuffixes, serverCopies } from "../database/schema";

/** How long a confirmed item and its file stay available for resending after a server restore. */
const CONFIRMED_ITEM_RETENTION_DAYS = 14;

/** A stored file's name starts with its member's id, because the accounts share one document directory. */
async function deleteUnreferencedFiles({ database, adapters, membership }: Account): Promise<void> {
  const items = await database.select({ file: outbox.file }).from(outbox).where(isNotNull(outbox.file));
  const queuedNames = new Set(items.map(({ file }) => file?.relativeName));
  const draftsJson = JSON.stringify(await database.select({ content: drafts.content }).from(drafts));
  for (const relativeName of adapters.files.listFileNames()) {
    const isReferenced = queuedNames.has(relativeName) || draftsJson.includes(relativeName);
    if (relativeName.startsWith(membership.memberId) && !isReferenced) {
      adapters.files.deleteFile(relativeName);
    }
  }
}

/** Call it only while no form is open: a file that was just picked has no reference yet. */
export async function pruneConfirmedItems(account: Account): Promise<void> {
  const expiryTime = subDays(account.adapters.system.getCurrentTime(), CONFIRMED_ITEM_RETENTION_DAYS).toISOString();
  await account.database.delete(outbox).where(and(eq(outbox.status, "confirmed"), lt(outbox.sentAt, expiryTime)));
  await deleteUnreferencedFiles(account);
}

/** Deletes everything that the server has. Unsent items and drafts stay, and the next pull applies the items again. */
export async function clearCache(account: Account): Promise<void> {
  await commitAccountChange(account, async (database) => {
    // With the search index already empty, the triggers have little to do.
    for (const table of [searchSuffixes, searchPostings, ...COLLECTION_NAMES.map(getCacheTable), serverCopies]) {
      await database.delete(table);
    }
    await database.delete(outbox).where(notInArray(outbox.status, UNSENT_STATUSES));
    await pullStateSetting.reset(database);
  });
  await deleteUnreferencedFiles(account);
}
