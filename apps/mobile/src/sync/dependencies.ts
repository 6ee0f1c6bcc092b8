import type { OutboxItem } from "../database/schema";

/** Ids are UUIDs, so their text occurs in a request only where it refers to the record. */
function refersToRecord(item: OutboxItem, recordId: string): boolean {
  return item.path.includes(recordId) || JSON.stringify(item.body).includes(recordId);
}

/** Returns true for an action that changes the state of its record, such as completion or archiving. */
export function isTransition({ action }: Pick<OutboxItem, "action">): boolean {
  return action !== "create" && action !== "update";
}

/** One request can create several records; each is a local change without changed fields. */
export function listCreatedIds({ action, recordId, localChanges, createdAt }: OutboxItem): string[] {
  const creations = localChanges.filter(
    ({ baseRecord, changedFields }) => baseRecord.createdAt === createdAt && Object.keys(changedFields).length === 0,
  );
  return action === "create" ? [...new Set([recordId, ...creations.map(({ baseRecord }) => baseRecord.id)])] : [];
}

/** Returns true when `item` must not be sent until the server has stored `earlierItem`. */
export function dependsOnItem(item: OutboxItem, earlierItem: OutboxItem): boolean {
  return (
    item.recordId === earlierItem.recordId ||
    listCreatedIds(earlierItem).some((createdId) => refersToRecord(item, createdId)) ||
    // A transition can make its record immutable, so it waits for the record's attachments and surveys.
    (isTransition(item) && refersToRecord(earlierItem, item.recordId))
  );
}

/** Returns the `items` that match `isRoot`, and the later ones that `isLinked` links to them, directly or not. */
export function collectLinkedItems(
  items: OutboxItem[],
  isRoot: (item: OutboxItem) => boolean,
  isLinked: (item: OutboxItem, earlierItem: OutboxItem) => boolean = dependsOnItem,
): OutboxItem[] {
  const linkedItems: OutboxItem[] = [];
  for (const item of items) {
    if (isRoot(item) || linkedItems.some((earlierItem) => isLinked(item, earlierItem))) {
      linkedItems.push(item);
    }
  }
  return linkedItems;
}

function isRejectedAt(item: OutboxItem, position: number): boolean {
  return item.position === position && item.status === "rejected";
}

/** Returns the rejected item at `position` and the later edits of its record. */
export function collectRecordEdits(items: OutboxItem[], position: number): OutboxItem[] {
  return collectLinkedItems(
    items,
    (item) => isRejectedAt(item, position),
    (item, earlierItem) => item.recordId === earlierItem.recordId,
  );
}

/** Returns the rejected item at `position` and the items that cannot be stored without it. */
export function collectItemsToDiscard(items: OutboxItem[], position: number): OutboxItem[] {
  return collectLinkedItems(
    items,
    (item) => isRejectedAt(item, position),
    (item, earlierItem) =>
      (item.recordId === earlierItem.recordId && !isTransition(earlierItem)) ||
      listCreatedIds(earlierItem).includes(item.recordId) ||
      (item.action === "create" && dependsOnItem(item, earlierItem)),
  );
}
