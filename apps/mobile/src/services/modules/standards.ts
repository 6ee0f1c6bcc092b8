import {
  OBLIGATIONS,
  STANDARDS,
  sumComplianceCounts,
  type ComplianceCounts,
  type IsoClause,
  type Process,
} from "@ottempera/domain";
import { and, count, eq, isNull } from "drizzle-orm";

import { nonConformities, processes } from "../../database/schema";
import { getComplianceByProcess } from "../compliance";
import type { QueryContext } from "../context";
import { listRecords } from "../records";

export interface CoverageFigures {
  compliance: ComplianceCounts;
  openNonConformityCount: number;
}

export interface ProcessCoverage extends CoverageFigures {
  process: Process;
}

export interface ClauseCoverage extends IsoClause, CoverageFigures {
  processCount: number;
}

/** Returns the active processes that link to any clause, with their figures. */
async function listLinkedProcesses(context: QueryContext): Promise<ProcessCoverage[]> {
  const isLinked = and(eq(processes.status, "active"), eq(processes.hasIsoClauses, true));
  const complianceByProcessId = await getComplianceByProcess(context, isLinked);
  const countRows = await context.database
    .select({ processId: nonConformities.processId, openCount: count() })
    .from(nonConformities)
    .where(and(eq(nonConformities.status, "open"), isNull(nonConformities.archivedAt)))
    .groupBy(nonConformities.processId);
  const openCountByProcessId = new Map(countRows.map((row) => [row.processId, row.openCount]));
  return (await listRecords(context, "processes", isLinked)).map((process) => ({
    process,
    compliance: complianceByProcessId.get(process.id) ?? { onTimeCount: 0, dueCount: 0 },
    openNonConformityCount: openCountByProcessId.get(process.id) ?? 0,
  }));
}

function filterByClause(linkedProcesses: ProcessCoverage[], { standard, clause }: IsoClause): ProcessCoverage[] {
  return linkedProcesses.filter(({ process }) =>
    process.isoClauses.some((link) => link.standard === standard && link.clause === clause),
  );
}

/** Pads each level to two digits, so that 10.2 sorts after 9.1. */
function getClauseSortKey(clause: string): string {
  return clause.replace(/\d+/g, (level) => level.padStart(2, "0"));
}

export async function listClauseProcesses(context: QueryContext, isoClause: IsoClause): Promise<ProcessCoverage[]> {
  return filterByClause(await listLinkedProcesses(context), isoClause);
}

/** Lists the clauses that an active process or an obligation of an enabled module names, so a gap has its own row. */
export async function listClauseCoverage(context: QueryContext): Promise<ClauseCoverage[]> {
  const linkedProcesses = await listLinkedProcesses(context);
  const obligations = OBLIGATIONS.filter(({ moduleKey }) => context.enabledModuleKeys.includes(moduleKey));
  const links = [...obligations, ...linkedProcesses.map(({ process }) => process)].flatMap(
    ({ isoClauses }) => isoClauses,
  );
  return STANDARDS.flatMap(({ key: standard }) =>
    [...new Set(links.filter((link) => link.standard === standard).map((link) => link.clause))]
      .sort((first, second) => getClauseSortKey(first).localeCompare(getClauseSortKey(second)))
      .map((clause) => {
        const clauseProcesses = filterByClause(linkedProcesses, { standard, clause });
        return {
          standard,
          clause,
          processCount: clauseProcesses.length,
          compliance: sumComplianceCounts(clauseProcesses.map(({ compliance }) => compliance)),
          openNonConformityCount: clauseProcesses.reduce((sum, row) => sum + row.openNonConformityCount, 0),
        };
      }),
  );
}
