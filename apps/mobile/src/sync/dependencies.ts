import type { OutboxItem } from "../database/schema";

/** Ids are UUIDs, so their text occurs in a request only where it refers to the record. */
function refersToRecord(item: OutboxItem, recordId: string): boolean {
  return item.path.includes(recordId) || JSON.stringify(item.body).includes(recordId);
}

/** Returns true when `item` must not be sent until the server has stored `earlierItem`. */
export function dependsOnItem(item: OutboxItem, earlierItem: OutboxItem): boolean {
  // An action such as completion makes its record immutable, so it waits for the record's attachments and surveys.
  const isFinalAction = item.action !== "create" && item.action !== "update";
  return (
    item.recordId === earlierItem.recordId ||
    (earlierItem.action === "create" && refersToRecord(item, earlierItem.recordId)) ||
    (isFinalAction && refersToRecord(earlierItem, item.recordId))
  );
}

/** Returns `firstItem` and the later `items` that are linked to it, directly or not, by `isLinked`. */
export function collectLinkedItems(
  items: OutboxItem[],
  firstItem: OutboxItem,
  isLinked: (item: OutboxItem, earlierItem: OutboxItem) => boolean,
): OutboxItem[] {
  const linkedItems = [firstItem];
  for (const item of items) {
    if (item.position > firstItem.position && linkedItems.some((earlierItem) => isLinked(item, earlierItem))) {
      linkedItems.push(item);
    }
  }
  return linkedItems;
}
