import {
  chooseApprover,
  isApprovalStep,
  listSubmissionBlockers,
  type ApprovalRequest,
  type Process,
  type Submission,
} from "@ottempera/domain";

import { announceRequest } from "./notifications";
import type { WriteContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { listRecords } from "../../core/recordQueries";
import { insertRecord, updateRecord } from "../../core/recordWrites";
import { getWritableProcess } from "../processes/editing";

/** Creates the request for the first approval step that has none in `submission`. Returns null when every step has one. */
export function requestNextApproval(
  context: WriteContext,
  submission: Submission,
  submissionId: string,
): ApprovalRequest | null {
  const { process, requesterId, requests } = submission;
  const step = process.steps.filter(isApprovalStep).find(({ id }) => !requests.some(({ stepId }) => stepId === id));
  if (!step) {
    return null;
  }
  const request = insertRecord(context, "approvalRequests", {
    id: generateRecordId(),
    processId: process.id,
    submissionId,
    stepId: step.id,
    stepTitle: step.title,
    amountCents: process.amountCents,
    counterparty: process.counterparty,
    requesterId,
    approverId: chooseApprover(submission, step)?.id ?? null,
    status: "pending",
    comment: null,
    decidedAt: null,
    decidedBy: null,
  });
  announceRequest(context, request);
  return request;
}

export function submitProcess(context: WriteContext, processId: string, version: number): Process {
  const process = getWritableProcess(context, processId, version);
  const submission = {
    process,
    requesterId: context.member.id,
    requests: [],
    members: listRecords(context, "members"),
    units: listRecords(context, "units"),
  };
  const [blocker] = listSubmissionBlockers(submission);
  if (blocker) {
    throw blocker;
  }
  const submittedProcess = updateRecord(
    context,
    "processes",
    process,
    { status: "pending_approval" },
    { action: "submit" },
  );
  requestNextApproval(context, submission, generateRecordId());
  return submittedProcess;
}
