import { ApiError, listAncestorUnitIds, MAX_UNIT_DEPTH, type CreateUnitRequest, type OrgUnit } from "@ottempera/domain";

import type { AuditedContext } from "../core/context";
import { getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { insertRecord } from "../core/recordWrites";

export function createUnit(context: AuditedContext, request: CreateUnitRequest): OrgUnit {
  const parent = getUnarchivedRecord(context, "units", request.parentId);
  const depth = listAncestorUnitIds(listRecords(context, "units"), parent.id).length + 1;
  if (depth > MAX_UNIT_DEPTH) {
    throw new ApiError("unit_too_deep", `depth=${depth} exceeds ${MAX_UNIT_DEPTH}`, { maxDepth: MAX_UNIT_DEPTH });
  }
  return insertRecord(context, "units", request);
}
