import type { OutboxItem } from "../database/schema";

/** Collects earlier items, and tells whether a later one is linked to any of them. */
interface LinkTracker {
  addItem(item: OutboxItem): void;
  isLinked(item: OutboxItem): boolean;
}

/** Ids are UUIDs, so one occurs among these tokens only where the request refers to its record. */
function listRequestTokens({ path, body }: OutboxItem): string[] {
  return `${path} ${JSON.stringify(body)}`.split(/[^\w-]+/);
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

/** Links an item to those that the server must store before it is sent. A check does not slow down as items are added. */
export function createDependencyTracker(): LinkTracker {
  const changedIds = new Set<string>();
  const createdIds = new Set<string>();
  const requestTokens = new Set<string>();
  return {
    addItem(item) {
      changedIds.add(item.recordId);
      listCreatedIds(item).forEach((id) => createdIds.add(id));
      listRequestTokens(item).forEach((token) => requestTokens.add(token));
    },
    isLinked: (item) =>
      changedIds.has(item.recordId) ||
      (createdIds.size > 0 && listRequestTokens(item).some((token) => createdIds.has(token))) ||
      // A transition can make its record immutable, so it waits for the record's attachments and surveys.
      (isTransition(item) && requestTokens.has(item.recordId)),
  };
}

/** Returns true when `item` must not be sent until the server has stored `earlierItem`. */
export function dependsOnItem(item: OutboxItem, earlierItem: OutboxItem): boolean {
  const tracker = createDependencyTracker();
  tracker.addItem(earlierItem);
  return tracker.isLinked(item);
}

function createPairwiseTracker(isLinkedTo: (item: OutboxItem, earlierItem: OutboxItem) => boolean): LinkTracker {
  const earlierItems: OutboxItem[] = [];
  return {
    addItem: (item) => earlierItems.push(item),
    isLinked: (item) => earlierItems.some((earlierItem) => isLinkedTo(item, earlierItem)),
  };
}

/** Returns the `items` that match `isRoot`, and the later ones that `tracker` links to them, directly or not. */
export function collectLinkedItems(
  items: OutboxItem[],
  isRoot: (item: OutboxItem) => boolean,
  tracker: LinkTracker = createDependencyTracker(),
): OutboxItem[] {
  const linkedItems: OutboxItem[] = [];
  for (const item of items) {
    if (isRoot(item) || tracker.isLinked(item)) {
      tracker.addItem(item);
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
    createPairwiseTracker((item, earlierItem) => item.recordId === earlierItem.recordId),
  );
}

/** Returns the rejected item at `position` and the items that cannot be stored without it. */
export function collectItemsToDiscard(items: OutboxItem[], position: number): OutboxItem[] {
  return collectLinkedItems(
    items,
    (item) => isRejectedAt(item, position),
    createPairwiseTracker(
      (item, earlierItem) =>
        (item.recordId === earlierItem.recordId && !isTransition(earlierItem)) ||
        listCreatedIds(earlierItem).includes(item.recordId) ||
        (item.action === "create" && dependsOnItem(item, earlierItem)),
    ),
  );
}
