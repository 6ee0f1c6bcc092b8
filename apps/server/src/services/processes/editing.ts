import {
  assertCanWriteProcess,
  assertCurrentVersion,
  assertNotArchived,
  assertValidOwner,
  getProcessChanges,
  type Process,
  type UpdateProcessRequest,
} from "@ottempera/domain";

import { assertProcessReferences } from "./references";
import type { WriteContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { getRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";

/** Returns an unarchived process that the caller can write, provided that `version` is current. */
export function getWritableProcess(context: WriteContext, processId: string, version: number): Process {
  const process = getRecord(context, "processes", processId);
  assertCanWriteProcess(context.member, process);
  assertCurrentVersion(process, version);
  assertNotArchived(process);
  return process;
}

export function updateProcess(
  context: WriteContext,
  processId: string,
  { version, ...edit }: UpdateProcessRequest,
): Process {
  const process = getWritableProcess(context, processId, version);
  const requests = listRecords(context, "approvalRequests", { processId });
  const changes = getProcessChanges(context, { process, requests }, edit, generateRecordId);
  if (changes.ownerId !== undefined) {
    assertValidOwner(getRecord(context, "members", changes.ownerId));
  }
  assertProcessReferences(context, changes, process);
  return updateRecord(context, "processes", process, changes);
}
