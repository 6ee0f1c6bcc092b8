import { z } from "zod";

import { checklistItemSchema, intervalMonthsSchema, recurrenceSchema } from "./activity";
import { baseRecordSchema, idSchema, keySchema, textSchema, titleSchema, versionedRequestSchema } from "./common";
import { MAX_CHECKLIST_ITEMS } from "./limits";
import { processStepSchema, processStepsInputSchema, processTypeSchema, riskLevelSchema } from "./process";

export const MAX_TEMPLATE_ACTIVITIES = 50;

export const templateActivitySchema = z.object({
  title: titleSchema,
  /** Days from the creation of the process to the first due date. */
  dueInDays: z.int().min(0).max(3650),
  recurrence: recurrenceSchema.default("none"),
  intervalMonths: intervalMonthsSchema.nullable().default(null),
  requiresEvidence: z.boolean().default(false),
  checklistItems: z
    .array(checklistItemSchema.pick({ text: true, mandatory: true }))
    .max(MAX_CHECKLIST_ITEMS)
    .default([]),
});

const editableFieldsSchema = z.object({
  title: titleSchema,
  description: textSchema,
  moduleKey: keySchema,
  type: processTypeSchema,
  riskLevel: riskLevelSchema,
  steps: processStepsInputSchema,
  activities: z.array(templateActivitySchema).max(MAX_TEMPLATE_ACTIVITIES),
});

export const processTemplateSchema = baseRecordSchema.extend({
  ...editableFieldsSchema.shape,
  steps: z.array(processStepSchema),
});
export type ProcessTemplate = z.infer<typeof processTemplateSchema>;

export const createProcessTemplateSchema = editableFieldsSchema
  .partial()
  .required({ title: true, type: true })
  .extend({ id: idSchema });
export type CreateProcessTemplateRequest = z.infer<typeof createProcessTemplateSchema>;

export const updateProcessTemplateSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateProcessTemplateRequest = z.infer<typeof updateProcessTemplateSchema>;
