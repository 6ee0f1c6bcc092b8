import { z } from "zod";

import type { CollectionName } from "./collections";
import { calendarDateSchema, idSchema, languageSchema, pageQuerySchema, timestampSchema } from "./common";

export const ENTITY_TYPE_BY_COLLECTION = {
  organizations: "organization",
  orgModules: "module",
  units: "unit",
  members: "member",
  processTemplates: "process_template",
  processes: "process",
  activities: "activity",
  approvalRequests: "approval_request",
  delegations: "delegation",
  sites: "site",
  assets: "asset",
  surveys: "survey",
  attachments: "attachment",
  nonConformities: "non_conformity",
  obligationExclusions: "obligation_exclusion",
  offenseExclusions: "offense_exclusion",
  modelVersions: "model_version",
  modelAcknowledgements: "model_acknowledgement",
} as const satisfies Record<CollectionName, string>;

export const entityTypeSchema = z.enum(ENTITY_TYPE_BY_COLLECTION);
export type EntityType = z.infer<typeof entityTypeSchema>;

export const auditActionSchema = z.enum([
  "create",
  "update",
  "archive",
  "complete",
  "cancel",
  "mark_overdue",
  "submit",
  "approve",
  "reject",
  "withdraw",
  "reassign",
  "refuse_self_approval",
  "refuse_over_limit_approval",
  "close",
  "resend_invitation",
  "import",
  "export",
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditDiffSchema = z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() }));
export type AuditDiff = z.infer<typeof auditDiffSchema>;

export const auditEventSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Position in the organization's chain, from 1, without gaps. */
  sequence: z.int().positive(),
  /** A member id; null for the system. */
  actorId: idSchema.nullable(),
  entityType: entityTypeSchema,
  entityId: idSchema,
  /** The record's readable name when the event was written. */
  entityLabel: z.string(),
  action: auditActionSchema,
  diff: auditDiffSchema,
  at: timestampSchema,
  hash: z.string(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditFilterSchema = z
  .object({
    actorId: idSchema,
    entityType: entityTypeSchema,
    /** Matches the events of the record and of its attachments. */
    entityId: idSchema,
    action: auditActionSchema,
    /** Both dates are inclusive, on the calendar of the organization's time zone. */
    from: calendarDateSchema,
    to: calendarDateSchema,
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const listAuditEventsSchema = pageQuerySchema.extend(auditFilterSchema.shape);
export type ListAuditEventsQuery = z.infer<typeof listAuditEventsSchema>;

export const exportAuditEventsSchema = auditFilterSchema.extend({ language: languageSchema.optional() });

export const AUDIT_EXPORT_FILE_NAMES = { en: "audit-log.csv", it: "registro-di-audit.csv" };

export const auditVerificationSchema = z.object({
  isChainValid: z.boolean(),
  eventCount: z.int(),
  headHash: z.string(),
});
export type AuditVerification = z.infer<typeof auditVerificationSchema>;
