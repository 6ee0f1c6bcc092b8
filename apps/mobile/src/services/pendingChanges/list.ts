import type { OutboxItem } from "../../database/schema";
import { collectItemsToDiscard, collectLinkedItems } from "../../sync/dependencies";
import { listUnsentItems } from "../../sync/outboxQueries";
import type { QueryContext } from "../context";

/** In list order. A `held` change depends on a rejected one; a `waiting` one needs only a connection. */
const PENDING_STATUSES = ["rejected", "held", "waiting"] as const;

/** The unsent requests of one user action. */
export interface PendingChange {
  actionId: string;
  status: (typeof PENDING_STATUSES)[number];
  /** The first rejected item, or else the first item. */
  mainItem: OutboxItem;
  items: OutboxItem[];
}

export async function listPendingChanges({ database }: QueryContext): Promise<PendingChange[]> {
  const items = await listUnsentItems(database);
  const heldItems = new Set(collectLinkedItems(items, (item) => item.status === "rejected"));
  const changeByActionId = new Map<string, PendingChange>();
  for (const item of items) {
    const { actionId } = item;
    const status = heldItems.has(item) ? "held" : "waiting";
    const change: PendingChange = changeByActionId.get(actionId) ?? { actionId, status, mainItem: item, items: [] };
    if (item.status === "rejected" && change.status !== "rejected") {
      change.status = "rejected";
      change.mainItem = item;
    }
    change.items.push(item);
    changeByActionId.set(actionId, change);
  }
  const changes = [...changeByActionId.values()];
  return PENDING_STATUSES.flatMap((status) => changes.filter((change) => change.status === status));
}

/** Returns null once the change is sent or discarded. */
export async function findPendingChange(context: QueryContext, actionId: string): Promise<PendingChange | null> {
  return (await listPendingChanges(context)).find((change) => change.actionId === actionId) ?? null;
}

/** Returns the rejected item at `position`, followed by the items that are discarded with it. */
export async function listItemsToDiscard({ database }: QueryContext, position: number): Promise<OutboxItem[]> {
  return collectItemsToDiscard(await listUnsentItems(database), position);
}
