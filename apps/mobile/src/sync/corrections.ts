// A new edit of a record can correct the record's rejected item, instead of waiting behind it forever.
import { and, eq, inArray } from "drizzle-orm";

import type { Adapters } from "../adapters";
import { collectItemsToDiscard, collectRecordEdits, isTransition } from "./dependencies";
import { listUnsentItems, UNSENT_STATUSES } from "./outboxQueries";
import { deleteItems, requeueItems } from "./outboxWrites";
import type { Database } from "../database/connection";
import { outbox, type OutboxItem } from "../database/schema";

type Edit = Pick<OutboxItem, "action" | "recordId" | "path" | "body" | "localChanges">;

interface CorrectionContext {
  database: Database;
  adapters: Adapters;
}

/** A conflict is not amendable, because the user must see the server's copy first. A lost item needs no change. */
export function isAmendable({ action, rejection }: OutboxItem): boolean {
  return (
    !isTransition({ action }) && rejection !== null && !["version_conflict", "lost_in_restore"].includes(rejection.code)
  );
}

/** Requests can be merged only if this is equal: another route would ignore the merged fields. */
function getResourcePath({ action, path, recordId }: Edit): string {
  return action === "create" ? `${path}/${recordId}` : path;
}

/** `laterUpdates` are merged in too, or one of them could restore the rejected value. */
async function amendItem(
  { database, adapters }: CorrectionContext,
  item: OutboxItem,
  laterUpdates: OutboxItem[],
  update: Edit,
): Promise<Edit | null> {
  const updates = [...laterUpdates, update];
  const body = updates.reduce((fields, edit) => ({ ...fields, ...edit.body }), {});
  const localChanges = updates.flatMap((edit) => edit.localChanges);
  await deleteItems(database, laterUpdates);
  await requeueItems(database, [
    {
      ...item,
      id: adapters.system.generateId(),
      body: { ...item.body, ...body },
      localChanges: [...item.localChanges, ...localChanges],
    },
  ]);
  // A create ignores the fields that only an update accepts, so an update follows it with those that it did not have.
  const addedEntries = Object.entries(body).filter(([fieldName]) => !(fieldName in item.body));
  return item.action === "create" && addedEntries.length > 0
    ? { ...update, body: Object.fromEntries(addedEntries), localChanges }
    : null;
}

/** Returns the part of `edit` that still needs an item of its own, if any. */
export async function correctRejectedItem(context: CorrectionContext, edit: Edit): Promise<Edit | null> {
  const { database } = context;
  const isUnsentEdit = and(eq(outbox.recordId, edit.recordId), inArray(outbox.status, UNSENT_STATUSES));
  const item = await database.select().from(outbox).where(isUnsentEdit).orderBy(outbox.position).limit(1).get();
  if (!item?.rejection) {
    return edit;
  }

  // A repeated transition, such as a second Complete, replaces the rejected one.
  if (isTransition(item) && item.action === edit.action) {
    await deleteItems(database, [item]);
    return edit;
  }

  // Archiving a record that the server never stored cancels its creation, unless other records would go with it.
  if (item.action === "create" && edit.action === "archive") {
    const linkedItems = collectItemsToDiscard(await listUnsentItems(database), item.position);
    if (linkedItems.every(({ recordId }) => recordId === edit.recordId)) {
      await deleteItems(database, linkedItems);
      return null;
    }
  }

  if (edit.action === "update" && isAmendable(item) && getResourcePath(item) === edit.path) {
    const [, ...laterItems] = collectRecordEdits(await listUnsentItems(database), item.position);
    const laterUpdates = laterItems.filter(({ action, path }) => action === "update" && path === edit.path);
    return amendItem(context, item, laterUpdates, edit);
  }
  return edit;
}
