import {
  assertCanWriteProcess,
  buildNewProcess,
  getProcessChanges,
  isCancelledWithProcess,
  PROCESS_ARCHIVED_REASON,
  type Activity,
  type CreateProcessRequest,
  type Process,
  type ProcessEdit,
  type RecordChanges,
} from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { activities } from "../../database/schema";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import { listProcessRequests } from "../approvals/state";
import type { CommandContext, QueryContext } from "../context";
import { getRecord, listRecords } from "../records";

/** The server adds the default activities of a template. */
export async function createProcess(
  context: CommandContext,
  fields: Omit<CreateProcessRequest, "id">,
): Promise<Process> {
  const { generateId } = context.adapters.system;
  const request = { ...fields, id: generateId() };
  const owner = await getRecord(context, "members", fields.ownerId);
  const template = fields.templateId ? await getRecord(context, "processTemplates", fields.templateId) : null;
  const newRecord = buildNewProcess(context, request, { owner, template }, generateId);
  // With no steps in the body, the server copies those that the template has when the request arrives.
  const body = { ...request, steps: template && !request.steps ? undefined : newRecord.steps };
  return enqueueCreate(context, "processes", { label: body.title, path: "/processes", body, newRecord });
}

/** Returns what saving `edit` would change, or throws the refusal. */
export async function previewProcessChanges(
  context: QueryContext,
  process: Process,
  edit: ProcessEdit,
): Promise<RecordChanges<Process>> {
  assertCanWriteProcess(context.member, process);
  const requests = await listProcessRequests(context, process.id);
  return getProcessChanges(context, { process, requests }, edit, context.adapters.system.generateId);
}

/** `process` is the copy that the user edited, which may be older than the cached one. */
export async function updateProcess(context: CommandContext, process: Process, edit: ProcessEdit): Promise<void> {
  const changedFields = await previewProcessChanges(context, process, edit);
  await enqueueUpdate(context, "processes", process, {
    action: "update",
    label: process.title,
    path: `/processes/${process.id}`,
    body: changedFields,
    changedFields,
  });
}

export async function listActivitiesToCancel(context: QueryContext, processId: string): Promise<Activity[]> {
  const isUnfinished = and(eq(activities.processId, processId), eq(activities.isFinished, false));
  const unfinishedActivities = await listRecords(context, "activities", isUnfinished);
  return unfinishedActivities.filter((activity) => isCancelledWithProcess(activity, context.today));
}

export async function archiveProcess(context: CommandContext, process: Process): Promise<void> {
  const cancellationReason = PROCESS_ARCHIVED_REASON[context.organization.language];
  await enqueueUpdate(context, "processes", process, {
    action: "archive",
    label: process.title,
    path: `/processes/${process.id}`,
    changedFields: { status: "archived" },
    sideEffects: (await listActivitiesToCancel(context, process.id)).map((activity) => ({
      collection: "activities",
      baseRecord: activity,
      changedFields: { status: "cancelled", cancellationReason },
    })),
  });
}
