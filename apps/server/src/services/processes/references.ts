import { ApiError, findOffenseFamily, STANDARDS, type Process, type RecordChanges } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { getRecord, getUnarchivedRecord } from "../../core/recordQueries";
import { assertModuleEnabled } from "../modules";

function assertCatalogKeys({ offenseKeys = [], isoClauses = [] }: RecordChanges<Process>): void {
  const unknownOffenseKey = offenseKeys.find((key) => !findOffenseFamily(key));
  if (unknownOffenseKey) {
    throw new ApiError("invalid_request", `offenseKey=${unknownOffenseKey} is not in the catalog`);
  }
  const unknownClause = isoClauses.find(({ standard }) => !STANDARDS.some(({ key }) => key === standard));
  if (unknownClause) {
    throw new ApiError("invalid_request", `standard=${unknownClause.standard} is not in the catalog`);
  }
}

/**
 * Checks the keys and ids in `fields`, which belong to a process or a template.
 * A site or asset that `storedProcess` already links to stays valid after it is archived.
 */
export function assertProcessReferences(
  context: AuditedContext,
  fields: RecordChanges<Process>,
  storedProcess?: Process,
): void {
  const { moduleKey, unitId, steps = [], siteIds = [], assetIds = [] } = fields;
  assertCatalogKeys(fields);
  if (moduleKey !== undefined) {
    assertModuleEnabled(context, moduleKey);
  }
  if (unitId !== undefined) {
    getUnarchivedRecord(context, "units", unitId);
  }
  steps.flatMap((step) => step.approverId ?? []).forEach((id) => getRecord(context, "members", id));
  siteIds
    .filter((id) => !storedProcess?.siteIds.includes(id))
    .forEach((id) => getUnarchivedRecord(context, "sites", id));
  assetIds
    .filter((id) => !storedProcess?.assetIds.includes(id))
    .forEach((id) => getUnarchivedRecord(context, "assets", id));
}
