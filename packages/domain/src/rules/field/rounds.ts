// An inspection round is an activity that covers the assets of one category at one site. Its results are surveys.
import { ApiError, type Activity, type Asset, type Survey, type Timestamp } from "../../schemas";

export type RoundExclusion = "archived" | "other_site" | "other_category" | "registered_later";

export interface RoundEntry {
  asset: Asset;
  /** The asset's latest result in the round. */
  survey: Survey | null;
}

/** Returns the time of the first result, or null without one. No device clock can date it before the round existed. */
export function getRoundStartTime(round: Activity, results: Survey[]): Timestamp | null {
  const [firstTakenAt] = results.map((survey) => survey.takenAt).sort();
  if (firstTakenAt === undefined) {
    return null;
  }
  return firstTakenAt > round.createdAt ? firstTakenAt : round.createdAt;
}

/** Returns why `round` requires no result for `asset`, or null when it requires one. */
export function findRoundExclusion(round: Activity, asset: Asset, startTime: Timestamp | null): RoundExclusion | null {
  if (asset.archivedAt !== null) {
    return "archived";
  }
  if (asset.siteId !== round.siteId) {
    return "other_site";
  }
  if (asset.category !== round.assetCategory) {
    return "other_category";
  }
  return startTime !== null && asset.registeredAt > startTime ? "registered_later" : null;
}

/**
 * Returns the round's assets among `assets`, in their order: those that require a result, and those that have one even
 * if they were archived or moved since.
 */
export function listRoundEntries(round: Activity, assets: Asset[], results: Survey[]): RoundEntry[] {
  const lastSurveyIds = new Set(assets.map((asset) => asset.lastSurveyId));
  const surveyByAssetId = new Map<string, Survey>();
  for (const survey of results) {
    // `lastSurveyId` breaks a tie between equal times.
    if (lastSurveyIds.has(survey.id) || survey.takenAt > (surveyByAssetId.get(survey.assetId)?.takenAt ?? "")) {
      surveyByAssetId.set(survey.assetId, survey);
    }
  }
  const startTime = getRoundStartTime(round, results);
  return assets
    .map((asset) => ({ asset, survey: surveyByAssetId.get(asset.id) ?? null }))
    .filter(({ asset, survey }) => survey !== null || findRoundExclusion(round, asset, startTime) === null);
}

export function countRemainingAssets(entries: RoundEntry[]): number {
  return entries.filter((entry) => entry.survey === null).length;
}

/** An asset that changed site or category during the round is accepted: an offline device still has it in the round. */
export function assertRoundAcceptsAsset(round: Activity, asset: Asset): void {
  const isMatch = asset.siteId === round.siteId && asset.category === round.assetCategory;
  const hasChangedDuringRound = asset.version > 1 && asset.registeredAt >= round.createdAt;
  if (round.assetCategory === null || !(isMatch || hasChangedDuringRound)) {
    const message = `activityId=${round.id} is not a round of category=${asset.category} at siteId=${asset.siteId}`;
    throw new ApiError("asset_not_in_round", message, { code: asset.code });
  }
}

export function buildPassedOutcomes(round: Activity): Survey["checklistOutcomes"] {
  return round.checklistItems.map(({ id, text }) => ({ id, text, outcome: "passed" }));
}
