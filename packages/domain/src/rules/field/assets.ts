import { normalizeAssetCode } from "./codes";
import { ApiError, type Asset, type CreateAssetRequest, type UpdateAssetRequest } from "../../schemas";
import { resolveDeviceTime } from "../deviceTime";
import { getChangedFields, type NewRecord, type RecordChanges } from "../records";

export type AssetEdit = Omit<UpdateAssetRequest, "version">;

export function buildNewAsset(request: CreateAssetRequest, now: Date): NewRecord<Asset> {
  return {
    id: request.id,
    siteId: request.siteId,
    code: request.code,
    normalizedCode: normalizeAssetCode(request.code),
    category: request.category,
    condition: request.condition ?? "good",
    name: request.name ?? null,
    position: request.position ?? null,
    serialNumber: request.serialNumber ?? null,
    registeredAt: resolveDeviceTime(request.registeredAt, now),
    lastSurveyAt: null,
    lastSurveyId: null,
  };
}

/** Returns the fields that an edit changes on `asset`, derived fields included. */
export function getAssetChanges(asset: Asset, { registeredAt, ...edit }: AssetEdit, now: Date): RecordChanges<Asset> {
  const fields = getChangedFields(asset, {
    ...edit,
    // A survey does not raise `version`, so an edit that was made before it would otherwise replace its finding.
    condition: asset.lastSurveyId === null ? edit.condition : undefined,
  });
  return getChangedFields(asset, {
    ...fields,
    normalizedCode: normalizeAssetCode(fields.code ?? asset.code),
    registeredAt: "siteId" in fields || "category" in fields ? resolveDeviceTime(registeredAt, now) : undefined,
  });
}

/** `assetsWithCode` are the unarchived assets that have the `siteId` and `normalizedCode` of `asset`. */
export function assertAssetCodeUnique(asset: NewRecord<Asset>, assetsWithCode: Asset[]): void {
  const duplicate = assetsWithCode.find(({ id }) => id !== asset.id);
  if (duplicate) {
    const message = `code=${asset.code} is already used by assetId=${duplicate.id} at siteId=${asset.siteId}`;
    throw new ApiError("duplicate_asset_code", message, { code: duplicate.code });
  }
}

/** `activityCount` is the number of unfinished activities on the asset itself; rounds do not count. */
export function assertAssetArchivable(asset: Asset, activityCount: number): void {
  if (activityCount > 0) {
    const message = `assetId=${asset.id} has ${activityCount} unfinished activities`;
    throw new ApiError("asset_has_activities", message, { count: activityCount });
  }
}
