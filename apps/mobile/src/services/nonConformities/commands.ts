import {
  assertCanResolve,
  assertNonConformityOpen,
  buildNewNonConformity,
  getChangedFields,
  getClosingChanges,
  getNonConformityChanges,
  MAX_TITLE_LENGTH,
  type CreateNonConformityRequest,
  type DisciplinaryDecision,
  type NonConformity,
  type NonConformityEdit,
} from "@ottempera/domain";

import { getClosingState } from "./detail";
import type { StoredFile } from "../../adapters/files";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import { attachFiles } from "../attachments";
import type { CommandContext } from "../context";
import { findRecord, getRecord } from "../records";

function getOutboxLabel({ reference, description }: Pick<NonConformity, "reference" | "description">): string {
  return reference ?? description.slice(0, MAX_TITLE_LENGTH);
}

export async function createNonConformity(
  context: CommandContext,
  fields: Omit<CreateNonConformityRequest, "id">,
  files: StoredFile[] = [],
): Promise<NonConformity> {
  const body = { ...fields, id: context.adapters.system.generateId(), openedAt: context.now.toISOString() };
  const activity = await findRecord(context, "activities", body.activityId);
  const asset = await findRecord(context, "assets", body.assetId ?? activity?.assetId);
  const newRecord = buildNewNonConformity(context, body, { activity, asset });
  if (newRecord.assigneeId !== null) {
    assertCanResolve(await getRecord(context, "members", newRecord.assigneeId));
  }
  const nonConformity = await enqueueCreate(context, "nonConformities", {
    label: getOutboxLabel(newRecord),
    path: "/non-conformities",
    // The server derives the site from the asset, which someone may have moved by the time that this is sent.
    body: asset ? { ...body, siteId: undefined } : body,
    newRecord,
  });
  await attachFiles(context, { ownerType: "non_conformity", ownerId: nonConformity.id }, files);
  return nonConformity;
}

/** `nonConformity` is the copy that the user edited, which may be older than the cached one. */
export async function updateNonConformity(
  context: CommandContext,
  nonConformity: NonConformity,
  edit: NonConformityEdit,
  files: StoredFile[] = [],
): Promise<void> {
  assertNonConformityOpen(nonConformity);
  const changedFields = getNonConformityChanges(context, nonConformity, edit);
  if (changedFields.assigneeId) {
    assertCanResolve(await getRecord(context, "members", changedFields.assigneeId));
  }
  await enqueueUpdate(context, "nonConformities", nonConformity, {
    action: "update",
    label: getOutboxLabel(nonConformity),
    path: `/non-conformities/${nonConformity.id}`,
    body: getChangedFields(nonConformity, edit),
    changedFields,
  });
  await attachFiles(context, { ownerType: "non_conformity", ownerId: nonConformity.id }, files);
}

export async function closeNonConformity(
  context: CommandContext,
  nonConformity: NonConformity,
  decision: DisciplinaryDecision = {},
): Promise<void> {
  assertNonConformityOpen(nonConformity);
  await enqueueUpdate(context, "nonConformities", nonConformity, {
    action: "close",
    label: getOutboxLabel(nonConformity),
    path: `/non-conformities/${nonConformity.id}/close`,
    body: decision,
    changedFields: getClosingChanges(await getClosingState(context, nonConformity), decision, context.now),
  });
}
