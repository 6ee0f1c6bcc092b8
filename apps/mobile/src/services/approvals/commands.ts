// Approvals are never queued: a decision counts only once the server has checked who made it.
import { ApiError, getChangedFields, type ApprovalRequest, type Process } from "@ottempera/domain";

import { listUnsentItems } from "../../sync/outboxQueries";
import type { ServerContext } from "../context";
import { getRecord } from "../records";

export type RequestAction = "approve" | "reject" | "withdraw";

/** The key is the same for each attempt, so a retry after a lost response succeeds instead of conflicting. */
async function sendAction(
  { api }: ServerContext,
  path: string,
  body: { version: number; comment?: string; approverId?: string },
): Promise<void> {
  const headers = { "Idempotency-Key": [path, body.version, body.approverId].join(":") };
  await api.sendRequest({ method: "POST", path, body, headers });
}

/**
 * Sending the member's own queued edits raises the version of `process`, which is the copy that they saw.
 * The newer version applies only when its content is the same.
 */
async function getSubmittedVersion(context: ServerContext, process: Process): Promise<number> {
  const { version, createdAt: _createdAt, updatedAt: _updatedAt, reference: _reference, ...content } = process;
  const cachedProcess = await getRecord(context, "processes", process.id);
  return Object.keys(getChangedFields(cachedProcess, content)).length === 0 ? cachedProcess.version : version;
}

export async function submitProcess(context: ServerContext, process: Process): Promise<void> {
  const unsentItems = await listUnsentItems(context.database);
  if (
    unsentItems.some(({ recordId, body }) => recordId === process.id || Reflect.get(body, "ownerId") === process.id)
  ) {
    throw new ApiError("process_changes_unsent", `processId=${process.id} has unsent edits or attachments`);
  }
  await sendAction(context, `/processes/${process.id}/submit`, {
    version: await getSubmittedVersion(context, process),
  });
}

export function sendRequestAction(
  context: ServerContext,
  { id, version }: ApprovalRequest,
  action: RequestAction,
  comment: string,
): Promise<void> {
  return sendAction(context, `/approval-requests/${id}/${action}`, { version, comment });
}

export function reassignRequest(
  context: ServerContext,
  { id, version }: ApprovalRequest,
  approverId: string,
): Promise<void> {
  return sendAction(context, `/approval-requests/${id}/reassign`, { version, approverId });
}
