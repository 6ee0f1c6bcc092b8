// The layout of an evidence export. External verifiers depend on it: see docs/developer/audit-trail.md.
import { calendarDateSchema, idSchema, timestampSchema, type Attachment, type AuditDiff } from "@ottempera/domain";
import { z } from "zod";

import type { AuditEventRow } from "../../models";

export const MANIFEST_PATH = "manifest.json";
export const EVENTS_PATH = "audit-events.jsonl";
export const CHECKSUMS_PATH = "SHA256SUMS";

const MAX_FILE_NAME_LENGTH = 60;

const positionSchema = z.object({ sequence: z.int().nonnegative(), hash: z.hash("sha256") });

export const manifestSchema = z.object({
  formatVersion: z.literal(1),
  orgId: idSchema,
  organizationName: z.string(),
  from: calendarDateSchema,
  to: calendarDateSchema,
  exportedAt: timestampSchema,
  /** The last event before the period, which the first exported event chains to. */
  start: positionSchema,
  /** The last exported event; equal to `start` when the period has none. */
  head: positionSchema,
});
export type EvidenceManifest = z.infer<typeof manifestSchema>;

/** The name is plain ASCII, so it extracts on every system and needs no escaping in SHA256SUMS. */
export function getEvidencePath({ id, fileName }: Attachment): string {
  return `evidence/${id}-${fileName.replace(/[^\w.-]|\.$/g, "_").slice(-MAX_FILE_NAME_LENGTH)}`;
}

export function findAttachmentId(path: string): string | undefined {
  return /^evidence\/([\w-]{36})-/.exec(path)?.[1];
}

/** Returns the SHA-256 of the file that `event` added, if it added one. */
export function findUploadedHash({ entityType, action, diff }: AuditEventRow): string | undefined {
  return entityType === "attachment" && action === "create"
    ? String((JSON.parse(diff) as AuditDiff).sha256?.to)
    : undefined;
}

export function isAttachmentRemoval({ entityType, action }: AuditEventRow): boolean {
  return entityType === "attachment" && action === "archive";
}
