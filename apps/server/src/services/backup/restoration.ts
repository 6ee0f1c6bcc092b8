import { createReadStream } from "node:fs";
import { rename, writeFile } from "node:fs/promises";

import {
  assertEmptyDirectory,
  calculateSha256,
  copyAttachmentFiles,
  type AttachmentFile,
  type BackupPaths,
} from "./files";
import { inspectBackupDatabase, listFileDefects } from "./inspection";
import { readManifest, type BackupManifest } from "./manifest";
import { syncDirectory } from "../../adapters/fileStorage";
import { openDatabase } from "../../core/database";
import { getDatabasePath, lockDataDirectory } from "../../core/dataDirectory";
import { passwordTokens, sessionTokens } from "../../models";

/** Throws when the backup has changed since `manifest` was written. Returns the files to restore. */
async function verifyBackup(paths: BackupPaths, manifest: BackupManifest): Promise<AttachmentFile[]> {
  const databasePath = getDatabasePath(paths.backupDirectory);
  if ((await calculateSha256(createReadStream(databasePath))) !== manifest.databaseSha256) {
    throw new Error(
      `The backup is damaged; nothing was restored:\n${databasePath} does not match its recorded SHA-256`,
    );
  }
  const { files, databaseDefects } = await inspectBackupDatabase(paths);
  const defects = [...databaseDefects, ...(await listFileDefects(files, paths.backupDirectory))];
  const recordedDefects = new Set(manifest.defects);
  const newDefects = defects.filter((defect) => !recordedDefects.has(defect));
  if (newDefects.length > 0) {
    throw new Error(`The backup is damaged; nothing was restored:\n${newDefects.join("\n")}`);
  }
  return files;
}

/** The database gets its name last, so no server can start on a partial copy of it. */
async function restoreDatabase({ dataDirectory, backupDirectory, migrationsDirectory }: BackupPaths): Promise<void> {
  const temporaryPath = `${getDatabasePath(dataDirectory)}.partial`;
  await writeFile(temporaryPath, createReadStream(getDatabasePath(backupDirectory)), { mode: 0o600, flush: true });
  const database = openDatabase(temporaryPath, migrationsDirectory);
  // Sessions that were ended, and links that were used, after the backup would otherwise work again.
  database.delete(sessionTokens).run();
  database.delete(passwordTokens).run();
  // Leaving WAL mode moves these changes into the file that is renamed, and throws if it cannot.
  database.$client.pragma("journal_mode = DELETE");
  database.$client.close();
  await rename(temporaryPath, getDatabasePath(dataDirectory));
  await syncDirectory(dataDirectory);
}

export async function restoreBackup(paths: BackupPaths): Promise<BackupManifest> {
  const { dataDirectory, backupDirectory } = paths;
  assertEmptyDirectory(dataDirectory);
  const manifest = await readManifest(backupDirectory);
  const files = await verifyBackup(paths, manifest);
  // A server can have been started during the verification.
  assertEmptyDirectory(dataDirectory);
  lockDataDirectory(dataDirectory);
  await copyAttachmentFiles(files, backupDirectory, dataDirectory);
  await restoreDatabase(paths);
  return manifest;
}
