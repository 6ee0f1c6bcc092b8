import {
  findOwnerError,
  listSubtreeUnitIds,
  type Member,
  type OrgUnit,
  type Process,
  type ProcessStatus,
  type ProcessType,
} from "@ottempera/domain";
import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";

import { isInList, matchOptional } from "../../database/cache";
import { members, processes, units } from "../../database/schema";
import { matchSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";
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

async function matchInvalidOwners(context: QueryContext): Promise<SQL | undefined> {
  const ownerIds = (await listRecords(context, "members")).filter(findOwnerError).map((member) => member.id);
  return and(isNull(processes.archivedAt), isInList(processes.ownerId, ownerIds));
}

async function matchFilter(context: QueryContext, filter: ProcessFilter): Promise<SQL | undefined> {
  return and(
    filter.status ? eq(processes.status, filter.status) : isNull(processes.archivedAt),
    matchSearch(processes, filter.search),
    matchOptional(processes.type, filter.type),
    matchOptional(processes.moduleKey, filter.moduleKey),
    filter.unitId
      ? isInList(processes.unitId, listSubtreeUnitIds(await listRecords(context, "units"), filter.unitId))
      : undefined,
    filter.needsReassignment ? await matchInvalidOwners(context) : undefined,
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
    .orderBy(desc(processes.createdAt), desc(sql`${processes}.rowid`))
    .limit(limit)
    .offset(offset);
}
