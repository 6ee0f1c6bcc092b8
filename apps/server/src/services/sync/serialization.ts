// Records go into the response as the JSON that SQLite built. Parsing and serializing them again would be a large
// part of the time of a full sync.
import {
  COLLECTION_NAMES,
  redactMember,
  redactNonConformity,
  type CollectionName,
  type Member,
  type NonConformity,
  type SyncResponse,
} from "@ottempera/domain";

import type { SerializedRecord } from "./cacheQueries";

export interface Changes {
  records: Map<CollectionName, SerializedRecord[]>;
  removedIds: Map<CollectionName, string[]>;
}

function redactRecord(reader: Member, collection: CollectionName, json: string): string {
  switch (collection) {
    case "members":
      return JSON.stringify(redactMember(reader, JSON.parse(json) as Member));
    case "nonConformities":
      return JSON.stringify(redactNonConformity(reader, JSON.parse(json) as NonConformity));
    default:
      return json;
  }
}

/** Returns a JSON object that has an array for every collection. */
function serializeCollections<Item>(
  itemsByCollection: Map<CollectionName, Item[]>,
  serializeItem: (item: Item, collection: CollectionName) => string,
): string {
  const entries = COLLECTION_NAMES.map((collection) => {
    const items = itemsByCollection.get(collection)?.map((item) => serializeItem(item, collection));
    return `"${collection}":[${items?.join() ?? ""}]`;
  });
  return `{${entries.join()}}`;
}

export function serializeSyncPage(
  reader: Member,
  changes: Changes,
  position: Omit<SyncResponse, keyof Changes>,
): string {
  const records = serializeCollections(changes.records, ({ json }, collection) =>
    redactRecord(reader, collection, json),
  );
  const removedIds = serializeCollections(changes.removedIds, (id) => JSON.stringify(id));
  const positionEntries = JSON.stringify(position).slice(1, -1);
  return `{"records":${records},"removedIds":${removedIds},${positionEntries}}`;
}
