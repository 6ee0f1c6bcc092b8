import { subHours } from "date-fns";
import { eq, gte, lte, sql } from "drizzle-orm";

import type { Dependencies } from "../../core/context";
import { cacheStatement, type Database } from "../../core/database";
import { attachments, organizations } from "../../models";

// A younger file can belong to an upload in progress.
const MIN_ORPHAN_AGE_HOURS = 24;

const getAttachmentStatement = cacheStatement((database) =>
  database
    .select({ storageKey: attachments.storageKey })
    .from(attachments)
    .where(eq(attachments.storageKey, sql.placeholder("storageKey")))
    .prepare(),
);

/** False when the server was started by mistake on an empty or outdated database, which must not cost any evidence. */
function wasDatabaseInUse(database: Database, time: Date): boolean {
  const timestamp = time.toISOString();
  const earlierOrganization = database
    .select()
    .from(organizations)
    .where(lte(organizations.createdAt, timestamp))
    .get();
  const laterAttachment = database.select().from(attachments).where(gte(attachments.createdAt, timestamp)).get();
  return earlierOrganization !== undefined && laterAttachment !== undefined;
}

/** Deletes the files of uploads that a crash interrupted. An archived attachment keeps its file. */
export async function deleteOrphanedFiles({ database, fileStorage, clock }: Dependencies): Promise<void> {
  const cutoffTime = subHours(clock.getCurrentTime(), MIN_ORPHAN_AGE_HOURS);
  for await (const storageKey of fileStorage.listStorageKeys()) {
    if (getAttachmentStatement(database).get({ storageKey })) {
      continue;
    }
    const modificationTime = await fileStorage.getModificationTime(storageKey);
    if (modificationTime < cutoffTime && wasDatabaseInUse(database, modificationTime)) {
      await fileStorage.deleteFile(storageKey);
    }
  }
}
