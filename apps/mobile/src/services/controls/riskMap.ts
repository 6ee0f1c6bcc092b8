import {
  assertOffenseExcludable,
  buildRiskMap,
  getRiskMapEntry,
  OFFENSE_FAMILIES,
  type OffenseExclusion,
  type OffenseFamily,
  type RiskLevel,
  type RiskMapEntry,
} from "@ottempera/domain";
import { countDistinct, isNull, sql } from "drizzle-orm";

import { processes } from "../../database/schema";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import type { CommandContext, QueryContext } from "../context";
import { listRecords } from "../records";

export async function getRiskMap(context: QueryContext): Promise<RiskMapEntry[]> {
  const offenseKey = sql<string>`offense.value`;
  const riskLevel = sql<RiskLevel>`${processes.riskLevel}`;
  const processCounts = await context.database
    .select({ offenseKey, riskLevel, processCount: countDistinct(processes.id) })
    .from(processes)
    .crossJoin(sql`json_each(${processes.offenseKeys}) as offense`)
    .where(isNull(processes.archivedAt))
    .groupBy(offenseKey, riskLevel);
  return buildRiskMap(OFFENSE_FAMILIES, processCounts, await listRecords(context, "offenseExclusions"));
}

export async function getOffenseEntry(context: QueryContext, offenseKey: string): Promise<RiskMapEntry> {
  return getRiskMapEntry(await getRiskMap(context), offenseKey);
}

export async function excludeOffenseFamily(context: CommandContext, offenseKey: string, reason: string): Promise<void> {
  const entry = await getOffenseEntry(context, offenseKey);
  assertOffenseExcludable(entry);
  const body = { id: context.adapters.system.generateId(), offenseKey, reason };
  await enqueueCreate(context, "offenseExclusions", {
    label: entry.family.legalReference,
    path: "/offense-exclusions",
    body,
    newRecord: body,
  });
}

export function revokeOffenseExclusion(
  context: CommandContext,
  family: OffenseFamily,
  exclusion: OffenseExclusion,
): Promise<void> {
  return enqueueUpdate(context, "offenseExclusions", exclusion, {
    action: "archive",
    label: family.legalReference,
    path: `/offense-exclusions/${exclusion.id}`,
  });
}
