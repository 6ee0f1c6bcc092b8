import { z } from "zod";

import {
  baseRecordSchema,
  calendarDateSchema,
  hasUniqueValues,
  idSchema,
  keySchema,
  nameSchema,
  requiredTextSchema,
} from "./common";
import { MAX_CHECKLIST_ITEMS } from "./limits";

export const MAX_ADOPTION_SUBJECTS = 500;

export const keyParamsSchema = z.object({ key: keySchema });

/** Marks a catalog obligation as not applicable. */
export const obligationExclusionSchema = baseRecordSchema.extend({
  obligationKey: keySchema,
  reason: requiredTextSchema,
});
export type ObligationExclusion = z.infer<typeof obligationExclusionSchema>;

export const createObligationExclusionSchema = obligationExclusionSchema.pick({
  id: true,
  obligationKey: true,
  reason: true,
});
export type CreateObligationExclusionRequest = z.infer<typeof createObligationExclusionSchema>;

const adoptionSubjectSchema = z.object({
  /** Id of the subject's first activity. */
  id: idSchema,
  /** For an obligation per site or per asset. */
  siteId: idSchema.optional(),
  /** For an obligation per unit, person or contractor. */
  subjectName: nameSchema.optional(),
});
export type AdoptionSubject = z.infer<typeof adoptionSubjectSchema>;

const adoptionDateTypeSchema = z.enum(["first_due", "last_completion", "document_expiry"]);
export type AdoptionDateType = z.infer<typeof adoptionDateTypeSchema>;

export const adoptObligationSchema = z.object({
  /** `id` and `ownerId` apply to a new process. An obligation that has a process keeps it. */
  id: idSchema,
  ownerId: idSchema,
  assigneeId: idSchema,
  /** Index in the obligation's `intervalVariants`; required when it has any. */
  variantIndex: z.int().nonnegative().optional(),
  /** What `date` is. */
  dateType: adoptionDateTypeSchema,
  date: calendarDateSchema,
  subjects: z.array(adoptionSubjectSchema).min(1).max(MAX_ADOPTION_SUBJECTS),
  /** In catalog order. A device sends them so that answers recorded offline refer to the stored items. */
  checklistItemIds: z
    .array(idSchema)
    .max(MAX_CHECKLIST_ITEMS)
    .refine(hasUniqueValues, { error: "checklistItemIds must be unique" })
    .optional(),
});
export type AdoptObligationRequest = z.infer<typeof adoptObligationSchema>;
