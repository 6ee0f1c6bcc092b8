import {
  assertAssetArchivable,
  assertAssetCodeUnique,
  buildNewAsset,
  getAssetChanges,
  isActivityFinished,
  normalizeAssetCategory,
  type Asset,
  type CreateAssetRequest,
  type NewRecord,
  type UpdateAssetRequest,
} from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import type { AuditedContext } from "../core/context";
import { getEditableRecord } from "../core/editableRecord";
import { getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { getRecordColumns } from "../core/recordTables";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";
import { activities } from "../models";

function assertSiteAcceptsAsset(context: AuditedContext, asset: NewRecord<Asset>): void {
  const site = getUnarchivedRecord(context, "sites", asset.siteId);
  const assetsWithCode = listRecords(context, "assets", { siteId: site.id, normalizedCode: asset.normalizedCode });
  assertAssetCodeUnique(asset, assetsWithCode);
}

/** Activities of disabled modules move too, or they would return at a site that no longer has the asset. */
function moveUnfinishedActivities(context: AuditedContext, asset: Asset, siteId: string): void {
  const isOnAsset = and(eq(activities.siteId, asset.siteId), eq(activities.assetId, asset.id));
  const assetActivities = context.database.select(getRecordColumns(activities)).from(activities).where(isOnAsset).all();
  for (const activity of assetActivities.filter((candidate) => !isActivityFinished(candidate))) {
    updateRecord(context, "activities", activity, { siteId }, { raisesVersion: false });
  }
}

export function createAsset(context: AuditedContext, request: CreateAssetRequest): Asset {
  const asset = buildNewAsset({ ...request, category: normalizeAssetCategory(request.category) }, context.now);
  assertSiteAcceptsAsset(context, asset);
  return insertRecord(context, "assets", asset);
}

export function updateAsset(context: AuditedContext, assetId: string, { version, ...edit }: UpdateAssetRequest): Asset {
  const asset = getEditableRecord(context, "assets", assetId, version);
  const category = normalizeAssetCategory(edit.category ?? asset.category);
  const changes = getAssetChanges(asset, { ...edit, category }, context.now);
  assertSiteAcceptsAsset(context, { ...asset, ...changes });
  if (changes.siteId !== undefined) {
    moveUnfinishedActivities(context, asset, changes.siteId);
  }
  return updateRecord(context, "assets", asset, changes);
}

export function archiveAsset(context: AuditedContext, assetId: string, version: number): Asset {
  const asset = getEditableRecord(context, "assets", assetId, version);
  const assetActivities = listRecords(context, "activities", { siteId: asset.siteId, assetId });
  assertAssetArchivable(asset, assetActivities.filter((activity) => !isActivityFinished(activity)).length);
  return archiveRecord(context, "assets", asset);
}
