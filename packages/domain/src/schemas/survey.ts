import { z } from "zod";

import { checklistOutcomeSchema, checklistItemSchema } from "./activity";
import { conditionSchema } from "./asset";
import { baseRecordSchema, idSchema, latitudeSchema, longitudeSchema, textSchema, timestampSchema } from "./common";
import { MAX_CHECKLIST_ITEMS } from "./limits";

export const surveyResultSchema = z.enum(["passed", "failed", "not_found"]);
export type SurveyResult = z.infer<typeof surveyResultSchema>;

export const surveySchema = baseRecordSchema.extend({
  assetId: idSchema,
  surveyorId: idSchema,
  condition: conditionSchema,
  notes: textSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  takenAt: timestampSchema,
  /** The inspection round that the survey is a result of. */
  activityId: idSchema.nullable(),
  result: surveyResultSchema.nullable(),
  checklistOutcomes: z
    .array(checklistItemSchema.pick({ id: true, text: true }).extend({ outcome: checklistOutcomeSchema }))
    .max(MAX_CHECKLIST_ITEMS),
});
export type Survey = z.infer<typeof surveySchema>;
