// Events about a file as a whole. Each imported record also has its own event.
import type { AuditAction, ImportResult } from "@ottempera/domain";

import { appendAuditEvent } from "../../core/auditChain";
import type { WriteContext } from "../../core/context";
import { buildAuditDiff } from "../../core/recordWrites";

function appendFileEvent(context: WriteContext, action: AuditAction, fileName: string, details: object): void {
  const diff = buildAuditDiff({}, details);
  appendAuditEvent(context, {
    entityType: "organization",
    entityId: context.organization.id,
    entityLabel: fileName,
    action,
    diff,
  });
}

/** An import that changed nothing leaves no event. */
export function recordImport(
  context: WriteContext,
  fileName: string,
  { createdCount, updatedCount }: ImportResult,
): void {
  if (createdCount + updatedCount > 0) {
    appendFileEvent(context, "import", fileName, { createdCount, updatedCount });
  }
}

export function recordExport(context: WriteContext, fileName: string): void {
  appendFileEvent(context, "export", fileName, {});
}
