import {
  canWriteProcess,
  isApprovalStep,
  listActivationBlockers,
  listSubmissionBlockers,
  type ApiError,
  type ApprovalRequest,
  type Asset,
  type Attachment,
  type Process,
  type ProcessTemplate,
  type Site,
} from "@ottempera/domain";

import { countActivities, listActivities, type ActivitySummary } from "../activities/list";
import { getParticipantNames, listCurrentRequests, listProcessRequests, type NameById } from "../approvals/state";
import { listAttachments } from "../attachments";
import type { QueryContext } from "../context";
import { findRecord, getRecord, listRecords, listRecordsByIds } from "../records";
import type { ProcessSummary } from "./list";

const MAX_LISTED_ACTIVITIES = 3;

/** For an operator, the requests, the template, and the sites and assets outside their scope are absent. */
export interface ProcessDetail extends ProcessSummary {
  template: ProcessTemplate | null;
  sites: Site[];
  assets: Asset[];
  attachments: Attachment[];
  /** The most urgent of the unfinished activities. */
  nextActivities: ActivitySummary[];
  unfinishedActivityCount: number;
  doneActivityCount: number;
  requests: ApprovalRequest[];
  currentRequests: ApprovalRequest[];
  nameById: NameById;
  /** What a draft lacks before the member can submit or activate it. */
  blockers: ApiError[];
}

async function listDraftBlockers(context: QueryContext, process: Process): Promise<ApiError[]> {
  if (!process.steps.some(isApprovalStep) || !canWriteProcess(context.member, process)) {
    return listActivationBlockers(process);
  }
  const members = await listRecords(context, "members");
  const units = await listRecords(context, "units");
  return listSubmissionBlockers({ process, requesterId: context.member.id, requests: [], members, units });
}

export async function getProcessDetail(context: QueryContext, processId: string): Promise<ProcessDetail> {
  const process = await getRecord(context, "processes", processId);
  const requests = await listProcessRequests(context, processId);
  return {
    process,
    owner: await findRecord(context, "members", process.ownerId),
    unit: await findRecord(context, "units", process.unitId),
    template: await findRecord(context, "processTemplates", process.templateId),
    sites: await listRecordsByIds(context, "sites", process.siteIds),
    assets: await listRecordsByIds(context, "assets", process.assetIds),
    attachments: await listAttachments(context, processId),
    nextActivities: await listActivities(context, { processId }, { offset: 0, limit: MAX_LISTED_ACTIVITIES }),
    unfinishedActivityCount: await countActivities(context, { processId }),
    doneActivityCount: await countActivities(context, { processId, view: "done" }),
    requests,
    currentRequests: listCurrentRequests(process, requests),
    nameById: await getParticipantNames(context, process, requests),
    blockers: process.status === "draft" ? await listDraftBlockers(context, process) : [],
  };
}
