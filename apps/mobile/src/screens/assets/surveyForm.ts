import {
  buildPassedOutcomes,
  getImpliedCondition,
  surveyResultSchema,
  surveySchema,
  type Activity,
  type Asset,
  type Survey,
} from "@ottempera/domain";
import { z } from "zod";

import type { StoredFile } from "../../adapters/files";
import type { Coordinates } from "../../adapters/location";
import { withMessage } from "../../locales/validation";
import type { CommandContext } from "../../services/context";
import { recordRoundResult } from "../../services/rounds/commands";
import { createSurvey } from "../../services/surveys/commands";

export const inspectedResultSchema = surveyResultSchema.exclude(["not_found"]);
export type InspectedResult = z.infer<typeof inspectedResultSchema>;

function hasFailedItem({ checklistOutcomes }: Pick<Survey, "checklistOutcomes">): boolean {
  return checklistOutcomes.some(({ outcome }) => outcome === "failed");
}

export const surveyFormSchema = surveySchema
  .pick({ assetId: true, activityId: true, condition: true, notes: true, checklistOutcomes: true })
  .extend({ result: inspectedResultSchema.nullable(), photos: z.array(z.custom<StoredFile>()) })
  .refine(
    (values) => values.result !== "passed" || !hasFailedItem(values),
    withMessage("field.survey.passedWithFailedItem", "result"),
  )
  .refine(
    (values) => values.result !== "failed" || hasFailedItem(values) || values.notes,
    withMessage("field.survey.causeRequired", "notes"),
  );

export type SurveyFormValues = z.infer<typeof surveyFormSchema>;

export interface SurveySubject {
  asset: Asset;
  round: Activity | null;
  result: InspectedResult | null;
}

/** Outside a round no condition is preselected, so the record holds what the surveyor chose. */
export function getDefaultValues({ asset, round, result }: SurveySubject): Partial<SurveyFormValues> {
  return {
    assetId: asset.id,
    activityId: round?.id ?? null,
    result,
    condition: round ? getImpliedCondition(asset, result) : undefined,
    checklistOutcomes: round ? buildPassedOutcomes(round) : [],
    notes: "",
    photos: [],
  };
}

export function saveSurveyForm(
  context: CommandContext,
  { photos, activityId, result, ...fields }: SurveyFormValues,
  coordinates: Coordinates | null,
): Promise<Survey> {
  return activityId && result
    ? recordRoundResult(context, { ...fields, ...coordinates, activityId, result }, photos)
    : createSurvey(context, { ...fields, ...coordinates }, photos);
}
