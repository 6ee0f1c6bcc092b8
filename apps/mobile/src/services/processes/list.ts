import {
  listSubtreeUnitIds,
  type Member,
  type OrgUnit,
  type Process,
  type ProcessStatus,
  type ProcessType,
} from "@ottempera/domain";
import { and, desc, eq, isNull, type SQL } from "drizzle-orm";

import { isInList, matchCommonValue } from "../../database/conditions";
import { members, processes, units } from "../../database/schema";
import { matchIndexedSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";
import { cannotHoldWork } from "../members/conditions";
import { listRecords } from "../records";

export interface ProcessFilter {
  search?: string;
  type?: ProcessType;
  /** Includes the units below it. */
  unitId?: string;
  /** Without it, archived processes are left out. */
  status?: ProcessStatus;
  moduleKey?: string;
  needsReassignment?: boolean;
}

export interface ProcessSummary {
  process: Process;
  owner: Member | null;
  unit: OrgUnit | null;
}

async function matchFilter(context: QueryContext, filter: ProcessFilter): Promise<SQL | undefined> {
  return and(
    filter.status ? eq(processes.status, filter.status) : isNull(processes.archivedAt),
    await matchIndexedSearch(context.database, processes, filter.search),
    matchCommonValue(processes.type, filter.type),
    matchCommonValue(processes.moduleKey, filter.moduleKey),
    filter.unitId
      ? isInList(processes.unitId, listSubtreeUnitIds(await listRecords(context, "units"), filter.unitId))
      : undefined,
    filter.needsReassignment ? and(isNull(processes.archivedAt), cannotHoldWork) : undefined,
  );
}

/** Lists the newest process first. */
export async function listProcesses(
  context: QueryContext,
  filter: ProcessFilter,
  { offset, limit }: PageRange,
): Promise<ProcessSummary[]> {
  return context.database
    .select({ process: processes.record, owner: members.record, unit: units.record })
    .from(processes)
    .leftJoin(members, eq(members.id, processes.ownerId))
    .leftJoin(units, eq(units.id, processes.unitId))
    .where(await matchFilter(context, filter))
    .orderBy(desc(processes.createdAt), desc(processes.rowId))
    .limit(limit)
    .offset(offset);
}
