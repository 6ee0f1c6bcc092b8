import {
  findRoundExclusion,
  getRoundStartTime,
  isActivityFinished,
  listRoundEntries,
  type Activity,
  type Asset,
  type RoundEntry,
  type RoundExclusion,
  type Survey,
} from "@ottempera/domain";
import { and, eq, or } from "drizzle-orm";

import type { ScannedBarcode } from "../../adapters/camera";
import { isInList } from "../../database/conditions";
import { assets, surveys } from "../../database/schema";
import { listScannedAssets } from "../assets/scanning";
import type { QueryContext, ServerContext } from "../context";
import { listRecords } from "../records";
import { fetchSurveys } from "../surveys/history";

const RESULT_PAGE_SIZE = 200;

type RoundScan =
  { type: "in_round"; entry: RoundEntry } | { type: RoundExclusion | "unknown"; code?: string; siteName?: string };

function listCachedResults(context: QueryContext, round: Activity): Promise<Survey[]> {
  return listRecords(context, "surveys", eq(surveys.activityId, round.id));
}

async function listCandidateAssets(
  { database }: QueryContext,
  { siteId, assetCategory }: Activity,
  results: Survey[],
): Promise<Asset[]> {
  if (siteId === null || assetCategory === null) {
    return [];
  }
  const surveyedAssetIds = results.map((survey) => survey.assetId);
  const isOfCategory = and(eq(assets.siteId, siteId), eq(assets.category, assetCategory));
  const rows = await database
    .select({ asset: assets.record })
    .from(assets)
    .where(or(isOfCategory, isInList(assets.id, surveyedAssetIds)))
    .orderBy(assets.searchText);
  return rows.map((row) => row.asset);
}

/** The cache drops a round's superseded results once the server knows that it is finished. */
export function hasCachedResults(round: Activity): boolean {
  return !isActivityFinished(round) || (round.status === "done" && round.receivedAt === null);
}

/** Returns the round's assets by code; none for an activity that is not a round. */
export async function listCachedRoundEntries(context: QueryContext, round: Activity): Promise<RoundEntry[]> {
  const results = round.assetCategory === null ? [] : await listCachedResults(context, round);
  return listRoundEntries(round, await listCandidateAssets(context, round, results), results);
}

/** Returns the assets that have a result in a finished round. */
export async function fetchRoundEntries(context: ServerContext, round: Activity): Promise<RoundEntry[]> {
  const results: Survey[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchSurveys(context, { activityId: round.id, limit: RESULT_PAGE_SIZE, cursor });
    results.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const entries = listRoundEntries(round, await listCandidateAssets(context, round, results), results);
  return entries.filter((entry) => entry.survey !== null);
}

/** Returns the round's entry for `barcode`, or why there is none. */
export async function resolveRoundScan(
  context: QueryContext,
  round: Activity,
  barcode: ScannedBarcode,
): Promise<RoundScan> {
  const matches = await listScannedAssets(context, barcode);
  const results = await listCachedResults(context, round);
  const matchedAssets = matches.map((match) => match.asset);
  const [entry] = listRoundEntries(round, matchedAssets, results);
  if (entry) {
    return { type: "in_round", entry };
  }
  const match = matches.find(({ asset }) => asset.siteId === round.siteId) ?? matches[0];
  const exclusion = match && findRoundExclusion(round, match.asset, getRoundStartTime(round, results));
  return { type: exclusion ?? "unknown", code: match?.asset.code, siteName: match?.site?.name };
}
