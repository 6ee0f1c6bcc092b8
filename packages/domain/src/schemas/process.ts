import { z } from "zod";

import {
  baseRecordSchema,
  centsSchema,
  hasUniqueValues,
  idSchema,
  keySchema,
  nameSchema,
  roleSchema,
  textSchema,
  titleSchema,
  versionedRequestSchema,
} from "./common";
import { MAX_PROCESS_STEPS } from "./limits";

const duplicateError = { error: "values must be unique" };

export const processTypeSchema = z.enum(["administrative", "authorization", "legal_obligation"]);
export type ProcessType = z.infer<typeof processTypeSchema>;

export const processStatusSchema = z.enum(["draft", "pending_approval", "active", "archived"]);
export type ProcessStatus = z.infer<typeof processStatusSchema>;

export const riskLevelSchema = z.enum(["low", "medium", "high"]);
export type RiskLevel = z.infer<typeof riskLevelSchema>;

/** A step is an approval step when it has an `approverRole` or an `approverId`. */
export const processStepSchema = z.object({
  id: idSchema,
  order: z.int().nonnegative(),
  title: titleSchema,
  approverRole: roleSchema.nullable().default(null),
  approverId: idSchema.nullable().default(null),
});
export type ProcessStep = z.infer<typeof processStepSchema>;

export const processStepsInputSchema = z
  .array(processStepSchema.partial({ id: true, order: true }))
  .max(MAX_PROCESS_STEPS)
  .refine((steps) => hasUniqueValues(steps.flatMap((step) => step.id ?? [])), { error: "step ids must be unique" });
export type ProcessStepInput = z.infer<typeof processStepsInputSchema>[number];

export const isoClauseSchema = z.object({ standard: keySchema, clause: z.string().regex(/^\d{1,2}(\.\d{1,2}){0,3}$/) });
export type IsoClause = z.infer<typeof isoClauseSchema>;

const editableFieldsSchema = z.object({
  moduleKey: keySchema,
  type: processTypeSchema,
  title: titleSchema,
  description: textSchema,
  ownerId: idSchema,
  unitId: idSchema,
  riskLevel: riskLevelSchema,
  legalReference: z.string().trim().max(500).nullable(),
  steps: processStepsInputSchema,
  siteIds: z.array(idSchema).max(2000).refine(hasUniqueValues, duplicateError),
  assetIds: z.array(idSchema).max(2000).refine(hasUniqueValues, duplicateError),
  isoClauses: z.array(isoClauseSchema).max(200),
  /** Predicate offense families of Decree 231/2001. */
  offenseKeys: z.array(keySchema).max(100).refine(hasUniqueValues, duplicateError),
  /** The written decision protocol, Decree 231/2001 art. 6(2)(b). */
  protocol: textSchema,
  amountCents: centsSchema.nullable(),
  counterparty: nameSchema.nullable(),
});

export const processSchema = baseRecordSchema.extend({
  ...editableFieldsSchema.shape,
  steps: z.array(processStepSchema),
  status: processStatusSchema,
  /** Such as `PR-2027-0042`. Null on the device until the server assigns it. */
  reference: z.string().nullable(),
  createdBy: idSchema.nullable(),
  templateId: idSchema.nullable(),
  /** The catalog obligation that the process was adopted from. */
  obligationKey: keySchema.nullable(),
});
export type Process = z.infer<typeof processSchema>;

export const createProcessSchema = editableFieldsSchema
  .partial()
  .required({ type: true, title: true, ownerId: true })
  .extend({
    id: idSchema,
    status: processStatusSchema.extract(["draft", "active"]).optional(),
    templateId: idSchema.nullable().optional(),
  });
export type CreateProcessRequest = z.infer<typeof createProcessSchema>;

const updateProcessSchema = versionedRequestSchema.extend({
  ...editableFieldsSchema.partial().shape,
  status: createProcessSchema.shape.status,
});
export type UpdateProcessRequest = z.infer<typeof updateProcessSchema>;

/** What the API accepts: `status: "archived"` archives the process, as DELETE does. */
export const patchProcessSchema = updateProcessSchema.extend({
  status: processStatusSchema.exclude(["pending_approval"]).optional(),
});
export type PatchProcessRequest = z.infer<typeof patchProcessSchema>;
