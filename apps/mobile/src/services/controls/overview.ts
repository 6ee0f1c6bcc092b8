import {
  canSignIn,
  findVersionInForce,
  UNSCHEDULED_REVIEW_KEY,
  type Activity,
  type RiskMapEntry,
} from "@ottempera/domain";
import { eq } from "drizzle-orm";

import { getModelVersionDetail, listModelVersions, type ModelVersionDetail } from "./model";
import { countProtocolProcesses, type ProtocolCounts } from "./processes";
import { getRiskMap } from "./riskMap";
import { members, processes } from "../../database/schema";
import { listActivities } from "../activities/list";
import type { QueryContext } from "../context";
import { matchPermission } from "../members/conditions";
import { countNonConformities } from "../nonConformities/list";
import { listRecords } from "../records";

/** Without `records.readAll`, the cache holds only what `model` needs, and the other figures are incomplete. */
export interface ControlsOverview {
  /** The version in force. */
  model: ModelVersionDetail | null;
  openReview: Activity | null;
  riskMap: RiskMapEntry[];
  protocols: ProtocolCounts;
  spendingMemberCount: number;
  openViolationCount: number;
  hasAuditor: boolean;
}

async function findOpenReview(context: QueryContext): Promise<Activity | null> {
  const [process] = await listRecords(context, "processes", eq(processes.obligationKey, UNSCHEDULED_REVIEW_KEY));
  const [summary] = process ? await listActivities(context, { processId: process.id }, { offset: 0, limit: 1 }) : [];
  return summary?.activity ?? null;
}

export async function getControlsOverview(context: QueryContext): Promise<ControlsOverview> {
  const modelVersion = findVersionInForce(await listModelVersions(context), context.today);
  const deciders = await listRecords(context, "members", matchPermission("approvals.decide"));
  const auditors = await listRecords(context, "members", eq(members.role, "auditor"));
  return {
    model: modelVersion && (await getModelVersionDetail(context, modelVersion.id)),
    openReview: await findOpenReview(context),
    riskMap: await getRiskMap(context),
    protocols: await countProtocolProcesses(context),
    spendingMemberCount: deciders.filter(({ approvalLimitCents }) => approvalLimitCents > 0).length,
    openViolationCount: await countNonConformities(context, { isModelViolation: true }),
    hasAuditor: auditors.some(canSignIn),
  };
}
