// A command queues its requests with these functions, inside the transaction that also applies their local changes.
import {
  buildBaseRecord,
  type CollectionName,
  type NewRecord,
  type Organization,
  type RecordByCollection,
} from "@ottempera/domain";
import { and, eq, isNotNull } from "drizzle-orm";

import type { Adapters } from "../adapters";
import { correctRejectedItem } from "./corrections";
import { applyLocalChanges } from "./localChanges";
import type { Database } from "../database/connection";
import { outbox, type LocalChange, type OutboxItem } from "../database/schema";

export interface OutboxContext {
  database: Database;
  adapters: Adapters;
  organization: Organization;
  now: Date;
  /** Identifies the user action; it counts as one pending change however many requests it queues. */
  actionId: string;
}

type QueuedRequest = Pick<
  OutboxItem,
  "action" | "collection" | "recordId" | "label" | "method" | "path" | "body" | "localChanges"
> &
  Partial<Pick<OutboxItem, "file" | "version">>;

/** Queues a request that neither `enqueueCreate` nor `enqueueUpdate` describes. */
export async function enqueueRequest(
  { database, adapters, actionId, now }: OutboxContext,
  request: QueuedRequest,
): Promise<void> {
  const item = { version: null, ...request, id: adapters.system.generateId(), actionId, createdAt: now.toISOString() };
  await database.insert(outbox).values({ ...item, status: "pending" });
  await applyLocalChanges(database, [item]);
}

interface CreateOptions<Name extends CollectionName> extends Pick<QueuedRequest, "label" | "path" | "body" | "file"> {
  newRecord: NewRecord<RecordByCollection[Name]>;
  /** What the server will do to other records, such as the condition that a survey sets on its asset. */
  sideEffects?: LocalChange[];
}

export async function enqueueCreate<Name extends CollectionName>(
  context: OutboxContext,
  collection: Name,
  { newRecord, sideEffects = [], ...request }: CreateOptions<Name>,
): Promise<RecordByCollection[Name]> {
  const record = { ...(newRecord as object), ...buildBaseRecord(newRecord.id, context.organization.id, context.now) };
  const localChanges = [{ collection, baseRecord: record, changedFields: {} }, ...sideEffects];
  await enqueueRequest(context, {
    ...request,
    action: "create",
    method: "POST",
    collection,
    recordId: record.id,
    localChanges,
  });
  return record as RecordByCollection[Name];
}

/** Advances `version` past this device's own stored edits, using the versions that the server returned for them. */
async function resolveVersion(database: Database, recordId: string, version: number): Promise<number> {
  const storedEdits = await database
    .select({ version: outbox.version, savedVersion: outbox.savedVersion })
    .from(outbox)
    .where(and(eq(outbox.recordId, recordId), isNotNull(outbox.savedVersion)))
    .orderBy(outbox.position);
  return storedEdits.reduce(
    (current, edit) => (edit.version === current ? (edit.savedVersion ?? current) : current),
    version,
  );
}

interface UpdateOptions<Name extends CollectionName> extends Pick<QueuedRequest, "label" | "path"> {
  /** `update` sends PATCH, `archive` sends DELETE, and any other action sends POST. */
  action: OutboxItem["action"];
  /** The request body without `version`. */
  body?: object;
  changedFields?: Partial<RecordByCollection[Name]>;
  sideEffects?: LocalChange[];
}

/** Queues a change to `record`, which is the copy that the user saw: its version is the one that the server checks. */
export async function enqueueUpdate<Name extends CollectionName>(
  context: OutboxContext,
  collection: Name,
  record: RecordByCollection[Name],
  { action, label, path, body = {}, changedFields = {}, sideEffects = [] }: UpdateOptions<Name>,
): Promise<void> {
  const archiveFields = action === "archive" ? { archivedAt: context.now.toISOString() } : {};
  const change = { collection, baseRecord: record, changedFields: { ...changedFields, ...archiveFields } };
  const localChanges = [change, ...sideEffects];
  const isEmptyUpdate = action === "update" && Object.keys(body).length === 0;
  const edit = isEmptyUpdate
    ? null
    : await correctRejectedItem(context, { action, recordId: record.id, path, body, localChanges });
  if (!edit) {
    return;
  }
  const methodByAction: Partial<Record<typeof action, OutboxItem["method"]>> = { update: "PATCH", archive: "DELETE" };
  await enqueueRequest(context, {
    ...edit,
    label,
    method: methodByAction[action] ?? "POST",
    collection,
    version: await resolveVersion(context.database, record.id, record.version),
  });
}
