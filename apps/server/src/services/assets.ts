import {
  assertAssetArchivable,
  assertAssetCodeUnique,
  assertCurrentVersion,
  assertNotArchived,
  buildNewAsset,
  getAssetChanges,
  isActivityFinished,
  normalizeAssetCategory,
  type Activity,
  type Asset,
  type CreateAssetRequest,
  type NewRecord,
  type UpdateAssetRequest,
} from "@ottempera/domain";

import type { AuditedContext } from "../core/context";
import { getRecord, getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";

function assertSiteAcceptsAsset(context: AuditedContext, asset: NewRecord<Asset>): void {
  const site = getUnarchivedRecord(context, "sites", asset.siteId);
  const assetsWithCode = listRecords(context, "assets", { siteId: site.id, normalizedCode: asset.normalizedCode });
  assertAssetCodeUnique(asset, assetsWithCode);
}

function listUnfinishedActivities(context: AuditedContext, assetId: string): Activity[] {
  return listRecords(context, "activities", { assetId }).filter((activity) => !isActivityFinished(activity));
}

function getEditableAsset(context: AuditedContext, assetId: string, version: number): Asset {
  const asset = getRecord(context, "assets", assetId);
  assertCurrentVersion(asset, version);
  assertNotArchived(asset);
  return asset;
}

export function createAsset(context: AuditedContext, request: CreateAssetRequest): Asset {
  const asset = buildNewAsset({ ...request, category: normalizeAssetCategory(request.category) }, context.now);
  assertSiteAcceptsAsset(context, asset);
  return insertRecord(context, "assets", asset);
}

/** An asset that moves to another site takes its unfinished activities with it. */
export function updateAsset(context: AuditedContext, assetId: string, { version, ...edit }: UpdateAssetRequest): Asset {
  const asset = getEditableAsset(context, assetId, version);
  const category = normalizeAssetCategory(edit.category ?? asset.category);
  const changes = getAssetChanges(asset, { ...edit, category }, context.now);
  assertSiteAcceptsAsset(context, { ...asset, ...changes });
  if (changes.siteId !== undefined) {
    for (const activity of listUnfinishedActivities(context, assetId)) {
      updateRecord(context, "activities", activity, { siteId: changes.siteId }, { raisesVersion: false });
    }
  }
  return updateRecord(context, "assets", asset, changes);
}

export function archiveAsset(context: AuditedContext, assetId: string, version: number): Asset {
  const asset = getEditableAsset(context, assetId, version);
  assertAssetArchivable(asset, listUnfinishedActivities(context, assetId).length);
  return archiveRecord(context, "assets", asset);
}
