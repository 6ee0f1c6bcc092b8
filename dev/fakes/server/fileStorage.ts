import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import type { FileStorage } from "../../../apps/server/src/adapters/fileStorage";

export interface FakeFileStorage extends FileStorage {
  contentByKey: Map<string, Buffer>;
}

export function createFakeFileStorage(): FakeFileStorage {
  const contentByKey = new Map<string, Buffer>();
  return {
    contentByKey,
    async writeFile(storageKey, content) {
      contentByKey.set(storageKey, await buffer(content));
    },
    async readFile(storageKey) {
      const content = contentByKey.get(storageKey);
      if (!content) {
        throw new Error(`No file has storageKey=${storageKey}`);
      }
      return Readable.from(content);
    },
    async deleteFile(storageKey) {
      contentByKey.delete(storageKey);
    },
  };
}
