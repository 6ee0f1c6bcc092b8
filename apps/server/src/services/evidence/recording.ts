import type { EvidenceExportQuery } from "@ottempera/domain";

import type { EvidenceManifest } from "./format";
import { getPeriod, getPositionBefore } from "./period";
import { appendAuditEvent } from "../../core/auditChain";
import type { WriteContext } from "../../core/context";
import { buildAuditDiff } from "../../core/recordWrites";

/** Audits the export and fixes its range of events. A period that includes today ends with the export's own event. */
export function recordEvidenceExport(
  context: WriteContext,
  { from, to }: EvidenceExportQuery,
  fileName: string,
): EvidenceManifest {
  const { id: orgId, name, timeZone } = context.organization;
  const { startTime, endTime } = getPeriod(from, to, timeZone);
  appendAuditEvent(context, {
    entityType: "organization",
    entityId: orgId,
    entityLabel: fileName,
    action: "export",
    diff: buildAuditDiff({}, { from, to }),
  });
  return {
    formatVersion: 1,
    orgId,
    organizationName: name,
    from,
    to,
    exportedAt: context.now.toISOString(),
    start: getPositionBefore(context, startTime),
    head: getPositionBefore(context, endTime),
  };
}
