import type { Activity, Attachment, Survey } from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { isInList } from "../../database/conditions";
import { activities, attachments, surveys } from "../../database/schema";
import type { QueryContext } from "../context";
import { findRecord, getRecord, listRecords } from "../records";
import type { AssetSummary } from "./list";

export interface AssetDetail extends AssetSummary {
  cachedSurveys: Survey[];
  cachedPhotos: Attachment[];
  /** The unfinished rounds of the asset's category at its site. */
  rounds: Activity[];
}

export async function getAssetDetail(context: QueryContext, assetId: string): Promise<AssetDetail> {
  const asset = await getRecord(context, "assets", assetId);
  const cachedSurveys = await listRecords(context, "surveys", eq(surveys.assetId, assetId));
  const surveyIds = cachedSurveys.map((survey) => survey.id);
  const isOpenRound = and(
    eq(activities.siteId, asset.siteId),
    eq(activities.isFinished, false),
    eq(activities.assetCategory, asset.category),
  );
  return {
    asset,
    site: await findRecord(context, "sites", asset.siteId),
    cachedSurveys,
    cachedPhotos: await listRecords(context, "attachments", isInList(attachments.ownerId, surveyIds)),
    rounds: asset.archivedAt === null ? await listRecords(context, "activities", isOpenRound) : [],
  };
}
