import { appendAuditEvent } from "../../core/auditChain";
import type { AuditedContext } from "../../core/context";
import { buildAuditDiff } from "../../core/recordWrites";

/** Audits the import or export of a file. It concerns no single record, so the event belongs to the organization. */
export function appendFileEvent(
  context: AuditedContext,
  action: "import" | "export",
  fileName: string,
  details: object,
): number {
  return appendAuditEvent(context, {
    entityType: "organization",
    entityId: context.organization.id,
    entityLabel: fileName,
    action,
    diff: buildAuditDiff({}, details),
  });
}
