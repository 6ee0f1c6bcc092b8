// A new change to a record can correct the record's rejected item, instead of waiting behind it forever.
import { and, eq, inArray } from "drizzle-orm";

import { collectItemsToDiscard, isTransition } from "./dependencies";
import { listUnsentItems, UNSENT_STATUSES } from "./outboxQueries";
import { deleteItems, requeueItems } from "./outboxWrites";
import type { Adapters } from "../adapters";
import type { Database } from "../database/connection";
import { outbox, type OutboxItem } from "../database/schema";

type Correction = Pick<OutboxItem, "action" | "recordId" | "body" | "localChanges">;

/** A conflict is not amendable, because the user must see the server's copy first. A lost item needs no change. */
export function isAmendable({ action, rejection }: OutboxItem): boolean {
  return (
    !isTransition({ action }) && rejection !== null && !["version_conflict", "lost_in_restore"].includes(rejection.code)
  );
}

/** Returns true when `correction` needs no item of its own. */
export async function correctRejectedItem(
  { database, adapters }: { database: Database; adapters: Adapters },
  correction: Correction,
): Promise<boolean> {
  const isUnsentEdit = and(eq(outbox.recordId, correction.recordId), inArray(outbox.status, UNSENT_STATUSES));
  const edits = await database.select().from(outbox).where(isUnsentEdit).orderBy(outbox.position);
  const [firstEdit] = edits;
  if (!firstEdit?.rejection) {
    return false;
  }

  // A repeated transition, such as a second Complete, replaces the rejected one.
  if (isTransition(firstEdit)) {
    if (firstEdit.action === correction.action) {
      await deleteItems(database, [firstEdit]);
    }
    return false;
  }

  // Archiving a record that the server never stored cancels its creation, unless other work would go with it.
  if (correction.action === "archive" && firstEdit.action === "create") {
    const isIsolated =
      collectItemsToDiscard(await listUnsentItems(database), firstEdit.position).length === edits.length;
    if (isIsolated) {
      await deleteItems(database, edits);
    }
    return isIsolated;
  }

  if (correction.action !== "update" || !isAmendable(firstEdit)) {
    return false;
  }
  // The later updates are merged in too, or one of them could restore the rejected value.
  const laterUpdates = edits.slice(1).filter((edit) => edit.action === "update");
  const mergedEdits = [firstEdit, ...laterUpdates, correction];
  const amendedEdit = {
    ...firstEdit,
    id: adapters.system.generateId(),
    body: mergedEdits.reduce((body, edit) => ({ ...body, ...edit.body }), {}),
    localChanges: mergedEdits.flatMap((edit) => edit.localChanges),
  };
  await deleteItems(database, laterUpdates);
  await requeueItems(database, [amendedEdit]);
  return true;
}
