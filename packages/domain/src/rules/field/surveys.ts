import type { Asset, Condition, CreateSurveyRequest, Member, Survey, Timestamp } from "../../schemas";
import { capDeviceTime } from "../calendar";
import type { NewRecord, RecordChanges } from "../records";

function getSurveyCondition({ condition, result }: CreateSurveyRequest, asset: Asset): Condition {
  if (result === "not_found") {
    return asset.condition;
  }
  if (result === "failed") {
    return condition ?? (asset.condition === "out_of_service" ? "out_of_service" : "poor");
  }
  return condition ?? (asset.condition === "fair" ? "fair" : "good");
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
    takenAt: capDeviceTime(request.takenAt, context.now),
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
