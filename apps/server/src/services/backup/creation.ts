import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";

import {
  assertDatabaseExists,
  assertEmptyDirectory,
  calculateSha256,
  copyAttachmentFiles,
  type BackupPaths,
} from "./files";
import { inspectBackupDatabase, listFileDefects } from "./inspection";
import { writeManifest, type BackupManifest } from "./manifest";
import { openReadOnlyDatabase } from "../../core/database";
import { createPrivateDirectory, getDatabasePath } from "../../core/dataDirectory";

/** VACUUM INTO reads one snapshot and blocks no writer. SQLite's backup API would restart after each write. */
async function copyDatabaseSnapshot({
  dataDirectory,
  backupDirectory,
  migrationsDirectory,
}: BackupPaths): Promise<void> {
  const source = openReadOnlyDatabase(getDatabasePath(dataDirectory), migrationsDirectory).$client;
  createPrivateDirectory(backupDirectory);
  const target = await open(getDatabasePath(backupDirectory), "wx", 0o600);
  try {
    source.prepare("VACUUM INTO ?").run(getDatabasePath(backupDirectory));
    await target.sync();
  } finally {
    source.close();
    await target.close();
  }
}

/** Safe beside a running server: a file is stored before its record and never changes, so the snapshot's files exist. */
export async function createBackup(paths: BackupPaths, now: Date): Promise<BackupManifest> {
  const { dataDirectory, backupDirectory } = paths;
  assertDatabaseExists(dataDirectory);
  assertEmptyDirectory(backupDirectory);
  await copyDatabaseSnapshot(paths);
  const { files, databaseDefects } = await inspectBackupDatabase(paths);
  await copyAttachmentFiles(files, dataDirectory, backupDirectory);
  const manifest = {
    createdAt: now.toISOString(),
    databaseSha256: await calculateSha256(createReadStream(getDatabasePath(backupDirectory))),
    attachmentCount: files.length,
    defects: [...databaseDefects, ...(await listFileDefects(files, backupDirectory))],
  };
  await writeManifest(backupDirectory, manifest);
  return manifest;
}
