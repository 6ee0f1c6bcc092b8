import { z } from "zod";

import { checklistItemSchema, intervalMonthsSchema, recurrenceSchema } from "./activity";
import { baseRecordSchema, keySchema, textSchema, titleSchema } from "./common";
import { MAX_CHECKLIST_ITEMS } from "./limits";
import { processStepSchema, processTypeSchema, riskLevelSchema } from "./process";

const templateActivitySchema = z.object({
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

export const processTemplateSchema = baseRecordSchema.extend({
  title: titleSchema,
  description: textSchema,
  moduleKey: keySchema,
  type: processTypeSchema,
  riskLevel: riskLevelSchema,
  steps: z.array(processStepSchema),
  activities: z.array(templateActivitySchema).max(50),
});
export type ProcessTemplate = z.infer<typeof processTemplateSchema>;
