// The processes that are exposed to an offense family.
import { and, asc, desc, eq, isNull, ne, sql, type SQL } from "drizzle-orm";

import { members, processes, units } from "../../database/schema";
import type { PageRange, QueryContext } from "../context";
import type { ProcessSummary } from "../processes/list";

/** The SQL form of `requiresDecisionProtocol`. */
const requiresProtocol = and(
  isNull(processes.archivedAt),
  ne(processes.type, "legal_obligation"),
  sql`json_array_length(${processes.offenseKeys}) > 0`,
);

function listSummaries(
  { database }: QueryContext,
  condition: SQL | undefined,
  sortKey: SQL,
  { offset, limit }: PageRange,
): Promise<ProcessSummary[]> {
  return database
    .select({ process: processes.record, owner: members.record, unit: units.record })
    .from(processes)
    .leftJoin(members, eq(members.id, processes.ownerId))
    .leftJoin(units, eq(units.id, processes.unitId))
    .where(condition)
    .orderBy(sortKey, desc(processes.createdAt), processes.id)
    .limit(limit)
    .offset(offset);
}

/** Highest risk first. */
export function listOffenseProcesses(
  context: QueryContext,
  offenseKey: string,
  range: PageRange,
): Promise<ProcessSummary[]> {
  const isLinked = sql`${offenseKey} in (select value from json_each(${processes.offenseKeys}))`;
  const riskRank = sql`case ${processes.riskLevel} when 'high' then 0 when 'medium' then 1 else 2 end`;
  return listSummaries(context, and(isNull(processes.archivedAt), isLinked), riskRank, range);
}

/** Those that still lack their protocol or approval come first. */
export function listProtocolProcesses(context: QueryContext, range: PageRange): Promise<ProcessSummary[]> {
  return listSummaries(context, requiresProtocol, asc(processes.isActive), range);
}

export interface ProtocolCounts {
  totalCount: number;
  /** The server activates such a process only with a written protocol and a passed approval. */
  approvedCount: number;
}

export async function countProtocolProcesses({ database }: QueryContext): Promise<ProtocolCounts> {
  return {
    totalCount: await database.$count(processes, requiresProtocol),
    approvedCount: await database.$count(processes, and(requiresProtocol, eq(processes.status, "active"))),
  };
}
