// What the supervisory body receives, Decree 231/2001 art. 6(2)(d): the feed and the evidence export.
import { z } from "zod";

import { auditEventSchema } from "./auditEvent";
import { calendarDateSchema, languageSchema, pageQuerySchema } from "./common";

export const supervisoryKindSchema = z.enum([
  "self_approval_refused",
  "over_limit_approval_refused",
  "approval_rejected",
  "high_risk_overdue",
  "obligation_cancelled",
  "obligation_postponed",
  "on_time_by_device_clock",
  "severe_non_conformity",
  "self_closed_non_conformity",
  "model_violation",
  "role_changed",
  "limit_changed",
  "module_changed",
  "offense_mapping_changed",
  "process_downgraded",
  "auditor_deactivated",
]);
export type SupervisoryKind = z.infer<typeof supervisoryKindSchema>;

/** An audit event with the reasons, one or more, for which it is reported. */
export const supervisoryEventSchema = auditEventSchema.extend({ kinds: z.array(supervisoryKindSchema) });
export type SupervisoryEvent = z.infer<typeof supervisoryEventSchema>;

export const listSupervisoryEventsSchema = pageQuerySchema.extend({ kind: supervisoryKindSchema.optional() });
export type ListSupervisoryEventsQuery = z.infer<typeof listSupervisoryEventsSchema>;

/** Both dates are included, on the calendar of the organization's time zone. */
export const evidenceExportSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema, language: languageSchema.optional() })
  .refine(({ from, to }) => from <= to, { error: "to must not precede from", path: ["to"] });
export type EvidenceExportQuery = z.infer<typeof evidenceExportSchema>;

export function getEvidenceFileName({ from, to }: EvidenceExportQuery): string {
  return `ottempera-231_${from}_${to}.zip`;
}
