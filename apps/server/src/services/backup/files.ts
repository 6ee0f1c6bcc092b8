import { createHash } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";

import type { Attachment } from "@ottempera/domain";

import { getDatabasePath, openFileStorage } from "../../core/dataDirectory";

export type AttachmentFile = Pick<Attachment, "storageKey" | "sha256">;

export interface BackupPaths {
  dataDirectory: string;
  /** Has the layout of a data directory, plus the manifest. */
  backupDirectory: string;
  migrationsDirectory: string;
}

export function assertDatabaseExists(dataDirectory: string): void {
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`DATA_DIRECTORY=${dataDirectory} holds no database`);
  }
}

/** A directory that does not exist counts as empty. */
export function assertEmptyDirectory(directory: string): void {
  if (existsSync(directory) && readdirSync(directory).length > 0) {
    throw new Error(`directory=${directory} is not empty; nothing was changed`);
  }
}

/** A rejection handler that resolves with undefined when the file does not exist. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") {
    throw error;
  }
  return undefined;
}

export async function calculateSha256(content: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of content) {
    hash.update(chunk);
  }
  return hash.digest("hex");
}

/** Skips the files that `sourceDirectory` lacks; `listFileDefects` reports them. */
export async function copyAttachmentFiles(
  files: AttachmentFile[],
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  const source = openFileStorage(sourceDirectory);
  const target = openFileStorage(targetDirectory);
  for (const { storageKey } of files) {
    const content = await source.readFile(storageKey).catch(ignoreMissingFile);
    if (content) {
      await target.writeFile(storageKey, content);
    }
  }
}
