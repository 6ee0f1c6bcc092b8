import {
  buildNextOccurrence,
  findLatestCertificate,
  findObligation,
  isCertificateObligation,
  type Activity,
  type Process,
} from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { getLinkedRecord } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";

/** A series ends with its process, site or asset. */
function hasArchivedParent(context: AuditedContext, process: Process, { siteId, assetId }: Activity): boolean {
  const parents = [
    process,
    siteId === null ? null : getLinkedRecord(context, "sites", siteId),
    assetId === null ? null : getLinkedRecord(context, "assets", assetId),
  ];
  return parents.some((parent) => parent?.archivedAt);
}

export function createNextOccurrence(context: AuditedContext, finishedActivity: Activity): void {
  const { timeZone } = context.organization;
  const process = getLinkedRecord(context, "processes", finishedActivity.processId);
  const nextOccurrence = buildNextOccurrence(finishedActivity, generateRecordId(), timeZone);
  if (nextOccurrence && !hasArchivedParent(context, process, finishedActivity)) {
    const obligation = findObligation(process.obligationKey);
    const previousCertificate =
      obligation && isCertificateObligation(obligation) ? findLatestCertificate(finishedActivity, timeZone) : null;
    insertRecord(context, "activities", { ...nextOccurrence, previousCertificate });
  }
}
