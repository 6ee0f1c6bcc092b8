import { ASSET_CATEGORIES, getAssetCategoryName, VALUE_LABELS, type Asset } from "@ottempera/domain";

import { generateRecordId } from "../../../core/recordId";
import { getLinkedRecord } from "../../../core/recordQueries";
import { createAsset, updateAsset } from "../../assets";
import { getChangedText } from "../cells/text";
import { requireValue, type RowValues } from "../cells/values";
import type { Importer, RowContext } from "../importer";
import { findAsset } from "../references/assets";
import { createReferencedSite, findSite, indexSites, type SiteReference } from "../references/sites";

function updateMatchedAsset(context: RowContext, asset: Asset, values: RowValues): Asset {
  return updateAsset(context, asset.id, {
    version: asset.version,
    category: getChangedText(asset.category, values.category),
    condition: values.condition,
    name: getChangedText(asset.name, values.name),
    position: getChangedText(asset.position, values.position),
    serialNumber: getChangedText(asset.serialNumber, values.serialNumber),
  });
}

export const assetImporter: Importer<Asset> = {
  keyField: "code",

  fillIndex: indexSites,

  saveRow(context, values) {
    const code = requireValue(values, "code");
    const reference: SiteReference = {
      field: "siteId",
      name: requireValue(values, "siteId"),
      address: values.siteAddress,
    };
    const site = findSite(context, reference) ?? createReferencedSite(context, reference);
    if (!ASSET_CATEGORIES.some(({ key }) => key === values.category)) {
      context.effects.customCategory = values.category;
    }
    const asset = findAsset(context, site.id, code);
    if (asset) {
      return { matchedRecord: asset, record: updateMatchedAsset(context, asset, values) };
    }
    const { condition, name, position, serialNumber } = values;
    const category = requireValue(values, "category");
    const request = {
      id: generateRecordId(),
      siteId: site.id,
      code,
      category,
      condition,
      name,
      position,
      serialNumber,
    };
    return { record: createAsset(context, request) };
  },

  formatRecord(context, { code, category, siteId, condition, name, position, serialNumber }, language) {
    const site = getLinkedRecord(context, "sites", siteId);
    return {
      code,
      category: getAssetCategoryName(category, language),
      siteId: site.name,
      siteAddress: site.addressText,
      condition: VALUE_LABELS[language].status[condition],
      name,
      position,
      serialNumber,
    };
  },
};
