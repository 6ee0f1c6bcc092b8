import {
  assertOffenseExcludable,
  buildRiskMap,
  getRiskMapEntry,
  OFFENSE_FAMILIES,
  type CreateOffenseExclusionRequest,
  type OffenseExclusion,
  type OffenseProcessCount,
  type RiskMapEntry,
} from "@ottempera/domain";
import { sql } from "drizzle-orm";

import type { OrganizationContext, WriteContext } from "../core/context";
import { getEditableRecord } from "../core/editableRecord";
import { listRecords } from "../core/recordQueries";
import { archiveRecord, insertRecord } from "../core/recordWrites";
import { getEnabledModuleCondition } from "../core/scope";
import { processes } from "../models";

export function getRiskMap(context: OrganizationContext): RiskMapEntry[] {
  const processCounts = context.database.all<OffenseProcessCount>(sql`
    select offense.value as offenseKey, ${processes.riskLevel} as riskLevel, count(distinct ${processes.id}) as processCount
    from ${processes}, json_each(${processes.offenseKeys}) as offense
    where ${processes.orgId} = ${context.organization.id} and ${processes.archivedAt} is null
      and ${getEnabledModuleCondition("processes")}
    group by 1, 2`);
  return buildRiskMap(OFFENSE_FAMILIES, processCounts, listRecords(context, "offenseExclusions"));
}

export function createOffenseExclusion(
  context: WriteContext,
  request: CreateOffenseExclusionRequest,
): OffenseExclusion {
  assertOffenseExcludable(getRiskMapEntry(getRiskMap(context), request.offenseKey));
  return insertRecord(context, "offenseExclusions", request);
}

export function archiveOffenseExclusion(context: WriteContext, exclusionId: string, version: number): OffenseExclusion {
  const exclusion = getEditableRecord(context, "offenseExclusions", exclusionId, version);
  return archiveRecord(context, "offenseExclusions", exclusion);
}
