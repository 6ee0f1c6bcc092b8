import { getRootUnit, hasPermission } from "@ottempera/domain";

import type { IndexKey, RecordIndex } from "./recordIndex";
import type { OrganizationContext } from "../../../core/context";
import { generateRecordId } from "../../../core/recordId";
import { getLinkedRecord, listRecords } from "../../../core/recordQueries";
import { createUnit } from "../../units";
import { CellError } from "../cells/values";
import type { RowContext } from "../importer";
import { iterateRecords } from "../storedRecords";

/** More units than this mean that the wrong column was mapped. */
const MAX_UNIT_COUNT = 1000;

function getUnitPath(context: OrganizationContext, unitId: string): string[] {
  const { name, parentId } = getLinkedRecord(context, "units", unitId);
  return parentId === null ? [name] : [...getUnitPath(context, parentId), name];
}

/** Returns the path below the root, such as `Production > Maintenance`, or the name of the root itself. */
export function formatUnit(context: OrganizationContext, unitId: string): string {
  const path = getUnitPath(context, unitId);
  return path.slice(path.length > 1 ? 1 : 0).join(" > ");
}

function buildUnitKey(path: string[]): IndexKey {
  return ["unit", path.join(" > ")];
}

/** A unit is found by its name, preceded by any number of its ancestors. */
function listUnitKeys(context: OrganizationContext, unitId: string): IndexKey[] {
  return getUnitPath(context, unitId).map((_, depth, path) => buildUnitKey(path.slice(depth)));
}

export async function indexUnits(context: OrganizationContext, index: RecordIndex): Promise<void> {
  for await (const { id } of iterateRecords(context, "units")) {
    index.addId(id, [buildUnitKey([id]), ...listUnitKeys(context, id)]);
  }
}

function createNamedUnit(context: RowContext, path: string[]): string {
  if (!hasPermission(context.member.role, "organization.write")) {
    throw new CellError(
      "unitId",
      "import_unit_forbidden",
      `unit does not exist, and role=${context.member.role} cannot create one`,
    );
  }
  const units = listRecords(context, "units");
  if (units.length >= MAX_UNIT_COUNT) {
    throw new CellError("unitId", "import_too_many_units", `an import does not add units beyond ${MAX_UNIT_COUNT}`);
  }
  const parentId = path.length > 1 ? getOrCreateUnitId(context, path.slice(0, -1)) : getRootUnit(units).id;
  const { id } = createUnit(context, { id: generateRecordId(), parentId, name: String(path.at(-1)) });
  context.effects.indexEntries.push({ id, keys: listUnitKeys(context, id) });
  context.effects.newRecords.push({ collection: "units", name: formatUnit(context, id) });
  return id;
}

/** Of several units that `path` matches, only `currentUnitId` is accepted. */
export function getOrCreateUnitId(context: RowContext, path: string[], currentUnitId?: string): string {
  const unitIds = context.index.listIds(buildUnitKey(path));
  if (currentUnitId !== undefined && unitIds.includes(currentUnitId)) {
    return currentUnitId;
  }
  if (unitIds.length > 1) {
    throw new CellError("unitId", "import_value_ambiguous", `${unitIds.length} units match; write "Parent > Unit"`);
  }
  return unitIds[0] ?? createNamedUnit(context, path);
}
