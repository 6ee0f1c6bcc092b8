import {
  assertCanResolve,
  assertCurrentVersion,
  assertNonConformityOpen,
  assertPermission,
  getClosingChanges,
  getNonConformityChanges,
  redactNonConformity,
  type CloseNonConformityRequest,
  type NonConformity,
  type PatchNonConformityRequest,
  type UpdateNonConformityRequest,
} from "@ottempera/domain";

import type { ReadContext, WriteContext } from "../../core/context";
import { getRecord, getUnarchivedRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";
import { openModelReview } from "../model/review";

export function getNonConformity(context: ReadContext, nonConformityId: string): NonConformity {
  return redactNonConformity(context.member, getRecord(context, "nonConformities", nonConformityId));
}

/** The record is redacted before the version check, because a 409 carries it. */
function getOpenNonConformity(context: WriteContext, nonConformityId: string, version: number): NonConformity {
  const nonConformity = getNonConformity(context, nonConformityId);
  assertCurrentVersion(nonConformity, version);
  assertNonConformityOpen(nonConformity);
  return nonConformity;
}

export function updateNonConformity(
  context: WriteContext,
  nonConformityId: string,
  { version, ...edit }: UpdateNonConformityRequest,
): NonConformity {
  const nonConformity = getOpenNonConformity(context, nonConformityId, version);
  const changes = getNonConformityChanges(context, nonConformity, edit);
  if (changes.assigneeId) {
    assertCanResolve(getRecord(context, "members", changes.assigneeId));
  }
  if (changes.processId) {
    getUnarchivedRecord(context, "processes", changes.processId);
  }
  const updatedNonConformity = updateRecord(context, "nonConformities", nonConformity, changes);
  if (changes.isModelViolation) {
    openModelReview(context);
  }
  return updatedNonConformity;
}

export function closeNonConformity(
  context: WriteContext,
  nonConformityId: string,
  { version, ...decision }: CloseNonConformityRequest,
): NonConformity {
  const nonConformity = getOpenNonConformity(context, nonConformityId, version);
  const attachments = listRecords(context, "attachments", { ownerType: "non_conformity", ownerId: nonConformity.id });
  const state = {
    nonConformity,
    attachmentCount: attachments.length,
    closer: context.member,
    members: listRecords(context, "members"),
  };
  const changes = getClosingChanges(state, decision, context.now);
  return updateRecord(context, "nonConformities", nonConformity, changes, { action: "close" });
}

export function patchNonConformity(
  context: WriteContext,
  nonConformityId: string,
  { status, ...request }: PatchNonConformityRequest,
): NonConformity {
  const nonConformity = updateNonConformity(context, nonConformityId, request);
  if (status !== "closed") {
    return nonConformity;
  }
  assertPermission(context.member, "nonConformities.write");
  return closeNonConformity(context, nonConformityId, { version: nonConformity.version });
}
