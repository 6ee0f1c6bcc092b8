import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { openDatabase, type Database } from "./database";
import { createDiskFileStorage, type FileStorage } from "../adapters/fileStorage";

const DATABASE_FILE_NAME = "ottempera.sqlite";
const ATTACHMENTS_DIRECTORY_NAME = "attachments";

export function openDataDirectory(
  dataDirectory: string,
  migrationsDirectory: string,
): { database: Database; fileStorage: FileStorage } {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  return {
    database: openDatabase(join(dataDirectory, DATABASE_FILE_NAME), migrationsDirectory),
    fileStorage: createDiskFileStorage(join(dataDirectory, ATTACHMENTS_DIRECTORY_NAME)),
  };
}
