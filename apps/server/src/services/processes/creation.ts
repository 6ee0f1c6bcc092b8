import { randomUUID } from "node:crypto";

import { buildNewProcess, type CreateProcessRequest, type Process } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { generateReference } from "../../core/counters";
import { getUnarchivedRecord } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";
import { getActiveMember } from "../members/queries";
import { assertModuleEnabled } from "../modules";

/** `obligationKey` names the catalog obligation that the process adopts. */
export function createProcess(
  context: AuditedContext,
  request: CreateProcessRequest,
  obligationKey: string | null = null,
): Process {
  const process = buildNewProcess(context, request, getActiveMember(context, request.ownerId), randomUUID);
  assertModuleEnabled(context, process.moduleKey);
  getUnarchivedRecord(context, "units", process.unitId);
  process.siteIds.forEach((siteId) => getUnarchivedRecord(context, "sites", siteId));
  process.assetIds.forEach((assetId) => getUnarchivedRecord(context, "assets", assetId));
  return insertRecord(context, "processes", { ...process, obligationKey, reference: generateReference(context, "PR") });
}
