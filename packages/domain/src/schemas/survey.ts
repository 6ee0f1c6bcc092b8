import { z } from "zod";

import { checklistOutcomeSchema, checklistItemSchema } from "./activity";
import { conditionSchema } from "./asset";
import {
  baseRecordSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  textSchema,
  timestampInputSchema,
  timestampSchema,
} from "./common";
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

export const createSurveySchema = surveySchema
  .pick({ condition: true, notes: true, lat: true, lon: true, activityId: true, result: true, checklistOutcomes: true })
  .partial()
  .extend({ id: idSchema, assetId: idSchema, takenAt: timestampInputSchema.optional() })
  .refine(({ condition, result }) => Boolean(condition ?? result), {
    path: ["condition"],
    error: "condition is required without result",
  })
  .refine(({ activityId, result }) => Boolean(activityId) === Boolean(result), {
    path: ["result"],
    error: "result and activityId must be given together",
  })
  .refine(
    ({ result, checklistOutcomes = [] }) =>
      result === "failed" || checklistOutcomes.every(({ outcome }) => outcome !== "failed"),
    { path: ["result"], error: "a failed checklist outcome requires result=failed" },
  );
export type CreateSurveyRequest = z.infer<typeof createSurveySchema>;

export const listSurveysSchema = pageQuerySchema.extend({
  assetId: idSchema.optional(),
  activityId: idSchema.optional(),
});
export type ListSurveysQuery = z.infer<typeof listSurveysSchema>;
