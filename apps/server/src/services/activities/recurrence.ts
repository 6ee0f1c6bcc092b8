import { buildNextOccurrence, type Activity } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { getLinkedRecord } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";

/** A series ends with its process, site or asset. */
function hasArchivedParent(context: AuditedContext, { processId, siteId, assetId }: Activity): boolean {
  const parents = [
    getLinkedRecord(context, "processes", processId),
    siteId === null ? null : getLinkedRecord(context, "sites", siteId),
    assetId === null ? null : getLinkedRecord(context, "assets", assetId),
  ];
  return parents.some((parent) => parent?.archivedAt);
}

export function createNextOccurrence(context: AuditedContext, finishedActivity: Activity): void {
  const nextOccurrence = buildNextOccurrence(finishedActivity, generateRecordId(), context.organization.timeZone);
  if (nextOccurrence && !hasArchivedParent(context, finishedActivity)) {
    insertRecord(context, "activities", nextOccurrence);
  }
}
