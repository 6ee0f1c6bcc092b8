import { mkdirSync } from "node:fs";
import { open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";

/** Stores attachment content. A stored file never changes. */
export interface FileStorage {
  /** Resolves once the content is durable. */
  writeFile(storageKey: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  readFile(storageKey: string): Promise<Readable>;
  /** Does nothing when the file does not exist. */
  deleteFile(storageKey: string): Promise<void>;
}

async function syncDirectory(directory: string): Promise<void> {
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
      // Windows cannot open a directory for fsync.
      if (process.platform !== "win32") {
        await syncDirectory(directory);
      }
    },
    async readFile(storageKey) {
      const handle = await open(join(directory, storageKey));
      return handle.createReadStream();
    },
    deleteFile: (storageKey) => rm(join(directory, storageKey), { force: true }),
  };
}
