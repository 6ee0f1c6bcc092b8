import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import type { FileStorage } from "../../../apps/server/src/adapters/fileStorage";

export interface FakeFileStorage extends FileStorage {
  contentByKey: Map<string, Buffer>;
}

function getEntry<Value>(valueByKey: Map<string, Value>, storageKey: string): Value {
  const value = valueByKey.get(storageKey);
  if (value === undefined) {
    throw Object.assign(new Error(`No file has storageKey=${storageKey}`), { code: "ENOENT" });
  }
  return value;
}

export function createFakeFileStorage(): FakeFileStorage {
  const contentByKey = new Map<string, Buffer>();
  const modificationTimeByKey = new Map<string, Date>();
  return {
    contentByKey,
    async writeFile(storageKey, content) {
      contentByKey.set(storageKey, await buffer(content));
      modificationTimeByKey.set(storageKey, new Date());
    },
    async readFile(storageKey) {
      return Readable.from(getEntry(contentByKey, storageKey));
    },
    async deleteFile(storageKey) {
      contentByKey.delete(storageKey);
      modificationTimeByKey.delete(storageKey);
    },
    async *listStorageKeys() {
      yield* contentByKey.keys();
    },
    async getModificationTime(storageKey) {
      return getEntry(modificationTimeByKey, storageKey);
    },
  };
}
