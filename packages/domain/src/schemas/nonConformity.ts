import { z } from "zod";

import {
  baseRecordSchema,
  calendarDateSchema,
  idSchema,
  requiredTextSchema,
  timestampInputSchema,
  timestampSchema,
  versionedRequestSchema,
} from "./common";

const nonConformityStatusSchema = z.enum(["open", "closed"]);
export type NonConformityStatus = z.infer<typeof nonConformityStatusSchema>;

export const severitySchema = z.enum(["low", "medium", "high"]);
export type Severity = z.infer<typeof severitySchema>;

export const disciplinaryOutcomeSchema = z.enum(["sanction_applied", "no_action"]);
export type DisciplinaryOutcome = z.infer<typeof disciplinaryOutcomeSchema>;

export const nonConformitySchema = baseRecordSchema.extend({
  /** Such as `NC-2027-0042`. Null on the device until the server assigns it. */
  reference: z.string().nullable(),
  activityId: idSchema.nullable(),
  surveyId: idSchema.nullable(),
  processId: idSchema.nullable(),
  siteId: idSchema.nullable(),
  assetId: idSchema.nullable(),
  description: requiredTextSchema,
  severity: severitySchema,
  status: nonConformityStatusSchema,
  openedAt: timestampSchema,
  openedBy: idSchema,
  assigneeId: idSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  correctiveAction: requiredTextSchema.nullable(),
  correctiveActionBy: idSchema.nullable(),
  correctiveActionAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  closedBy: idSchema.nullable(),
  /** True when the member who recorded the corrective action also closed it, because nobody else qualified. */
  isSelfClosed: z.boolean(),
  /** A violation of the organization's model, Decree 231/2001 art. 6(2)(e). */
  isModelViolation: z.boolean(),
  disciplinaryOutcome: disciplinaryOutcomeSchema.nullable(),
  disciplinaryNote: requiredTextSchema.nullable(),
});
export type NonConformity = z.infer<typeof nonConformitySchema>;

const editableFieldsSchema = nonConformitySchema
  .pick({ description: true, severity: true, assigneeId: true, dueDate: true, processId: true, isModelViolation: true })
  .partial();

/** A survey implies its asset and activity, an activity its process, and an asset its site. */
export const createNonConformitySchema = editableFieldsSchema.required({ description: true }).extend({
  ...nonConformitySchema.pick({ activityId: true, surveyId: true, siteId: true, assetId: true }).partial().shape,
  id: idSchema,
  /** Device time, capped at the time of receipt. */
  openedAt: timestampInputSchema.optional(),
});
export type CreateNonConformityRequest = z.infer<typeof createNonConformitySchema>;

const updateNonConformitySchema = versionedRequestSchema.extend({
  ...editableFieldsSchema.shape,
  correctiveAction: requiredTextSchema.optional(),
});
export type UpdateNonConformityRequest = z.infer<typeof updateNonConformitySchema>;

/** A violation of the model requires both disciplinary fields, and any other non-conformity accepts neither. */
export const closeNonConformitySchema = versionedRequestSchema.extend({
  disciplinaryOutcome: disciplinaryOutcomeSchema.optional(),
  disciplinaryNote: requiredTextSchema.optional(),
});
export type CloseNonConformityRequest = z.infer<typeof closeNonConformitySchema>;

/** What the API accepts: `status: "closed"` closes the non-conformity, without a disciplinary decision. */
export const patchNonConformitySchema = updateNonConformitySchema.extend({
  status: nonConformityStatusSchema.optional(),
});
export type PatchNonConformityRequest = z.infer<typeof patchNonConformitySchema>;
