import type { Asset, Condition, CreateSurveyRequest, Member, Survey, SurveyResult, Timestamp } from "../../schemas";
import { resolveDeviceTime } from "../deviceTime";
import type { NewRecord, RecordChanges } from "../records";

/** Returns the condition that `result` implies for `asset` when the surveyor names none. */
export function getImpliedCondition(asset: Asset, result: SurveyResult | null | undefined): Condition {
  const isServiceable = asset.condition === "good" || asset.condition === "fair";
  if (result === "passed" && !isServiceable) {
    return "good";
  }
  return result === "failed" && isServiceable ? "poor" : asset.condition;
}

function getSurveyCondition({ condition, result }: CreateSurveyRequest, asset: Asset): Condition {
  return condition === undefined || result === "not_found" ? getImpliedCondition(asset, result) : condition;
}

export function buildNewSurvey(
  context: { now: Date; member: Member },
  request: CreateSurveyRequest,
  asset: Asset,
): NewRecord<Survey> {
  return {
    id: request.id,
    assetId: asset.id,
    surveyorId: context.member.id,
    condition: getSurveyCondition(request, asset),
    notes: request.notes ?? "",
    lat: request.lat ?? null,
    lon: request.lon ?? null,
    takenAt: resolveDeviceTime(request.takenAt, context.now),
    activityId: request.activityId ?? null,
    result: request.result ?? null,
    checklistOutcomes: request.checklistOutcomes ?? [],
  };
}

/**
 * Returns what a new survey changes on its asset, whatever the order of arrival. `conditionObservedAt` is the latest
 * `takenAt` among the surveys that found the asset. On equal times the new survey wins.
 */
export function getSurveyedAssetChanges(
  asset: Asset,
  survey: NewRecord<Survey>,
  conditionObservedAt: Timestamp | null,
): RecordChanges<Asset> {
  const isLatest = survey.takenAt >= (asset.lastSurveyAt ?? "");
  const setsCondition = survey.result !== "not_found" && survey.takenAt >= (conditionObservedAt ?? "");
  return {
    ...(isLatest && { lastSurveyAt: survey.takenAt, lastSurveyId: survey.id }),
    ...(setsCondition && { condition: survey.condition }),
  };
}
