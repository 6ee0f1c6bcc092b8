// A backup can come from an older release, so these queries use only columns that every schema version has.
import { calculateSha256, ignoreMissingFile, type AttachmentFile, type BackupPaths } from "./files";
import { iterateAuditEvents, verifyChain } from "../../core/auditVerification";
import { openReadOnlyDatabase, type Database } from "../../core/database";
import { getDatabasePath, openFileStorage } from "../../core/dataDirectory";
import { attachments, organizations } from "../../models";

async function listChainDefects(database: Database): Promise<string[]> {
  const defects = [];
  for (const { orgId } of database.select({ orgId: organizations.id }).from(organizations).all()) {
    const { isChainValid, eventCount } = await verifyChain(iterateAuditEvents(database, orgId));
    if (!isChainValid) {
      defects.push(`the audit chain of orgId=${orgId} breaks at sequence=${eventCount + 1}`);
    }
  }
  return defects;
}

/** Checks the structure and audit chains of the backup's database, and lists the files that it refers to. */
export async function inspectBackupDatabase({
  backupDirectory,
  migrationsDirectory,
}: BackupPaths): Promise<{ files: AttachmentFile[]; databaseDefects: string[] }> {
  const database = openReadOnlyDatabase(getDatabasePath(backupDirectory), migrationsDirectory);
  try {
    const databaseDefects = await listChainDefects(database);
    const integrityResult = database.$client.pragma("integrity_check", { simple: true });
    if (integrityResult !== "ok") {
      databaseDefects.push(`the database fails its integrity check: ${integrityResult}`);
    }
    const fileColumns = { storageKey: attachments.storageKey, sha256: attachments.sha256 };
    return { files: database.select(fileColumns).from(attachments).all(), databaseDefects };
  } finally {
    database.$client.close();
  }
}

export async function listFileDefects(files: AttachmentFile[], backupDirectory: string): Promise<string[]> {
  const fileStorage = openFileStorage(backupDirectory);
  const defects = [];
  for (const { storageKey, sha256 } of files) {
    const content = await fileStorage.readFile(storageKey).catch(ignoreMissingFile);
    if (!content) {
      defects.push(`attachments/${storageKey} is missing`);
    } else if ((await calculateSha256(content)) !== sha256) {
      defects.push(`attachments/${storageKey} does not match its recorded SHA-256`);
    }
  }
  return defects;
}
