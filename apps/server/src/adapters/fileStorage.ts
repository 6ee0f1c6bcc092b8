import { mkdirSync } from "node:fs";
import { open, opendir, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";

/** Stores attachment content. A stored file never changes. */
export interface FileStorage {
  /** Resolves once the content is durable. */
  writeFile(storageKey: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  readFile(storageKey: string): Promise<Readable>;
  /** Does nothing when the file does not exist. */
  deleteFile(storageKey: string): Promise<void>;
  listStorageKeys(): AsyncIterable<string>;
  getModificationTime(storageKey: string): Promise<Date>;
}

/** Makes the creation and renaming of the entries of `directory` durable. */
export async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory for fsync.
  if (process.platform === "win32") {
    return;
  }
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskFileStorage(directory: string): FileStorage {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return {
    async writeFile(storageKey, content) {
      await writeFile(join(directory, storageKey), content, { flag: "wx", mode: 0o600, flush: true });
      await syncDirectory(directory);
    },
    async readFile(storageKey) {
      const handle = await open(join(directory, storageKey));
      return handle.createReadStream();
    },
    deleteFile: (storageKey) => rm(join(directory, storageKey), { force: true }),
    async *listStorageKeys() {
      for await (const entry of await opendir(directory)) {
        if (entry.isFile()) {
          yield entry.name;
        }
      }
    },
    getModificationTime: async (storageKey) => (await stat(join(directory, storageKey))).mtime,
  };
}
