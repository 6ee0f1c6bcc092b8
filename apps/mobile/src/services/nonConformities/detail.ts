import {
  findOffenseFamily,
  listClosingBlockers,
  type Activity,
  type ApiError,
  type Asset,
  type Attachment,
  type ClosingState,
  type Member,
  type NonConformity,
  type OffenseFamily,
  type Process,
} from "@ottempera/domain";

import type { NonConformitySummary } from "./list";
import { listAttachments } from "../attachments";
import type { QueryContext } from "../context";
import { matchPermission } from "../members/conditions";
import { findRecord, getRecord, listRecords } from "../records";

export interface NonConformityDetail extends NonConformitySummary {
  activity: Activity | null;
  asset: Asset | null;
  process: Process | null;
  offenseFamilies: OffenseFamily[];
  opener: Member | null;
  corrector: Member | null;
  closer: Member | null;
  attachments: Attachment[];
  closingBlockers: ApiError[];
}

export async function getClosingState(context: QueryContext, nonConformity: NonConformity): Promise<ClosingState> {
  return {
    nonConformity,
    attachmentCount: (await listAttachments(context, nonConformity.id)).length,
    closer: context.member,
    members: await listRecords(context, "members", matchPermission("nonConformities.write")),
  };
}

export async function getNonConformityDetail(
  context: QueryContext,
  nonConformityId: string,
): Promise<NonConformityDetail> {
  const nonConformity = await getRecord(context, "nonConformities", nonConformityId);
  const process = await findRecord(context, "processes", nonConformity.processId);
  return {
    nonConformity,
    assignee: await findRecord(context, "members", nonConformity.assigneeId),
    site: await findRecord(context, "sites", nonConformity.siteId),
    activity: await findRecord(context, "activities", nonConformity.activityId),
    asset: await findRecord(context, "assets", nonConformity.assetId),
    process,
    offenseFamilies: process?.offenseKeys.flatMap((offenseKey) => findOffenseFamily(offenseKey) ?? []) ?? [],
    opener: await findRecord(context, "members", nonConformity.openedBy),
    corrector: await findRecord(context, "members", nonConformity.correctiveActionBy),
    closer: await findRecord(context, "members", nonConformity.closedBy),
    attachments: await listAttachments(context, nonConformity.id),
    closingBlockers: listClosingBlockers(await getClosingState(context, nonConformity)),
  };
}
