import { mkdirSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";

import { openDatabase, type Database } from "./database";
import { createDiskFileStorage, type FileStorage } from "../adapters/fileStorage";

export function getDatabasePath(dataDirectory: string): string {
  return join(dataDirectory, "ottempera.sqlite");
}

export function getAttachmentsDirectory(dataDirectory: string): string {
  return join(dataDirectory, "attachments");
}

export function openFileStorage(dataDirectory: string): FileStorage {
  return createDiskFileStorage(getAttachmentsDirectory(dataDirectory));
}

export function createPrivateDirectory(directory: string): void {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
}

export function openDataDirectory(
  dataDirectory: string,
  migrationsDirectory: string,
): { database: Database; fileStorage: FileStorage } {
  createPrivateDirectory(dataDirectory);
  return {
    database: openDatabase(getDatabasePath(dataDirectory), migrationsDirectory),
    fileStorage: openFileStorage(dataDirectory),
  };
}

/**
 * Excludes any other server or restore until this process ends. A second server would send each mail twice, and could
 * migrate the database under the first. The lock is SQLite's file lock, which the kernel releases after a crash too.
 */
export function lockDataDirectory(dataDirectory: string): void {
  createPrivateDirectory(dataDirectory);
  const connection = new Sqlite(join(dataDirectory, "server.lock"), { timeout: 0 });
  try {
    connection.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "SQLITE_BUSY") {
      throw new Error(`DATA_DIRECTORY=${dataDirectory} is in use by another server or a restore`);
    }
    throw error;
  }
  // The listener also keeps the connection from being garbage-collected, which would release the lock.
  process.once("exit", () => connection.close());
}
