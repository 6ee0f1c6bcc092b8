import { hash } from "node:crypto";

import { normalizeName } from "../cells/text";

/** A kind of key, such as `siteName`, followed by its names. */
export type IndexKey = [kind: string, ...names: string[]];

/** Finds record ids by the names that a spreadsheet uses for them, which SQLite cannot compare. */
export interface RecordIndex {
  addId(id: string, keys: IndexKey[]): void;
  listIds(key: IndexKey): string[];
}

/** A digest takes the same memory however long the names are. */
function digestKey(key: IndexKey): string {
  return hash("sha256", key.map(normalizeName).join("\n"), "binary");
}

export function createRecordIndex(): RecordIndex {
  // Nearly every key has one id, and an array for each would double the size.
  const idsByDigest = new Map<string, string | string[]>();
  return {
    addId(id, keys) {
      for (const digest of keys.map(digestKey)) {
        const ids = idsByDigest.get(digest);
        if (Array.isArray(ids)) {
          ids.push(id);
        } else {
          idsByDigest.set(digest, ids === undefined ? id : [ids, id]);
        }
      }
    },
    listIds(key) {
      const ids = idsByDigest.get(digestKey(key)) ?? [];
      return Array.isArray(ids) ? ids : [ids];
    },
  };
}
