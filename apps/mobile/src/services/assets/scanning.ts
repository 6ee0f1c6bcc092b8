import { listRetailCodeVariants, normalizeAssetCode, parseAssetLabelPayload } from "@ottempera/domain";
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";

import type { ScannedBarcode } from "../../adapters/camera";
import { assets, sites } from "../../database/schema";
import type { QueryContext } from "../context";
import type { AssetSummary } from "./list";

const RETAIL_BARCODE_TYPES = ["ean13", "upc_a"];

function matchBarcode({ type, data }: ScannedBarcode): SQL | undefined {
  const assetId = parseAssetLabelPayload(data);
  if (assetId !== null) {
    return eq(assets.id, assetId);
  }
  const code = normalizeAssetCode(data);
  const codes = RETAIL_BARCODE_TYPES.includes(type) ? listRetailCodeVariants(code) : [code];
  return and(inArray(assets.normalizedCode, codes), isNull(assets.archivedAt));
}

/** A code can match one asset at each site. A QR label matches its own asset, even an archived one. */
export async function listScannedAssets({ database }: QueryContext, barcode: ScannedBarcode): Promise<AssetSummary[]> {
  return database
    .select({ asset: assets.record, site: sites.record })
    .from(assets)
    .leftJoin(sites, eq(sites.id, assets.siteId))
    .where(matchBarcode(barcode))
    .orderBy(sites.searchText);
}
