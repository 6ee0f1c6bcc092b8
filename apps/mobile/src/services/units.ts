import {
  assertValidUnitParent,
  getChangedFields,
  getRootUnit,
  listSubtreeUnitIds,
  listUnitDeletionBlockers,
  type CreateUnitRequest,
  type OrgUnit,
  type UnitContents,
  type UpdateUnitRequest,
} from "@ottempera/domain";
import { count, isNull } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { CommandContext, QueryContext } from "./context";
import { listRecords } from "./records";
import { members, sites, units } from "../database/schema";
import { matchSearch } from "../database/search";
import { enqueueCreate, enqueueUpdate } from "../sync/enqueue";

export interface UnitNode extends UnitContents {
  unit: OrgUnit;
  /** 0 for the root unit. */
  depth: number;
}

async function countByUnit(
  { database }: QueryContext,
  table: typeof members | typeof sites | typeof units,
  unitId: SQLiteColumn,
): Promise<Map<unknown, number>> {
  const rows = await database
    .select({ unitId, rowCount: count() })
    .from(table)
    .where(isNull(table.archivedAt))
    .groupBy(unitId);
  return new Map(rows.map((row) => [row.unitId, row.rowCount]));
}

async function createContentCounter(context: QueryContext): Promise<(unitId: string) => UnitContents> {
  const childCounts = await countByUnit(context, units, units.parentId);
  const memberCounts = await countByUnit(context, members, members.unitId);
  const siteCounts = await countByUnit(context, sites, sites.unitId);
  return (unitId) => ({
    childCount: childCounts.get(unitId) ?? 0,
    memberCount: memberCounts.get(unitId) ?? 0,
    siteCount: siteCounts.get(unitId) ?? 0,
  });
}

/** Returns the units that match `search`, depth first, with siblings by name. */
export async function listUnitTree(context: QueryContext, search?: string): Promise<UnitNode[]> {
  const allUnits = await listRecords(context, "units");
  const matchingUnits = search ? await listRecords(context, "units", matchSearch(units, search)) : allUnits;
  const matchingIds = new Set(matchingUnits.map(({ id }) => id));
  const countContents = await createContentCounter(context);
  const rootId = getRootUnit(allUnits).id;
  const connectedIds = new Set(listSubtreeUnitIds(allUnits, rootId));

  // A change that the server refused can leave a unit in a cycle or below a deleted one; it is listed below the root.
  function listNodes(parentId: string | null, depth: number): UnitNode[] {
    return allUnits
      .filter((unit) => (connectedIds.has(unit.id) ? unit.parentId : rootId) === parentId)
      .flatMap((unit) => [{ unit, depth, ...countContents(unit.id) }, ...listNodes(unit.id, depth + 1)]);
  }

  return listNodes(null, 0).filter(({ unit }) => matchingIds.has(unit.id));
}

export async function createUnit(context: CommandContext, fields: Omit<CreateUnitRequest, "id">): Promise<OrgUnit> {
  const body = { ...fields, id: context.adapters.system.generateId() };
  assertValidUnitParent(await listRecords(context, "units"), body.id, body.parentId);
  return enqueueCreate(context, "units", { label: body.name, path: "/units", body, newRecord: body });
}

export async function updateUnit(
  context: CommandContext,
  unit: OrgUnit,
  edit: Omit<UpdateUnitRequest, "version">,
): Promise<void> {
  const changedFields = getChangedFields(unit, edit);
  if (changedFields.parentId) {
    assertValidUnitParent(await listRecords(context, "units"), unit.id, changedFields.parentId);
  }
  await enqueueUpdate(context, "units", unit, {
    action: "update",
    label: unit.name,
    path: `/units/${unit.id}`,
    body: changedFields,
    changedFields,
  });
}

export async function archiveUnit(context: CommandContext, unit: OrgUnit): Promise<void> {
  const countContents = await createContentCounter(context);
  const [blocker] = listUnitDeletionBlockers(unit, countContents(unit.id));
  if (blocker) {
    throw blocker;
  }
  await enqueueUpdate(context, "units", unit, { action: "archive", label: unit.name, path: `/units/${unit.id}` });
}
