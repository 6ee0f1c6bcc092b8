import {
  assertAssetArchivable,
  assertAssetCodeUnique,
  assertNotArchived,
  buildNewAsset,
  getAssetChanges,
  normalizeAssetCategory,
  type Asset,
  type AssetEdit,
  type CreateAssetRequest,
  type NewRecord,
} from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { assets } from "../../database/schema";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import { countActivities } from "../activities/list";
import type { CommandContext } from "../context";
import { listRecords } from "../records";

async function assertCodeAvailable(context: CommandContext, asset: NewRecord<Asset>): Promise<void> {
  const hasSameCode = and(eq(assets.siteId, asset.siteId), eq(assets.normalizedCode, asset.normalizedCode));
  assertAssetCodeUnique(asset, await listRecords(context, "assets", hasSameCode));
}

export async function createAsset(context: CommandContext, fields: Omit<CreateAssetRequest, "id">): Promise<Asset> {
  const body = {
    ...fields,
    id: context.adapters.system.generateId(),
    category: normalizeAssetCategory(fields.category),
    registeredAt: context.now.toISOString(),
  };
  const newRecord = buildNewAsset(body, context.now);
  await assertCodeAvailable(context, newRecord);
  return enqueueCreate(context, "assets", { label: body.code, path: "/assets", body, newRecord });
}

/** `asset` is the copy that the user edited, which may be older than the cached one. */
export async function updateAsset(context: CommandContext, asset: Asset, edit: AssetEdit): Promise<void> {
  assertNotArchived(asset);
  const category = normalizeAssetCategory(edit.category ?? asset.category);
  const changedFields = getAssetChanges(asset, { ...edit, category }, context.now);
  const { normalizedCode, ...body } = changedFields;
  if (normalizedCode !== undefined || body.siteId !== undefined) {
    await assertCodeAvailable(context, { ...asset, ...changedFields });
  }
  await enqueueUpdate(context, "assets", asset, {
    action: "update",
    label: edit.code ?? asset.code,
    path: `/assets/${asset.id}`,
    body,
    changedFields,
  });
}

export async function archiveAsset(context: CommandContext, asset: Asset): Promise<void> {
  assertAssetArchivable(asset, await countActivities(context, { assetId: asset.id }));
  await enqueueUpdate(context, "assets", asset, { action: "archive", label: asset.code, path: `/assets/${asset.id}` });
}
