// What the user can do with a rejected item. To correct one, they edit its record: see `correctRejectedItem`.
import type { BaseRecord } from "@ottempera/domain";

import { collectItemsToDiscard, collectLinkedItems, collectRecordEdits } from "./dependencies";
import type { OutboxContext } from "./enqueue";
import { rebaseEdits } from "./merge";
import { listUnsentItems } from "./outboxQueries";
import { deleteItems, requeueItems } from "./outboxWrites";

export async function discardItem({ database }: OutboxContext, position: number): Promise<void> {
  await deleteItems(database, collectItemsToDiscard(await listUnsentItems(database), position));
}

/** Queues the rejected item unchanged. It keeps its id: a proxy may have refused the retry of a stored write. */
export async function retryItem({ database }: OutboxContext, position: number): Promise<void> {
  const edits = collectRecordEdits(await listUnsentItems(database), position);
  await requeueItems(database, edits.slice(0, 1));
}

/** Queues the conflicted item and the later edits of its record over `serverRecord`, the copy that the user saw. */
export async function reapplyItem(
  { database, adapters }: OutboxContext,
  position: number,
  serverRecord: BaseRecord,
): Promise<void> {
  const { rebasedEdits } = rebaseEdits(collectRecordEdits(await listUnsentItems(database), position), serverRecord);
  await requeueItems(
    database,
    rebasedEdits.map((edit) => ({ ...edit, id: adapters.system.generateId() })),
  );
}

/** Queues the items that a server restore lost, and those that the server then rejected for lack of them. */
export async function resendLostItems({ database }: OutboxContext): Promise<void> {
  const items = await listUnsentItems(database);
  await requeueItems(
    database,
    collectLinkedItems(items, (item) => item.rejection?.code === "lost_in_restore"),
  );
}
