import { ApiError, type EvidenceExportQuery } from "@ottempera/domain";
import { and, count, eq, gte, lt, sql } from "drizzle-orm";

import type { EvidenceManifest } from "./format";
import { getPeriod, getPositionBefore, type Period } from "./period";
import type { WriteContext } from "../../core/context";
import { auditEvents } from "../../models";
import { appendFileEvent } from "../audit/fileEvents";

/** A ZIP ends with a directory of its entries, which stays in memory until then. */
const MAX_UPLOAD_COUNT = 20_000;

function assertUploadCount({ database, organization }: WriteContext, { from, to, startTime, endTime }: Period): void {
  const isUpload = and(
    eq(auditEvents.orgId, organization.id),
    eq(auditEvents.entityType, "attachment"),
    // The unary plus keeps the planner on the entity type index, which answers without reading rows.
    sql`+${auditEvents.action} = 'create'`,
    gte(auditEvents.at, startTime),
    lt(auditEvents.at, endTime),
  );
  const fileCount = database.select({ fileCount: count() }).from(auditEvents).where(isUpload).get()?.fileCount ?? 0;
  if (fileCount > MAX_UPLOAD_COUNT) {
    throw new ApiError(
      "evidence_period_too_long",
      `from=${from} to=${to} has fileCount=${fileCount}, over ${MAX_UPLOAD_COUNT}; export shorter periods`,
      { fileCount, maxFileCount: MAX_UPLOAD_COUNT },
    );
  }
}

/** Audits the export and fixes its range of events. A period that includes today ends with the export's own event. */
export function recordEvidenceExport(
  context: WriteContext,
  { from, to }: EvidenceExportQuery,
  fileName: string,
): EvidenceManifest {
  const { id: orgId, name, timeZone } = context.organization;
  const period = getPeriod(from, to, timeZone);
  assertUploadCount(context, period);
  appendFileEvent(context, "export", fileName, { from, to });
  return {
    formatVersion: 1,
    orgId,
    organizationName: name,
    from,
    to,
    exportedAt: context.now.toISOString(),
    start: getPositionBefore(context, period.startTime),
    head: getPositionBefore(context, period.endTime),
  };
}
